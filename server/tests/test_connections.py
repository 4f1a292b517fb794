from unittest.mock import Mock

import pytest
import redis
from sqlalchemy import text

from dev.databases import connect_to_server
from dev.seed.catalogs import import_catalog
from tests.support.builders import build_cardholder
from zumrud.database import db
from zumrud.extensions import limiter

TERMINATE_CONNECTIONS = (
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = %s AND pid = ANY(%s)"
)


@pytest.fixture
def connection_counts(app, monkeypatch):
    """The number of connections that were checked out at each provider call."""
    counts, pool = [], db.engine.pool
    event_hooks = {"request": [lambda request: counts.append(pool.checkedout())]}
    monkeypatch.setattr(app.extensions["provider_http_client"], "event_hooks", event_hooks)
    return counts


def terminate_pooled_connections(environment):
    db.session.close()
    db.engine.dispose()
    with db.engine.connect() as connection:
        pid = connection.scalar(text("SELECT pg_backend_pid()"))
    with connect_to_server(environment.database_url) as connection:
        connection.execute(TERMINATE_CONNECTIONS, [db.engine.url.database, [pid]])


@pytest.mark.parametrize(
    ("path", "destination"),
    [
        ("/transfers", {"card_number": "5555555555554444"}),
        ("/payments", {"biller_id": "azersu", "subscriber_no": "1020304050"}),
    ],
)
def test_payment_holds_no_connection_during_provider_calls(
    app, connection_counts, path, destination
):
    import_catalog(app, "billers")
    cardholder = build_cardholder(balance_minor=10_000)
    connection_counts.clear()

    cardholder.client.post(path, cardholder.build_payment(100, **destination))

    assert connection_counts == [0, 0]


def test_request_succeeds_after_postgresql_closes_a_pooled_connection(
    environment, anonymous_client
):
    terminate_pooled_connections(environment)

    assert anonymous_client.get("/health").status_code == 204


def test_rate_limited_route_is_unavailable_while_redis_is_down(anonymous_client, monkeypatch):
    monkeypatch.setattr(limiter.storage, "incr", Mock(side_effect=redis.ConnectionError))

    response = anonymous_client.post("/auth/code", {"phone": "+994501234567"})

    assert (response.status_code, response.json["code"]) == (503, "provider_unavailable")
