"""Builds the API and the sandbox, connected over HTTP or in one process."""

from contextvars import Context
from dataclasses import dataclass
from typing import Any

import httpx
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade

from dev.databases import check_redis, create_database_if_missing
from dev.sandbox.app import create_sandbox
from dev.sandbox.faults import register_api_faults
from dev.sandbox.push import SandboxPushClient
from dev.sandbox.store import store
from dev.sandbox.three_d_secure import rewrite_challenge_url
from dev.settings import DevEnvironment, build_settings
from zumrud.app import create_app


@dataclass(frozen=True)
class DevApps:
    api: Flask
    sandbox: Flask


class InProcessTransport(httpx.BaseTransport):
    """Sends each request to the Flask application that owns its port."""

    def __init__(self) -> None:
        self.app_by_port: dict[int | None, Flask] = {}

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        transport = httpx.WSGITransport(self.app_by_port[request.url.port])
        # An empty context gives the request its own Flask context and database session.
        return Context().run(transport.handle_request, request)


def create_apps(
    environment: DevEnvironment, http_client: httpx.Client, socket_options: dict[str, Any]
) -> DevApps:
    settings = build_settings(environment)
    store.connect(settings.database_url)
    api = create_app(
        settings, http_client, SandboxPushClient(), {"async_mode": "threading"} | socket_options
    )
    # The browser preview runs on another origin.
    CORS(api, expose_headers=["ETag"], max_age=600)
    register_api_faults(api)
    api.after_request(rewrite_challenge_url)
    return DevApps(api, create_sandbox(api, http_client))


def create_networked_apps(environment: DevEnvironment) -> DevApps:
    return create_apps(environment, httpx.Client(trust_env=False), {"cors_allowed_origins": "*"})


def create_in_process_apps(environment: DevEnvironment) -> DevApps:
    """Build apps that need no port and no worker, for tests and the seed."""
    transport = InProcessTransport()
    apps = create_apps(environment, httpx.Client(transport=transport), {"message_queue": None})
    transport.app_by_port = {environment.api_port: apps.api, environment.sandbox_port: apps.sandbox}
    apps.api.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    apps.api.extensions["mail"].suppress = True
    return apps


def prepare_database(environment: DevEnvironment, api: Flask) -> None:
    check_redis(environment.redis_url)
    create_database_if_missing(environment.database_url)
    with api.app_context():
        upgrade()
    store.create_table()
