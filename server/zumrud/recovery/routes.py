from typing import Any

from zumrud.auth.schemas import NewPasscodeSchema, SessionSchema
from zumrud.auth.service import describe_session
from zumrud.extensions import limiter
from zumrud.kyc.checks import settle_check
from zumrud.kyc.images import PHOTO_REQUEST_BODY, read_request_photo
from zumrud.kyc.schemas import CheckWebhookSchema
from zumrud.providers.identity import CheckResult
from zumrud.providers.webhooks import require_webhook_signature
from zumrud.recovery import service
from zumrud.recovery.matches import FACE_MATCH_HANDLER
from zumrud.recovery.schemas import RecoverySchema
from zumrud.sessions.blueprint import (
    Access,
    ApiBlueprint,
    get_current_session,
    get_rate_limit_key,
)

blueprint = ApiBlueprint("recovery", __name__)


@blueprint.get("/recovery", access=Access.ANY_SESSION)
@blueprint.response(200, RecoverySchema)
def get_recovery() -> dict[str, Any]:
    return service.describe_recovery(get_current_session())


@blueprint.put("/recovery/selfie", access=Access.ANY_SESSION)
@limiter.limit("10/hour", key_func=get_rate_limit_key)
@blueprint.doc(requestBody=PHOTO_REQUEST_BODY)
@blueprint.response(200, RecoverySchema)
def submit_recovery_selfie() -> dict[str, Any]:
    service.submit_selfie(get_current_session(), read_request_photo())
    return service.describe_recovery(get_current_session())


@blueprint.post("/recovery/passcode", access=Access.ANY_SESSION)
@blueprint.arguments(NewPasscodeSchema)
@blueprint.response(200, SessionSchema)
def set_recovered_passcode(body: dict[str, Any]) -> dict[str, Any]:
    service.set_recovered_passcode(get_current_session(), body["passcode"])
    return describe_session(get_current_session())


@blueprint.post("/webhooks/identity/face-match", access=Access.PUBLIC)
@require_webhook_signature(lambda settings: settings.identity.webhook_secret)
@blueprint.arguments(CheckWebhookSchema)
@blueprint.response(204)
def receive_face_match_result(body: dict[str, Any]) -> None:
    settle_check(FACE_MATCH_HANDLER, body["id"], CheckResult.from_json(body))
