from typing import Any

from zumrud.auth.schemas import ApprovedRequestSchema
from zumrud.closure import service
from zumrud.closure.preview import ClosurePreview, build_closure_preview
from zumrud.closure.schemas import ClosurePreviewSchema
from zumrud.sessions.blueprint import ApiBlueprint, get_current_session, get_current_user

blueprint = ApiBlueprint("closure", __name__)


@blueprint.get("/account/closure")
@blueprint.response(200, ClosurePreviewSchema)
def get_closure_preview() -> ClosurePreview:
    return build_closure_preview(get_current_user().id)


@blueprint.post("/account/closure")
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(204)
def close_account(body: dict[str, Any]) -> None:
    """Close the account and revoke every session, this one included."""
    service.close_user_account(get_current_session(), body["approval"])
