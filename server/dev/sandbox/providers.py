"""What every sandbox provider shares: the API key check, faults, refusals and webhooks."""

import json
from typing import NoReturn
from uuid import uuid4

import httpx
from flask import Blueprint, abort, current_app, make_response, request
from standardwebhooks.webhooks import Webhook

from dev.sandbox.faults import FaultTarget, register_faults
from dev.sandbox.store import Record
from dev.settings import SANDBOX_SECRET, WEBHOOK_SECRET
from zumrud.clock import get_current_time
from zumrud.settings import get_settings


def create_provider_blueprint(name: FaultTarget) -> Blueprint:
    blueprint = Blueprint(name, __name__, url_prefix=f"/{name}")
    blueprint.before_request(require_api_key)
    register_faults(blueprint, name, lambda reason: {"reason": reason})
    return blueprint


def require_api_key() -> None:
    if request.headers.get("Authorization") != f"Bearer {SANDBOX_SECRET}":
        abort(401)


def refuse_request(reason: str) -> NoReturn:
    abort(make_response({"reason": reason}, 422))


def build_webhook_headers(body: str) -> dict[str, str]:
    message_id, timestamp = f"msg_{uuid4().hex}", get_current_time()
    return {
        "Content-Type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(timestamp.timestamp())),
        "webhook-signature": Webhook(WEBHOOK_SECRET).sign(message_id, timestamp, body),
    }


def send_webhook(path: str, payload: Record) -> httpx.Response:
    body = json.dumps(payload)
    http_client: httpx.Client = current_app.extensions["http_client"]
    url = get_settings().public_url + path
    return http_client.post(url, content=body, headers=build_webhook_headers(body), timeout=30)
