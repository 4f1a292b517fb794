"""The production entry, for gunicorn, Celery and the `flask` command."""

import httpx

from zumrud.app import create_app
from zumrud.providers.push import PushClient
from zumrud.request_logging import configure_logging
from zumrud.settings import Settings

configure_logging()
app = create_app(Settings(), httpx.Client(), PushClient(), {"async_mode": "gevent"})
celery = app.extensions["celery"]
