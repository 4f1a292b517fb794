from zumrud.cards import service
from zumrud.cards.models import Card
from zumrud.cards.schemas import CardSchema
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user

blueprint = ApiBlueprint("cards", __name__)


@blueprint.post("/card")
@blueprint.response(200, CardSchema)
def issue_card() -> Card:
    """Issue the card. Safe to repeat."""
    return service.issue_card(get_current_user())
