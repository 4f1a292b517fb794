"""Plays the card processor's webhooks for one purchase."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import select

from tests.support.builders import Cardholder
from tests.support.clients import ApiClient
from zumrud.cards.service import close_card, find_card
from zumrud.database import db
from zumrud.ledger.service import close_account, lock_account
from zumrud.transactions.models import Transaction, TransactionType

SUPERMARKET = {"id": "M-1", "name": "Məhəllə Market", "mcc": "5411", "country": "AZ"}


@dataclass
class Purchase:
    cardholder: Cardholder
    event: dict

    def send_event(self, kind, **fields):
        client = ApiClient(self.cardholder.client.app)
        return client.post_webhook(f"/webhooks/processor/{kind}", self.event | fields)

    def authorize(self, **fields):
        return self.send_event("authorizations", **fields)

    def clear(self, **fields):
        return self.send_event("clearings", **fields)

    def void(self):
        return self.send_event("voids")

    def refund(self, **fields):
        return self.send_event("refunds", **({"refund_id": str(uuid4())} | fields))

    def get_transaction(self):
        query = select(Transaction).filter_by(provider_reference=self.event["purchase_id"])
        return db.session.scalars(query).one()


def build_purchase(cardholder, amount_minor=2_000, channel="contactless", **merchant_fields):
    """Return a purchase of which no event has been sent."""
    event = {
        "purchase_id": str(uuid4()),
        "card_token": find_card(cardholder.user.id).processor_token,
        "amount_minor": amount_minor,
        "channel": channel,
        "merchant": SUPERMARKET | merchant_fields,
    }
    return Purchase(cardholder, event)


def build_cleared_purchase(cardholder, amount_minor=2_000, **options):
    purchase = build_purchase(cardholder, amount_minor, **options)
    purchase.authorize()
    purchase.clear()
    return purchase


def list_transactions(transaction_type: TransactionType):
    query = select(Transaction).filter_by(type=transaction_type).order_by(Transaction.created_at)
    return db.session.scalars(query).all()


def close_account_and_card(cardholder):
    account = lock_account(cardholder.user.id)
    close_card(account)
    close_account(account)
    db.session.commit()
