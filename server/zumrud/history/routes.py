from typing import Any
from uuid import UUID

from zumrud.history import service
from zumrud.history.schemas import TransactionPageSchema, TransactionQuerySchema
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user
from zumrud.transactions.models import Transaction
from zumrud.transactions.schemas import TransactionSchema

blueprint = ApiBlueprint("history", __name__)


@blueprint.get("/transactions")
@blueprint.arguments(TransactionQuerySchema, location="query")
@blueprint.response(200, TransactionPageSchema)
def list_transactions(query: dict[str, Any]) -> dict[str, Any]:
    return {"items": service.list_transactions(get_current_user().id, query["limit"])}


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.response(200, TransactionSchema)
def get_transaction(transaction_id: UUID) -> Transaction:
    return service.get_transaction(get_current_user().id, transaction_id)


@blueprint.get("/transactions/by-key/<uuid:idempotency_key>")
@blueprint.response(200, TransactionSchema)
def get_transaction_by_key(idempotency_key: UUID) -> Transaction:
    """Look up the outcome of a payment whose response was lost."""
    return service.get_transaction_by_key(get_current_user().id, idempotency_key)
