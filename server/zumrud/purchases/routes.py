from zumrud.providers.webhooks import require_webhook_signature
from zumrud.purchases import authorizations, clearings, refunds
from zumrud.purchases.events import PurchaseEvent, RefundEvent
from zumrud.purchases.schemas import (
    AuthorizationDecisionSchema,
    AuthorizationEventSchema,
    PurchaseEventSchema,
    RefundEventSchema,
)
from zumrud.sessions.blueprint import Access, ApiBlueprint

blueprint = ApiBlueprint("purchases", __name__, url_prefix="/webhooks/processor")
require_processor_signature = require_webhook_signature(
    lambda settings: settings.processor.webhook_secret
)


@blueprint.post("/authorizations", access=Access.PUBLIC)
@require_processor_signature
@blueprint.arguments(AuthorizationEventSchema)
@blueprint.response(200, AuthorizationDecisionSchema)
def authorize_purchase(event: PurchaseEvent) -> authorizations.AuthorizationDecision:
    return authorizations.authorize_purchase(event)


@blueprint.post("/clearings", access=Access.PUBLIC)
@require_processor_signature
@blueprint.arguments(PurchaseEventSchema)
@blueprint.response(204)
def clear_purchase(event: PurchaseEvent) -> None:
    clearings.clear_purchase(event)


@blueprint.post("/voids", access=Access.PUBLIC)
@require_processor_signature
@blueprint.arguments(PurchaseEventSchema)
@blueprint.response(204)
def void_purchase(event: PurchaseEvent) -> None:
    authorizations.void_purchase(event)


@blueprint.post("/refunds", access=Access.PUBLIC)
@require_processor_signature
@blueprint.arguments(RefundEventSchema)
@blueprint.response(204)
def refund_purchase(event: RefundEvent) -> None:
    refunds.refund_purchase(event)
