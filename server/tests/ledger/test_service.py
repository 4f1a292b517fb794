from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from tests.support.builders import build_cardholder
from zumrud.database import db
from zumrud.ledger.models import Account, LedgerEntry, SystemAccount
from zumrud.ledger.service import Entry, get_account, lock_account, post_entries
from zumrud.reconciliation.service import find_violations
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.users.models import User


def build_topup(cardholder, amount_minor, **values):
    return Transaction(
        user_id=cardholder.user.id,
        type=TransactionType.TOPUP_TERMINAL,
        status=TransactionStatus.COMPLETED,
        amount_minor=amount_minor,
        counterparty="Terminal",
        **values,
    )


def list_column_values(transaction):
    return [getattr(transaction, column.name) for column in Transaction.__table__.columns]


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


def test_two_entries_of_one_account_both_change_its_balance():
    cardholder = build_cardholder(balance_minor=100)
    account = lock_account(cardholder.user.id)
    topup = build_topup(cardholder, 30)

    post_entries(
        Entry(topup.id, account, 10),
        Entry(topup.id, account, 20),
        Entry(topup.id, SystemAccount.TERMINALS, -30),
        new_records=[topup],
    )

    assert get_account(cardholder.user.id).balance_minor == 130


@pytest.mark.parametrize("note", ['"\\u0041" :rows %(name)s {table}', "'); --", "Təşəkkür 🙂"])
def test_new_record_is_stored_with_the_same_values(note):
    cardholder = build_cardholder()
    topup = build_topup(cardholder, 30, note=note)

    post_entries(
        Entry(topup.id, lock_account(cardholder.user.id), 30),
        Entry(topup.id, SystemAccount.TERMINALS, -30),
        new_records=[topup],
    )

    assert list_column_values(db.session.get(Transaction, topup.id)) == list_column_values(topup)


def test_new_record_with_an_encrypted_column_is_rejected():
    with pytest.raises(ValueError, match=r"users\.doc_number"):
        post_entries(new_records=[User(doc_number="AA1234567")])
