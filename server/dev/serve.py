"""Runs the API, the sandbox, S3 and mail in one process."""

import logging
from threading import Thread

from werkzeug.serving import make_server

from dev.apps import DevApps, create_networked_apps
from dev.sandbox.mail import start_mail_server
from dev.sandbox.storage import start_s3_server
from dev.settings import DevEnvironment, build_settings
from zumrud.request_logging import configure_logging


def serve_apps(environment: DevEnvironment, apps: DevApps) -> None:
    configure_logging()
    # Werkzeug's access log would print query strings, which can contain phone numbers.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    start_s3_server(build_settings(environment), environment.s3_port)
    start_mail_server(environment.smtp_port)

    address = environment.bind_address
    sandbox_server = make_server(address, environment.sandbox_port, apps.sandbox, threaded=True)
    Thread(target=sandbox_server.serve_forever, daemon=True).start()
    api_server = make_server(address, environment.api_port, apps.api, threaded=True)
    print(f"API:             http://localhost:{environment.api_port}")
    print(f"Support console: http://localhost:{environment.api_port}/console")
    print(f"Sandbox:         http://localhost:{environment.sandbox_port}", flush=True)
    api_server.serve_forever()


if __name__ == "__main__":
    dev_environment = DevEnvironment()
    serve_apps(dev_environment, create_networked_apps(dev_environment))
