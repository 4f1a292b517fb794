"""Finds and builds the transactions of processor events."""

from sqlalchemy import select

from zumrud.cards.service import find_card_by_token
from zumrud.database import db
from zumrud.ledger.service import LockedAccount, lock_account
from zumrud.partners.service import find_active_partner
from zumrud.purchases.categories import classify_purchase
from zumrud.purchases.errors import PurchaseCardMismatchError, UnknownCardError
from zumrud.purchases.events import PurchaseEvent
from zumrud.transactions.models import Transaction, TransactionType


def lock_card_account(card_token: str) -> LockedAccount:
    if card := find_card_by_token(card_token):
        return lock_account(card.user_id)
    raise UnknownCardError


def find_reported_transaction(
    account: LockedAccount, transaction_type: TransactionType, provider_reference: str
) -> Transaction | None:
    query = select(Transaction).filter_by(
        type=transaction_type, provider_reference=provider_reference
    )
    transaction = db.session.scalar(query.execution_options(populate_existing=True))
    if transaction and transaction.user_id != account.user_id:
        raise PurchaseCardMismatchError
    return transaction


def find_purchase(account: LockedAccount, event: PurchaseEvent) -> Transaction | None:
    return find_reported_transaction(account, TransactionType.PURCHASE, event.purchase_id)


def build_purchase(account: LockedAccount, event: PurchaseEvent) -> Transaction:
    partner = find_active_partner(event.merchant.id)
    partner_rate_bp = partner.cashback_rate_bp if partner else 0
    classification = classify_purchase(event.merchant, event.channel, partner_rate_bp)
    return Transaction(
        user_id=account.user_id,
        type=TransactionType.PURCHASE,
        amount_minor=event.amount_minor,
        counterparty=partner.name if partner else event.merchant.name,
        provider_reference=event.purchase_id,
        partner_id=partner.id if partner else None,
        merchant_category=classification.category,
        cashback_rate_bp=classification.rate_bp,
        cashback_reason=classification.cashback_reason,
    )
