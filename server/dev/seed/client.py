"""A cardholder who uses the API as the app does. It runs under the sandbox's `app_context()`."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx
from flask import current_app
from sqlalchemy import select

from dev import cardholders
from dev.sandbox.controls import get_api_app
from zumrud.database import db
from zumrud.settings import get_settings
from zumrud.users.models import User


@dataclass(frozen=True)
class SeedClient:
    user_id: str
    phone: str
    token: str
    # A biometric approval, which is much faster to check than a passcode.
    approval: dict[str, str]

    def call_api(self, method: str, path: str, body: object = None) -> Any:
        # Hours pass between two calls, so the session has locked again.
        self.send_request("POST", "/auth/unlock", {"approval": self.approval})
        return self.send_request(method, path, body)

    def create_record(self, path: str, **fields: object) -> Any:
        return self.call_api("POST", path, {"idempotency_key": str(uuid4()), **fields})

    def create_payment(self, path: str, amount_minor: int, **fields: object) -> Any:
        return self.create_record(path, amount_minor=amount_minor, approval=self.approval, **fields)

    def send_transfer(self, recipient: "SeedClient", amount_minor: int, note: str) -> None:
        self.create_payment("/transfers", amount_minor, recipient_id=recipient.user_id, note=note)

    def sign_out(self) -> None:
        self.send_request("DELETE", "/auth/session")

    def send_request(self, method: str, path: str, body: object = None) -> Any:
        http_client: httpx.Client = current_app.extensions["http_client"]
        response = http_client.request(
            method,
            get_settings().public_url + path,
            json=body,
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=30,
        )
        if response.is_error:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json() if response.content else None


def find_user(phone: str) -> User | None:
    return db.session.scalar(select(User).filter_by(phone=phone))


def sign_in(phone: str, first_name: str, last_name: str) -> SeedClient:
    """Open a session for the findable cardholder with `phone`, who is created if missing."""
    with get_api_app().app_context():
        user = find_user(phone) or cardholders.create_cardholder(
            phone, first_name, last_name, findable=True
        )
        approval = {"biometric_credential": cardholders.enable_biometrics(user)}
        return SeedClient(str(user.id), phone, cardholders.create_unlocked_token(user), approval)
