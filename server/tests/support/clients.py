"""Clients whose requests run in their own Flask context, as they do in production."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier

from flask import has_app_context

from dev.sandbox.providers import build_webhook_headers
from zumrud.database import db


def send_isolated_request(app, method, path, **options):
    response = Context().run(app.test_client().open, path, method=method, **options)
    if has_app_context():
        # The request committed in another session, so the test's objects are stale.
        db.session.commit()
        db.session.expire_all()
    return response


class ApiClient:
    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        headers = authorization | (headers or {})
        return send_isolated_request(self.app, method, path, headers=headers, **options)

    def get(self, path, **query):
        return self.request("GET", path, query_string=query)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def put(self, path, body=None):
        return self.request("PUT", path, json=body)

    def patch(self, path, body=None):
        return self.request("PATCH", path, json=body)

    def delete(self, path, body=None):
        return self.request("DELETE", path, json=body)

    def post_webhook(self, path, payload):
        body = json.dumps(payload)
        return self.request("POST", path, data=body, headers=build_webhook_headers(body))


class SandboxClient:
    def __init__(self, app):
        self.app = app

    def run(self, control_name, **arguments):
        path = f"/control/{control_name}"
        response = send_isolated_request(self.app, "POST", path, json=arguments)
        assert response.status_code == 200, response.text
        return response.json

    def list_records(self, collection_name, **expected_fields):
        path = f"/control/records/{collection_name}"
        return send_isolated_request(self.app, "GET", path, query_string=expected_fields).json


def run_in_parallel(*functions):
    """Start every function at the same moment, each in its own thread. Return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
