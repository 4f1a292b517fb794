from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select, tuple_, union_all

from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.history.filters import TYPES_BY_GROUP, TransactionFilter, TypeGroup, build_conditions
from zumrud.ledger.service import lock_account
from zumrud.transactions.lookups import get_user_transaction
from zumrud.transactions.models import Transaction
from zumrud.transactions.service import find_by_idempotency_key

sort_key = tuple_(Transaction.created_at, Transaction.id)
NEWEST_FIRST = (Transaction.created_at.desc(), Transaction.id.desc())


@dataclass(frozen=True)
class TransactionPage:
    items: list[Transaction]
    next_cursor: UUID | None


def list_transactions(
    user_id: UUID, filters: TransactionFilter, cursor: UUID | None, limit: int
) -> TransactionPage:
    """Return up to `limit` matches that follow transaction `cursor`, newest first."""
    query = (
        select(Transaction)
        .where(Transaction.user_id == user_id, *build_conditions(filters))
        .order_by(*NEWEST_FIRST)
        .limit(limit + 1)
    )
    if cursor:
        previous = get_user_transaction(user_id, cursor)
        query = query.where(sort_key < (previous.created_at, previous.id))
    if filters.type_group:
        query = restrict_to_group(query, filters.type_group).limit(limit + 1)
    transactions = list(db.session.scalars(query))
    items = transactions[:limit]
    return TransactionPage(items, items[-1].id if len(transactions) > limit else None)


def restrict_to_group(query: Select[Transaction], group: TypeGroup) -> Select[Transaction]:
    # PostgreSQL cannot read `type IN (...)` from the index in date order, so it would sort every
    # match. One limited query per type reads at most a page of each.
    id_query = query.with_only_columns(Transaction.id)
    id_queries = [id_query.where(Transaction.type == type_) for type_ in TYPES_BY_GROUP[group]]
    return (
        select(Transaction)
        .where(Transaction.id.in_(union_all(*id_queries)))
        .order_by(*NEWEST_FIRST)
    )


def get_transaction_by_key(user_id: UUID, idempotency_key: UUID) -> Transaction:
    # A payment that is being posted holds the lock, and its row is invisible until it commits.
    lock_account(user_id)
    transaction = find_by_idempotency_key(user_id, idempotency_key)
    db.session.commit()
    if transaction is None:
        raise NotFoundError
    return transaction
