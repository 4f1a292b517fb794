from typing import Any

from zumrud.bonuses.overview import build_bonus_overview
from zumrud.bonuses.schemas import BonusOverviewSchema
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user

blueprint = ApiBlueprint("bonuses", __name__)


@blueprint.get("/bonuses")
@blueprint.response(200, BonusOverviewSchema)
def get_bonuses() -> dict[str, Any]:
    return build_bonus_overview(get_current_user().id)
