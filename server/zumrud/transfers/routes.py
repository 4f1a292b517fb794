from typing import Any
from uuid import UUID

from flask import request

from zumrud.debits.quotes import Quote, QuoteSchema
from zumrud.extensions import limiter
from zumrud.providers.outcome import PaymentOutcome
from zumrud.providers.webhooks import OutcomeEventSchema, require_webhook_signature
from zumrud.sessions.blueprint import (
    Access,
    ApiBlueprint,
    get_current_session,
    get_current_user,
    get_rate_limit_key,
)
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transactions.schemas import TransactionSchema
from zumrud.transfers import recipients, schemas, service
from zumrud.transfers.payouts import settle_payout
from zumrud.transfers.recipients import Recipient

# Each request that tells whose a number is has this limit, so that users cannot be enumerated.
LOOKUP_RATE_LIMIT = "15/minute;100/day"

blueprint = ApiBlueprint("transfers", __name__)


@blueprint.post("/transfers")
@blueprint.arguments(schemas.TransferRequestSchema)
@blueprint.response(201, TransactionSchema)
def create_transfer(transfer: service.TransferRequest) -> Transaction:
    """Pay a user or a card. A Zumrud card number makes a free transfer to its holder."""
    if "card_number" in request.get_json():
        return create_typed_card_transfer(transfer)
    return service.create_transfer(get_current_session(), transfer)


@limiter.limit(LOOKUP_RATE_LIMIT, key_func=get_rate_limit_key)
def create_typed_card_transfer(transfer: service.TransferRequest) -> Transaction:
    """The same use case, under the lookup limit: the result names a Zumrud card's holder."""
    return service.create_transfer(get_current_session(), transfer)


@blueprint.post("/transfers/quote")
@blueprint.arguments(schemas.TransferQuoteRequestSchema)
@blueprint.response(200, QuoteSchema)
def quote_transfer(body: dict[str, Any]) -> Quote:
    transfer_type = TransactionType(body["type"])
    return service.quote_transfer(get_current_user().id, transfer_type, body["amount_minor"])


@blueprint.get("/transfers/limit")
@blueprint.response(200, schemas.TransferLimitSchema)
def get_transfer_limit() -> dict[str, Any]:
    """Today's limit over both kinds of transfer, and the fee for another bank's card."""
    return service.build_transfer_limit(get_current_user().id)


@blueprint.post("/recipients/by-phone")
@limiter.limit(LOOKUP_RATE_LIMIT, key_func=get_rate_limit_key)
@blueprint.arguments(schemas.PhoneLookupSchema)
@blueprint.response(200, schemas.RecipientSchema)
def look_up_recipient(body: dict[str, str]) -> Recipient:
    return recipients.get_recipient_by_phone(get_current_user(), body["phone"])


@blueprint.post("/recipients/by-card")
@limiter.limit(LOOKUP_RATE_LIMIT, key_func=get_rate_limit_key)
@blueprint.arguments(schemas.CardLookupSchema)
@blueprint.response(200, schemas.CardholderSchema)
def look_up_cardholder(body: dict[str, str]) -> dict[str, str | None]:
    """Tell whether a card is a Zumrud card, and whose."""
    cardholder = recipients.find_recipient_by_card(get_current_user(), body["card_number"])
    return {"masked_name": cardholder.masked_name if cardholder else None}


@blueprint.get("/recipients/search")
@limiter.limit("40/minute;400/day", key_func=get_rate_limit_key)
@blueprint.arguments(schemas.RecipientSearchSchema, location="query")
@blueprint.response(200, schemas.RecipientSchema(many=True))
def search_recipients(query: dict[str, str]) -> list[Recipient]:
    return recipients.search_recipients(get_current_user(), query["name"])


@blueprint.get("/recipients/recent")
@blueprint.response(200, schemas.RecipientSchema(many=True))
def list_recent_recipients() -> list[Recipient]:
    return recipients.list_recent_recipients(get_current_user())


@blueprint.get("/recipients/<uuid:recipient_id>")
@blueprint.response(200, schemas.RecipientSchema)
def get_recipient(recipient_id: UUID) -> Recipient:
    return recipients.get_recipient(get_current_user(), recipient_id)


@blueprint.post("/webhooks/acquirer/payouts", access=Access.PUBLIC)
@require_webhook_signature(lambda settings: settings.acquirer.webhook_secret)
@blueprint.arguments(OutcomeEventSchema)
@blueprint.response(204)
def receive_payout_event(event: dict[str, Any]) -> None:
    settle_payout(event["id"], PaymentOutcome.from_json(event))
