"""Runs the servers and a Celery worker on a temporary database until standard input closes.

End-to-end tests start one per test worker. There is no beat: tests run jobs by name.
"""

import subprocess
import sys
from threading import Thread

from dev.apps import create_networked_apps, prepare_database
from dev.seed.catalogs import import_catalogs
from dev.serve import serve_apps
from dev.temporary import build_process_environment, create_temporary_environment

WORKER_COMMAND = [sys.executable, "-m", "celery", "-A", "dev.wsgi:celery", "worker"]
WORKER_OPTIONS = ["--pool=solo", "--without-gossip", "--without-mingle", "--without-heartbeat"]


def main() -> None:
    with create_temporary_environment("e2e") as environment:
        apps = create_networked_apps(environment)
        prepare_database(environment, apps.api)
        import_catalogs(apps.api)
        worker = subprocess.Popen(
            WORKER_COMMAND + WORKER_OPTIONS,
            env=build_process_environment(environment),
            stdin=subprocess.DEVNULL,
            stdout=subprocess.DEVNULL,
        )
        try:
            Thread(target=serve_apps, args=(environment, apps), daemon=True).start()
            sys.stdin.read()
        finally:
            worker.kill()
            worker.wait()


if __name__ == "__main__":
    main()
