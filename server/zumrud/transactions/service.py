"""Helpers for payment use cases. Callers hold the user's account lock."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, Select, bindparam, func, or_, select

from zumrud.clock import get_current_time, get_day_start
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import Entry, LockedAccount, lock_account, post_entries
from zumrud.transactions.errors import (
    IdempotencyKeyReusedError,
    PaymentRefusedError,
    StoredRefusalError,
)
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

NEXT_STATUSES = {
    TransactionStatus.PENDING: {TransactionStatus.COMPLETED, TransactionStatus.FAILED},
    TransactionStatus.COMPLETED: {TransactionStatus.REVERSED},
}

# Built once, because every payment runs it.
SELECT_BY_IDEMPOTENCY_KEY = (
    select(Transaction)
    .filter_by(user_id=bindparam("user_id"), idempotency_key=bindparam("idempotency_key"))
    .execution_options(populate_existing=True)
)


def find_by_idempotency_key(user_id: UUID, idempotency_key: UUID | None) -> Transaction | None:
    parameters = {"user_id": user_id, "idempotency_key": idempotency_key}
    return db.session.scalar(SELECT_BY_IDEMPOTENCY_KEY, parameters)


def find_first_attempt(draft: Transaction) -> Transaction | None:
    """Return the transaction that an earlier request created under the key of unsaved `draft`.

    Raise if that request was a different payment, or was refused.
    """
    first_attempt = find_by_idempotency_key(draft.user_id, draft.idempotency_key)
    if first_attempt is None:
        return None
    if get_request_identity(first_attempt) != get_request_identity(draft):
        raise IdempotencyKeyReusedError
    if first_attempt.refusal:
        raise StoredRefusalError(first_attempt.refusal)
    return first_attempt


def get_request_identity(transaction: Transaction) -> tuple[object, ...]:
    return (
        transaction.type,
        transaction.amount_minor,
        transaction.destination,
        transaction.biller_id,
    )


@contextmanager
def commit_refusal(draft: Transaction) -> Iterator[None]:
    """If the block refuses the payment, commit `draft` as failed and raise the refusal."""
    try:
        yield
    except PaymentRefusedError as error:
        draft.refusal = error.to_body()
        change_status(draft, TransactionStatus.FAILED, reason=error.code)
        db.session.commit()
        raise


def lock_transaction(transaction: Transaction) -> LockedAccount:
    """Lock the owner's account and reload `transaction`, whose status may have changed."""
    account = lock_account(transaction.user_id)
    db.session.refresh(transaction)
    return account


def save_transaction(transaction: Transaction) -> None:
    """Add `transaction` to the session, and tell the owner's app after the commit."""
    db.session.add(transaction)
    publish_change(transaction.user_id, Topic.ACCOUNT, Topic.TRANSACTIONS)


def change_status(
    transaction: Transaction, status: TransactionStatus, *, reason: str | None = None
) -> None:
    set_status(transaction, status, reason=reason)
    save_transaction(transaction)


def set_status(
    transaction: Transaction, status: TransactionStatus, *, reason: str | None = None
) -> None:
    """Like `change_status`, but the caller saves `transaction` and publishes the change."""
    if status not in NEXT_STATUSES.get(transaction.status, set()):
        raise ValueError(f"transaction {transaction.id} is {transaction.status}; got {status}")
    transaction.status = status
    transaction.failure_reason = reason
    if status == TransactionStatus.COMPLETED:
        transaction.completed_at = get_current_time()


def complete_credit(
    account: LockedAccount, transaction: Transaction, source: SystemAccount
) -> None:
    """Complete a new or pending `transaction`, and credit its amount from `source`."""
    change_status(transaction, TransactionStatus.COMPLETED)
    post_entries(
        Entry(transaction.id, account, transaction.amount_minor),
        Entry(transaction.id, source, -transaction.amount_minor),
    )


@cache
def build_amount_sum(*types: TransactionType) -> Select[int]:
    """Sum the pending and completed amounts of `types` for `user_id` since `start_time`."""
    return select(func.coalesce(func.sum(Transaction.amount_minor), 0).cast(BigInteger)).where(
        Transaction.user_id == bindparam("user_id"),
        Transaction.created_at >= bindparam("start_time"),
        or_(*(Transaction.type == transaction_type for transaction_type in types)),
        Transaction.status != TransactionStatus.FAILED,
        Transaction.status != TransactionStatus.REVERSED,
    )


def sum_amounts_today(user_id: UUID, transaction_type: TransactionType) -> int:
    parameters = {"user_id": user_id, "start_time": get_day_start(get_current_time())}
    return db.session.scalars(build_amount_sum(transaction_type), parameters).one()
