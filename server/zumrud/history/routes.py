from typing import Any
from uuid import UUID

from zumrud.extensions import limiter
from zumrud.history import service
from zumrud.history.filters import TransactionFilter
from zumrud.history.schemas import (
    MonthQuerySchema,
    MonthSummarySchema,
    StatementSchema,
    TransactionPageSchema,
    TransactionQuerySchema,
)
from zumrud.history.statements import Statement, build_statement
from zumrud.history.summary import MonthSummary, build_month_summary
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user, get_rate_limit_key
from zumrud.transactions.lookups import get_user_transaction
from zumrud.transactions.models import Transaction
from zumrud.transactions.schemas import TransactionSchema

blueprint = ApiBlueprint("history", __name__)


@blueprint.get("/transactions")
@blueprint.arguments(TransactionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TransactionPageSchema)
def list_transactions(cursor: UUID | None, limit: int, **filters: Any) -> service.TransactionPage:
    user_id = get_current_user().id
    return service.list_transactions(user_id, TransactionFilter(**filters), cursor, limit)


@blueprint.get("/transactions/summary")
@blueprint.arguments(MonthQuerySchema, location="query")
@blueprint.response(200, MonthSummarySchema)
def get_month_summary(query: dict[str, Any]) -> MonthSummary:
    return build_month_summary(get_current_user().id, query["month"])


@blueprint.get("/transactions/statement")
@limiter.limit("20 per minute", key_func=get_rate_limit_key)
@blueprint.arguments(MonthQuerySchema, location="query")
@blueprint.response(200, StatementSchema)
def get_statement(query: dict[str, Any]) -> Statement:
    return build_statement(get_current_user(), query["month"])


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.response(200, TransactionSchema)
def get_transaction(transaction_id: UUID) -> Transaction:
    return get_user_transaction(get_current_user().id, transaction_id)


@blueprint.get("/transactions/by-key/<uuid:idempotency_key>")
@blueprint.response(200, TransactionSchema)
def get_transaction_by_key(idempotency_key: UUID) -> Transaction:
    """Look up the outcome of a payment whose response was lost.

    404 means not recorded yet: the request may still arrive, so a retry must reuse the key.
    """
    return service.get_transaction_by_key(get_current_user().id, idempotency_key)
