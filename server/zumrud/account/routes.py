from typing import Any

from zumrud.account.schemas import AccountSchema
from zumrud.account.service import build_account_summary
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user

blueprint = ApiBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.response(200, AccountSchema)
def get_account() -> dict[str, Any]:
    return build_account_summary(get_current_user())
