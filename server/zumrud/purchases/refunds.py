"""Refunds: each is a credit of its own, and takes back its share of the purchase's bonuses."""

from sqlalchemy import func, select

from zumrud.bonuses.accrual import revoke_bonuses
from zumrud.database import db
from zumrud.debits.postings import select_posting_account
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import Entry, LockedAccount, post_entries
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.purchases import messages
from zumrud.purchases.events import RefundEvent
from zumrud.purchases.models import UnmatchedRefund
from zumrud.purchases.records import (
    build_purchase,
    find_purchase,
    find_reported_transaction,
    lock_card_account,
)
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import change_status

REFUNDED_REASON = "purchase_refunded"
CLEARED_STATUSES = (TransactionStatus.COMPLETED, TransactionStatus.REVERSED)


def refund_purchase(event: RefundEvent) -> None:
    """Credit the refund once, also if its purchase has not cleared."""
    account = lock_card_account(event.card_token)
    if find_reported_transaction(account, TransactionType.REFUND, event.refund_id):
        return

    purchase = find_purchase(account, event)
    refund = build_refund(purchase or build_purchase(account, event), event)
    change_status(refund, TransactionStatus.COMPLETED)
    db.session.flush()
    if purchase and purchase.status in CLEARED_STATUSES:
        match_refund(purchase, refund)
    else:
        db.session.add(UnmatchedRefund(transaction_id=refund.id, purchase_id=event.purchase_id))
    post_refund(account, refund)
    notify_refund(refund)
    db.session.commit()


def match_earlier_refunds(purchase: Transaction) -> None:
    """Match the refunds that arrived before `purchase` cleared, a moment ago.

    Its bonus month is still accruing, so no cashback is debited.
    """
    query = (
        select(UnmatchedRefund, Transaction)
        .join(Transaction)
        .where(
            UnmatchedRefund.purchase_id == purchase.provider_reference,
            Transaction.user_id == purchase.user_id,
        )
    )
    for unmatched_refund, refund in db.session.execute(query).all():
        match_refund(purchase, refund)
        db.session.delete(unmatched_refund)


def build_refund(purchase: Transaction, event: RefundEvent) -> Transaction:
    return Transaction(
        user_id=purchase.user_id,
        type=TransactionType.REFUND,
        amount_minor=event.amount_minor,
        counterparty=purchase.counterparty,
        merchant_category=purchase.merchant_category,
        partner_id=purchase.partner_id,
        provider_reference=event.refund_id,
    )


def match_refund(purchase: Transaction, refund: Transaction) -> None:
    refund.original_id = purchase.id
    refund.cashback_debited_minor = revoke_bonuses(purchase, refund.amount_minor)
    is_fully_refunded = sum_refunds(purchase) >= purchase.amount_minor
    if is_fully_refunded and purchase.status == TransactionStatus.COMPLETED:
        change_status(purchase, TransactionStatus.REVERSED, reason=REFUNDED_REASON)


def sum_refunds(purchase: Transaction) -> int:
    query = select(func.sum(Transaction.amount_minor)).filter_by(original_id=purchase.id)
    return int(db.session.scalars(query).one())


def post_refund(account: LockedAccount, refund: Transaction) -> None:
    credited_minor = refund.amount_minor - refund.cashback_debited_minor
    post_entries(
        Entry(refund.id, select_posting_account(account, refund), credited_minor),
        Entry(refund.id, SystemAccount.PROCESSOR, -refund.amount_minor),
        Entry(refund.id, SystemAccount.CASHBACK, refund.cashback_debited_minor),
    )


def notify_refund(refund: Transaction) -> None:
    template = messages.REFUND_LESS_CASHBACK if refund.cashback_debited_minor else messages.REFUND
    notify_user(
        refund.user_id,
        template,
        refund.id,
        merchant=refund.counterparty,
        amount=Money(refund.amount_minor),
        cashback=Money(refund.cashback_debited_minor),
    )
