from typing import Any

from zumrud.extensions import limiter
from zumrud.kyc import service
from zumrud.kyc.checks import settle_check
from zumrud.kyc.decisions import VERIFICATION_HANDLER
from zumrud.kyc.images import PHOTO_REQUEST_BODY, read_request_photo
from zumrud.kyc.schemas import (
    CheckWebhookSchema,
    IdentityDetailsSchema,
    PhotoPathSchema,
    VerificationSchema,
)
from zumrud.providers.identity import CheckResult
from zumrud.providers.webhooks import require_webhook_signature
from zumrud.sessions.blueprint import (
    Access,
    ApiBlueprint,
    get_current_session,
    get_rate_limit_key,
)

blueprint = ApiBlueprint("kyc", __name__)


@blueprint.get("/kyc/status", access=Access.ONBOARDING)
@blueprint.response(200, VerificationSchema)
def get_verification() -> dict[str, Any]:
    return service.describe_verification(get_current_session())


@blueprint.put("/kyc/details", access=Access.ONBOARDING)
@blueprint.arguments(IdentityDetailsSchema)
@blueprint.response(200, VerificationSchema)
def save_identity_details(body: dict[str, Any]) -> dict[str, Any]:
    service.save_details(get_current_session(), body)
    return service.describe_verification(get_current_session())


@blueprint.put("/kyc/photos/<kind>", access=Access.ONBOARDING)
@limiter.limit("30/hour", key_func=get_rate_limit_key)
@blueprint.doc(requestBody=PHOTO_REQUEST_BODY)
@blueprint.arguments(PhotoPathSchema, location="path")
@blueprint.response(200, VerificationSchema)
def save_identity_photo(path: dict[str, Any], kind: str) -> dict[str, Any]:
    service.save_photo(get_current_session(), path["kind"], read_request_photo())
    return service.describe_verification(get_current_session())


@blueprint.post("/kyc", access=Access.ONBOARDING)
@limiter.limit("10/hour", key_func=get_rate_limit_key)
@blueprint.response(200, VerificationSchema)
def submit_verification() -> dict[str, Any]:
    """Submit the saved details and photos. Safe to repeat."""
    service.submit_verification(get_current_session())
    return service.describe_verification(get_current_session())


@blueprint.post("/webhooks/identity/verification", access=Access.PUBLIC)
@require_webhook_signature(lambda settings: settings.identity.webhook_secret)
@blueprint.arguments(CheckWebhookSchema)
@blueprint.response(204)
def receive_verification_result(body: dict[str, Any]) -> None:
    settle_check(VERIFICATION_HANDLER, body["id"], CheckResult.from_json(body))
