"""An environment with its own database, Redis keys and loopback ports."""

import os
import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

from dev.databases import delete_redis_keys, drop_database, replace_database_name
from dev.settings import DevEnvironment


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as stack:
        servers = [
            stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(count)
        ]
        return [server.getsockname()[1] for server in servers]


@contextmanager
def create_temporary_environment(purpose: str) -> Iterator[DevEnvironment]:
    name = f"zumrud_{purpose}_{os.getpid()}"
    api_port, sandbox_port, s3_port, smtp_port = find_free_ports(4)
    environment = DevEnvironment(
        database_url=replace_database_name(DevEnvironment().database_url, name),
        redis_key_prefix=name,
        bind_address="127.0.0.1",
        api_port=api_port,
        sandbox_port=sandbox_port,
        s3_port=s3_port,
        smtp_port=smtp_port,
    )
    drop_database(environment.database_url)
    try:
        yield environment
    finally:
        drop_database(environment.database_url)
        delete_redis_keys(environment.redis_url, name)


def build_process_environment(environment: DevEnvironment) -> dict[str, str]:
    """Return the variables that give a child process the same `environment`."""
    return os.environ | {name.upper(): str(value) for name, value in environment}
