"""A client that keeps the console's cookie and fills hidden fields, as a browser does."""

import re
from contextvars import Context

from dev.sandbox.agents import AGENT_EMAIL, AGENT_PASSWORD

HIDDEN_FIELD_PATTERN = re.compile(
    r'name="(csrf_token|idempotency_key|seen_message_count)"[^>]* value="([^"]*)"'
)


class ConsoleBrowser:
    def __init__(self, app):
        self.client = app.test_client()

    def get(self, path):
        return Context().run(self.client.get, path, follow_redirects=True)

    def post(self, path, **fields):
        return Context().run(self.client.post, path, data=fields, follow_redirects=True)

    def read_hidden_fields(self, path):
        return dict(HIDDEN_FIELD_PATTERN.findall(self.get(path).text))

    def submit_form(self, path, **fields):
        return self.post(path, **self.read_hidden_fields(path), **fields)

    def sign_in(self, email=AGENT_EMAIL, password=AGENT_PASSWORD, path="/console/sign-in"):
        return self.submit_form(path, email=email, password=password)
