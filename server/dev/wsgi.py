"""The development entry, for Celery and the `flask` command."""

from dev.apps import create_networked_apps
from dev.settings import DevEnvironment

app = create_networked_apps(DevEnvironment()).api
celery = app.extensions["celery"]
