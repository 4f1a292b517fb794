from uuid import UUID

from sqlalchemy import select

from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.transactions.models import Transaction
from zumrud.transactions.service import find_by_idempotency_key


def list_transactions(user_id: UUID, limit: int) -> list[Transaction]:
    query = (
        select(Transaction)
        .filter_by(user_id=user_id)
        .order_by(Transaction.created_at.desc(), Transaction.id.desc())
        .limit(limit)
    )
    return list(db.session.scalars(query))


def get_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    query = select(Transaction).filter_by(user_id=user_id, id=transaction_id)
    if transaction := db.session.scalar(query):
        return transaction
    raise NotFoundError


def get_transaction_by_key(user_id: UUID, idempotency_key: UUID) -> Transaction:
    if transaction := find_by_idempotency_key(user_id, idempotency_key):
        return transaction
    raise NotFoundError
