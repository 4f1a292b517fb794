from typing import Any

from zumrud.extensions import limiter
from zumrud.payments import mobile_numbers, service
from zumrud.payments.mobile_numbers import MobileNumber
from zumrud.payments.schemas import (
    BillerPaymentRequestSchema,
    BillerQuoteRequestSchema,
    BillerQuoteSchema,
    MobileNumberListSchema,
    MobileNumberQuerySchema,
    MobileNumberSchema,
)
from zumrud.payments.service import PaymentQuote, PaymentRequest
from zumrud.payments.settlement import settle_payment
from zumrud.providers.outcome import PaymentOutcome
from zumrud.providers.webhooks import OutcomeEventSchema, require_webhook_signature
from zumrud.sessions.blueprint import (
    Access,
    ApiBlueprint,
    get_current_session,
    get_current_user,
    get_rate_limit_key,
)
from zumrud.transactions.models import Transaction
from zumrud.transactions.schemas import TransactionSchema

# A bill payment makes a lookup, and its refusal can name the amount due.
PAYMENT_RATE_LIMIT = "60 per minute; 1000 per day"

blueprint = ApiBlueprint("payments", __name__)


@blueprint.post("/payments")
@limiter.limit(PAYMENT_RATE_LIMIT, key_func=get_rate_limit_key)
@blueprint.arguments(BillerPaymentRequestSchema)
@blueprint.response(201, TransactionSchema)
def create_payment(body: dict[str, Any]) -> Transaction:
    """Pay a bill or top up a mobile number."""
    idempotency_key, approval = body.pop("idempotency_key"), body.pop("approval")
    request = PaymentRequest(**body)
    return service.create_payment(get_current_session(), request, idempotency_key, approval)


@blueprint.post("/payments/quote")
@blueprint.arguments(BillerQuoteRequestSchema)
@blueprint.response(200, BillerQuoteSchema)
def quote_payment(body: dict[str, Any]) -> PaymentQuote:
    return service.quote_payment(get_current_user(), PaymentRequest(**body))


@blueprint.get("/mobile-numbers")
@blueprint.response(200, MobileNumberListSchema)
def list_mobile_numbers() -> dict[str, Any]:
    """List the user's own number first, then recent and saved ones."""
    return {"items": mobile_numbers.list_mobile_numbers(get_current_user())}


@blueprint.get("/mobile-numbers/lookup")
@blueprint.arguments(MobileNumberQuerySchema, location="query")
@blueprint.response(200, MobileNumberSchema)
def get_mobile_number(query: dict[str, str]) -> MobileNumber:
    """Give any number's remembered or suggested operator, and the user's last amount for it."""
    return mobile_numbers.get_mobile_number(get_current_user(), query["phone"])


@blueprint.post("/webhooks/billers", access=Access.PUBLIC)
@require_webhook_signature(lambda settings: settings.billers.webhook_secret)
@blueprint.arguments(OutcomeEventSchema)
@blueprint.response(204)
def receive_biller_webhook(event: dict[str, Any]) -> None:
    settle_payment(event["id"], PaymentOutcome.from_json(event))
