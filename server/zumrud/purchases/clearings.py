"""Clearing: the merchant has been paid, so it posts whatever the card's state or the balance."""

from zumrud.database import db
from zumrud.debits.postings import complete_debit, select_posting_account, start_debit
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import Entry, LockedAccount, post_entries
from zumrud.purchases.events import PurchaseEvent
from zumrud.purchases.records import build_purchase, find_purchase, lock_card_account
from zumrud.purchases.refunds import match_earlier_refunds
from zumrud.transactions.models import Transaction, TransactionStatus


def clear_purchase(event: PurchaseEvent) -> None:
    """Complete the purchase for the event's amount. A purchase clears once."""
    account = lock_card_account(event.card_token)
    purchase = find_purchase(account, event)
    if purchase and purchase.status == TransactionStatus.FAILED:
        # A status moves once, so the failed row stays and a new row takes its purchase id.
        purchase.provider_reference = None
        db.session.flush()
        purchase = None

    if purchase is None:
        purchase = build_purchase(account, event)
        start_debit(account, purchase)
    if purchase.status == TransactionStatus.PENDING:
        change_pending_amount(account, purchase, event.amount_minor)
        complete_debit(account, purchase)
        match_earlier_refunds(purchase)
    db.session.commit()


def change_pending_amount(account: LockedAccount, purchase: Transaction, amount_minor: int) -> None:
    increase_minor = amount_minor - purchase.amount_minor
    if increase_minor == 0:
        return
    purchase.amount_minor = amount_minor
    post_entries(
        Entry(purchase.id, select_posting_account(account, purchase), -increase_minor),
        Entry(purchase.id, SystemAccount.PROCESSOR, increase_minor),
    )
