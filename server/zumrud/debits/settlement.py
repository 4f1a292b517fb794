"""Money out through a provider. A timeout or a 5xx means unknown, so the debit stays pending."""

from datetime import timedelta
from typing import Protocol

from sqlalchemy import select

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.debits import messages
from zumrud.debits.postings import complete_debit, fail_debit, reverse_debit
from zumrud.ledger.service import LockedAccount
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.providers.client import ProviderRefusedError, ProviderUnavailableError
from zumrud.providers.outcome import OutcomeStatus, PaymentOutcome
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import lock_transaction

# Longer than a provider call, so that a poll does not race the request that sends the payment.
POLL_DELAY = timedelta(seconds=15)
DEFAULT_FAILURE_REASON = "provider_refused"
STATUS_MESSAGES = {
    TransactionStatus.COMPLETED: messages.PAYMENT_COMPLETED,
    TransactionStatus.FAILED: messages.PAYMENT_FAILED,
    TransactionStatus.REVERSED: messages.PAYMENT_REVERSED,
}


class DebitGateway(Protocol):
    """Adapts one provider to debits. The provider deduplicates by our transaction id."""

    def send_payment(self, transaction: Transaction) -> PaymentOutcome: ...

    def fetch_outcome(self, transaction: Transaction) -> PaymentOutcome | None:
        """Return None if the provider never saw the transaction id."""


def submit_debit(transaction: Transaction, gateway: DebitGateway) -> Transaction:
    """Send a committed pending debit, and apply the answer, which the caller shows to the user."""
    try:
        outcome = request_payment(transaction, gateway)
    except ProviderUnavailableError:
        return transaction
    apply_outcome(lock_transaction(transaction), transaction, outcome)
    db.session.commit()
    return transaction


def poll_debit(transaction: Transaction, gateway: DebitGateway) -> None:
    """Ask about a pending debit, and send it again under the same id if it never arrived."""
    try:
        outcome = gateway.fetch_outcome(transaction)
        if outcome is None and claim_resend(transaction):
            outcome = request_payment(transaction, gateway)
    except (ProviderUnavailableError, ProviderRefusedError):
        # A refused status query says nothing about the payment.
        return
    if outcome:
        settle_debit(transaction, outcome)


def claim_resend(transaction: Transaction) -> bool:
    """Let one poll at a time send a pending debit again.

    If two sent it, the refusal of one would refund a payment that the other one made.
    """
    lock_transaction(transaction)
    now = get_current_time()
    is_in_flight = transaction.resent_at is not None and now < transaction.resent_at + POLL_DELAY
    is_claimed = transaction.status == TransactionStatus.PENDING and not is_in_flight
    if is_claimed:
        transaction.resent_at = now
    db.session.commit()
    return is_claimed


def settle_debit(transaction: Transaction, outcome: PaymentOutcome) -> None:
    """Apply an outcome from a poll or a webhook, and notify the user. Safe to repeat."""
    account = lock_transaction(transaction)
    previous_status = transaction.status
    apply_outcome(account, transaction, outcome)
    if transaction.status != previous_status:
        notify_user(
            transaction.user_id,
            STATUS_MESSAGES[transaction.status],
            transaction.id,
            counterparty=transaction.counterparty,
            amount=Money(transaction.total_minor),
        )
    db.session.commit()


def request_payment(transaction: Transaction, gateway: DebitGateway) -> PaymentOutcome:
    try:
        return gateway.send_payment(transaction)
    except ProviderRefusedError as error:
        return PaymentOutcome(OutcomeStatus.FAILED, error.reason)


def apply_outcome(
    account: LockedAccount, transaction: Transaction, outcome: PaymentOutcome
) -> None:
    reason = outcome.reason or DEFAULT_FAILURE_REASON
    match transaction.status, outcome.status:
        case TransactionStatus.PENDING, OutcomeStatus.SUCCEEDED:
            complete_debit(account, transaction)
        # A reversal can arrive before the success that it reverses.
        case TransactionStatus.PENDING, OutcomeStatus.FAILED | OutcomeStatus.REVERSED:
            fail_debit(account, transaction, reason)
        case TransactionStatus.COMPLETED, OutcomeStatus.REVERSED:
            reverse_debit(account, transaction, reason)


def list_pollable_transactions(*types: TransactionType) -> list[Transaction]:
    query = select(Transaction).where(
        Transaction.status == TransactionStatus.PENDING,
        Transaction.type.in_(types),
        Transaction.created_at <= get_current_time() - POLL_DELAY,
    )
    return list(db.session.scalars(query.order_by(Transaction.created_at)))
