from typing import Any
from uuid import UUID

from zumrud.saved_cards import service
from zumrud.saved_cards.models import SavedCard
from zumrud.saved_cards.schemas import SavedCardSchema, SavedCardUpdateSchema
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user

blueprint = ApiBlueprint("saved_cards", __name__)


@blueprint.get("/saved-cards")
@blueprint.response(200, SavedCardSchema(many=True))
def list_saved_cards() -> list[SavedCard]:
    """List the saved cards of both purposes, newest first."""
    return service.list_saved_cards(get_current_user().id)


@blueprint.patch("/saved-cards/<uuid:saved_card_id>")
@blueprint.arguments(SavedCardUpdateSchema)
@blueprint.response(200, SavedCardSchema)
def rename_saved_card(body: dict[str, Any], saved_card_id: UUID) -> SavedCard:
    return service.rename_saved_card(get_current_user().id, saved_card_id, body["label"])


@blueprint.delete("/saved-cards/<uuid:saved_card_id>")
@blueprint.response(204)
def delete_saved_card(saved_card_id: UUID) -> None:
    service.delete_saved_card(get_current_user().id, saved_card_id)
