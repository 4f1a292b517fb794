"""Builders with defaults. Each one commits."""

from dataclasses import dataclass
from itertools import count
from uuid import uuid4

from flask import current_app

from dev import cardholders
from tests.support.clients import ApiClient
from zumrud.cards.models import CardStatus
from zumrud.cards.service import find_card
from zumrud.database import db
from zumrud.debits.postings import complete_debit, start_debit
from zumrud.ledger.service import get_account, lock_account
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.users.models import User

PASSCODE_APPROVAL = {"passcode": cardholders.PASSCODE}
WRONG_PASSCODE_APPROVAL = {"passcode": "739104"}

phone_sequence = count(1_000_000)


@dataclass
class Cardholder:
    user: User
    # Has an unlocked session.
    client: ApiClient
    # A biometric approval, which is faster to check than a passcode.
    approval: dict

    def get_balance(self):
        return get_account(self.user.id).balance_minor

    def build_payment(self, amount_minor, **fields):
        """Return the body of an approved payment under a new idempotency key."""
        body = {"idempotency_key": str(uuid4()), "amount_minor": amount_minor}
        return body | {"approval": self.approval} | fields


def generate_phone():
    return f"+99450{next(phone_sequence)}"


def build_cardholder(phone=None, **options):
    user = cardholders.create_cardholder(phone or generate_phone(), **options)
    client = ApiClient(current_app._get_current_object(), cardholders.create_unlocked_token(user))
    return Cardholder(user, client, {"biometric_credential": cardholders.enable_biometrics(user)})


def freeze_card(cardholder):
    find_card(cardholder.user.id).status = CardStatus.FROZEN
    db.session.commit()


def build_pending_debit(cardholder, amount_minor, **fields):
    defaults = {"type": TransactionType.PURCHASE, "counterparty": "Bərəkət Market"}
    transaction = Transaction(
        user_id=cardholder.user.id, amount_minor=amount_minor, **(defaults | fields)
    )
    start_debit(lock_account(cardholder.user.id), transaction)
    db.session.commit()
    return transaction


def build_completed_debit(cardholder, amount_minor, **fields):
    transaction = build_pending_debit(cardholder, amount_minor, **fields)
    complete_debit(lock_account(cardholder.user.id), transaction)
    db.session.commit()
    return transaction
