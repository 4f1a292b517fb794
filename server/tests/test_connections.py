import pytest
from sqlalchemy import text

from dev.databases import connect_to_server
from dev.seed.catalogs import import_catalog
from tests.support.builders import build_cardholder
from zumrud.database import db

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


def test_read_request_keeps_prepared_statements():
    client = build_cardholder().client
    db.session.close()
    db.engine.dispose()

    # psycopg prepares a statement on its sixth execution.
    [client.get("/profile") for _ in range(6)]

    assert db.session.scalar(text("SELECT count(*) FROM pg_prepared_statements")) > 0
