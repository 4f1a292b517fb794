from typing import Any

from zumrud.auth.schemas import ApprovedRequestSchema
from zumrud.cards import controls, service
from zumrud.cards.models import Card
from zumrud.cards.schemas import (
    CardDetailsSchema,
    CardSchema,
    CardSwitchesSchema,
    WalletPayloadSchema,
)
from zumrud.providers.processor import CardDetails
from zumrud.sessions.blueprint import ApiBlueprint, get_current_session, get_current_user

blueprint = ApiBlueprint("cards", __name__)


@blueprint.post("/card")
@blueprint.response(200, CardSchema)
def issue_card() -> Card:
    """Issue the card. Safe to repeat."""
    return service.issue_card(get_current_user())


@blueprint.patch("/card")
@blueprint.arguments(CardSwitchesSchema)
@blueprint.response(200, CardSchema)
def update_card_switches(body: dict[str, Any]) -> Card:
    return controls.update_card_switches(get_current_user(), **body)


@blueprint.post("/card/reveal")
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(200, CardDetailsSchema)
def reveal_card(body: dict[str, Any]) -> CardDetails:
    return controls.reveal_card(get_current_session(), body["approval"])


@blueprint.post("/card/freeze")
@blueprint.response(200, CardSchema)
def freeze_card() -> Card:
    return controls.freeze_card(get_current_user())


@blueprint.post("/card/unfreeze")
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(200, CardSchema)
def unfreeze_card(body: dict[str, Any]) -> Card:
    return controls.unfreeze_card(get_current_session(), body["approval"])


@blueprint.post("/card/wallet/payload")
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(200, WalletPayloadSchema)
def create_wallet_payload(body: dict[str, Any]) -> dict[str, str]:
    """Start provisioning. The app hands the payload to the phone's wallet."""
    payload = controls.create_wallet_payload(get_current_session(), body["approval"])
    return {"payload": payload}


@blueprint.put("/card/wallet")
@blueprint.response(200, CardSchema)
def mark_wallet_added() -> Card:
    """Record that the phone's wallet accepted the card."""
    return controls.mark_wallet_added(get_current_user())
