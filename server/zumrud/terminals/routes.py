from typing import Any

from zumrud.providers.webhooks import require_webhook_signature
from zumrud.sessions.blueprint import Access, ApiBlueprint
from zumrud.terminals import cash_in, catalog
from zumrud.terminals.schemas import (
    CashInEventSchema,
    CashInRecipientSchema,
    CashInValidationSchema,
    TerminalCatalogSchema,
)
from zumrud.topups.limits import AMOUNT_LIMITS
from zumrud.users.models import User

blueprint = ApiBlueprint("terminals", __name__)
require_network_signature = require_webhook_signature(
    lambda settings: settings.terminals_webhook_secret
)


@blueprint.get("/terminals")
@blueprint.etag
@blueprint.response(200, TerminalCatalogSchema)
def list_terminals() -> dict[str, Any]:
    """List every terminal. The app sorts them, because the user's position stays on the phone."""
    return {"items": catalog.list_terminals(), **AMOUNT_LIMITS}


@blueprint.post("/webhooks/terminals/validations", access=Access.PUBLIC)
@require_network_signature
@blueprint.arguments(CashInValidationSchema)
@blueprint.response(200, CashInRecipientSchema)
def validate_cash_in(body: dict[str, Any]) -> User:
    return cash_in.validate_cash_in(**body)


@blueprint.post("/webhooks/terminals/cash-ins", access=Access.PUBLIC)
@require_network_signature
@blueprint.arguments(CashInEventSchema)
@blueprint.response(204)
def credit_cash_in(body: dict[str, Any]) -> None:
    cash_in.credit_cash_in(**body)
