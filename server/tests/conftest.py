"""Tests run on a real PostgreSQL with real commits, and reach the sandbox in process."""

import pytest
from sqlalchemy import text

from dev.apps import create_in_process_apps, prepare_database
from dev.sandbox.store import records, store
from dev.temporary import create_temporary_environment
from tests.support.clients import ApiClient, SandboxClient
from zumrud.database import db
from zumrud.extensions import limiter, mail
from zumrud.reconciliation.service import find_violations


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment("test") as environment:
        yield environment


@pytest.fixture(scope="session")
def apps(environment):
    apps = create_in_process_apps(environment)
    prepare_database(environment, apps.api)
    yield apps
    store.engine.dispose()
    with apps.api.app_context():
        db.engine.dispose()


@pytest.fixture(autouse=True)
def app(apps):
    """Give the test an application context, then reconcile the ledger and delete every row."""
    with apps.api.app_context():
        yield apps.api
        db.session.rollback()
        violations = find_violations()
        delete_all_rows()
        limiter.reset()
    assert violations == []


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def sandbox(apps):
    return SandboxClient(apps.sandbox)


@pytest.fixture
def sent_mails(app):
    with mail.record_messages() as messages:
        yield messages


def delete_all_rows():
    # DELETE is many times faster than TRUNCATE on small tables.
    db.session.execute(text("ALTER TABLE ledger_entries DISABLE TRIGGER append_only"))
    for table in [*reversed(db.metadata.sorted_tables), records]:
        db.session.execute(table.delete())
    db.session.execute(text("ALTER TABLE ledger_entries ENABLE TRIGGER append_only"))
    db.session.commit()
