"""Builders and readers for History tests."""

from datetime import datetime

import time_machine

from tests.support.builders import build_completed_debit
from zumrud.database import db
from zumrud.debits.postings import fail_debit
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import lock_account
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transactions.service import complete_credit


def travel_to(timestamp):
    return time_machine.travel(datetime.fromisoformat(timestamp).timestamp(), tick=False)


def build_purchases(cardholder, count, **fields):
    """Return the ids of `count` new purchases."""
    return [str(build_completed_debit(cardholder, 100, **fields).id) for _ in range(count)]


def build_credit(cardholder, amount_minor, **fields):
    defaults = {"type": TransactionType.TOPUP_TERMINAL, "counterparty": "28 May metrosu"}
    transaction = Transaction(
        user_id=cardholder.user.id, amount_minor=amount_minor, **(defaults | fields)
    )
    complete_credit(lock_account(cardholder.user.id), transaction, SystemAccount.TERMINALS)
    db.session.commit()
    return transaction


def fail_payment(transaction):
    fail_debit(lock_account(transaction.user_id), transaction, "provider_refused")
    db.session.commit()


def list_ids(cardholder, **query):
    return [item["id"] for item in cardholder.client.get("/transactions", **query).json["items"]]


def list_ids_of_all_pages(cardholder, **query):
    ids = []
    while True:
        page = cardholder.client.get("/transactions", **query).json
        ids += [item["id"] for item in page["items"]]
        if page["next_cursor"] is None:
            return ids
        query["cursor"] = page["next_cursor"]
