from typing import Any

from zumrud.auth import service
from zumrud.auth.schemas import ApprovedRequestSchema, SessionSchema
from zumrud.sessions.blueprint import Access, ApiBlueprint, get_current_session

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.get("/session", access=Access.ANY_SESSION)
@blueprint.response(200, SessionSchema)
def get_session() -> dict[str, Any]:
    return service.describe_session(get_current_session())


@blueprint.delete("/session", access=Access.ANY_SESSION)
@blueprint.response(204)
def sign_out() -> None:
    service.sign_out(get_current_session())


@blueprint.post("/unlock", access=Access.ANY_SESSION)
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(200, SessionSchema)
def unlock_session(body: dict[str, Any]) -> dict[str, Any]:
    service.unlock_session(get_current_session(), body["approval"])
    return service.describe_session(get_current_session())


@blueprint.post("/lock", access=Access.ANY_SESSION)
@blueprint.response(204)
def lock_session() -> None:
    service.lock_session(get_current_session())
