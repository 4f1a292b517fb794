from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from tests.support.builders import build_cardholder
from zumrud.database import db
from zumrud.ledger.models import Account, LedgerEntry, SystemAccount
from zumrud.ledger.service import Entry, post_entries
from zumrud.reconciliation.service import find_violations


def test_unbalanced_posting_is_rejected():
    with pytest.raises(ValueError, match="sum to 1"):
        post_entries(Entry(uuid4(), SystemAccount.FEES, 1))


@pytest.mark.parametrize(
    "statement", [delete(LedgerEntry), update(LedgerEntry).values(amount_minor=1)]
)
def test_entries_are_append_only(statement):
    build_cardholder(balance_minor=100)

    with pytest.raises(DBAPIError, match="append-only"):
        db.session.execute(statement)


def test_reconcile_reports_a_balance_without_entries():
    build_cardholder(balance_minor=100)

    db.session.execute(update(Account).values(balance_minor=101))

    assert "Account balance differs" in find_violations()[0]


def test_reconcile_command_passes_on_a_consistent_ledger(app):
    build_cardholder(balance_minor=100)

    assert app.test_cli_runner().invoke(args=["ledger", "reconcile"]).exit_code == 0
