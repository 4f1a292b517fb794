"""Finding transactions by id, by idempotency key or by recency."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Subquery, select

from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import find_by_idempotency_key

# A list of recent recipients reads this many payments, however long the history is.
RECENT_PAYMENT_COUNT = 500


def get_user_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None or transaction.user_id != user_id:
        raise NotFoundError
    return transaction


def get_provider_transaction(transaction_id: UUID, *types: TransactionType) -> Transaction:
    """Return any user's transaction, for a webhook or a poll of the provider of `types`."""
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None or transaction.type not in types:
        raise NotFoundError
    return transaction


def find_accepted_attempt(
    user_id: UUID, idempotency_key: UUID, types: Collection[TransactionType], amount_minor: int
) -> Transaction | None:
    """Return the payment that a failing retry repeats. The caller compares the destination.

    A destination is resolved before `find_first_attempt`, and by the time of a retry it can be
    gone, changed or refused. That error would make the app pay again under a new key.
    """
    attempt = find_by_idempotency_key(user_id, idempotency_key)
    if attempt is None or attempt.refusal:
        return None
    return attempt if attempt.type in types and attempt.amount_minor == amount_minor else None


def select_recent_payments(user_id: UUID, transaction_type: TransactionType) -> Subquery:
    return (
        select(Transaction.counterparty_user_id, Transaction.destination, Transaction.created_at)
        .filter_by(user_id=user_id, type=transaction_type, status=TransactionStatus.COMPLETED)
        .order_by(Transaction.created_at.desc())
        .limit(RECENT_PAYMENT_COUNT)
        .subquery()
    )
