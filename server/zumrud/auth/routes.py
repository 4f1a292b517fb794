from typing import Any

from zumrud.auth import credentials, service, sms_codes
from zumrud.auth.schemas import (
    ApprovedRequestSchema,
    BiometricCredentialSchema,
    NewPasscodeSchema,
    PasscodeChangeSchema,
    SentSmsCodeSchema,
    SessionSchema,
    SignInRequestSchema,
    SignInSchema,
    SmsCodeRequestSchema,
    SmsCodeSchema,
)
from zumrud.extensions import limiter
from zumrud.sessions.blueprint import Access, ApiBlueprint, get_current_session
from zumrud.sessions.service import create_session_token

# Per IP address. Mobile carriers put many subscribers behind one.
SEND_LIMIT_PER_ADDRESS = "60/hour"
SIGN_IN_LIMIT_PER_ADDRESS = "300/hour"

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code", access=Access.PUBLIC)
@limiter.limit(SEND_LIMIT_PER_ADDRESS)
@blueprint.arguments(SmsCodeRequestSchema)
@blueprint.response(200, SentSmsCodeSchema)
def send_sms_code(body: dict[str, Any]) -> dict[str, Any]:
    sms_codes.send_sms_code(**body)
    return {"resend_after_seconds": sms_codes.RESEND_COOLDOWN.seconds}


@blueprint.post("/verify", access=Access.PUBLIC)
@limiter.limit(SIGN_IN_LIMIT_PER_ADDRESS)
@blueprint.arguments(SignInRequestSchema)
@blueprint.response(200, SignInSchema)
def sign_in(body: dict[str, Any]) -> dict[str, Any]:
    session = service.sign_in(**body)
    return {"token": create_session_token(session), "session": service.describe_session(session)}


@blueprint.get("/session", access=Access.ANY_SESSION)
@blueprint.response(200, SessionSchema)
def get_session() -> dict[str, Any]:
    return service.describe_session(get_current_session())


@blueprint.delete("/session", access=Access.ANY_SESSION)
@blueprint.response(204)
def sign_out() -> None:
    service.sign_out(get_current_session())


@blueprint.post("/session/verify", access=Access.ANY_SESSION)
@blueprint.arguments(SmsCodeSchema)
@blueprint.response(200, SessionSchema)
def verify_session_phone(body: dict[str, Any]) -> dict[str, Any]:
    service.verify_session_phone(get_current_session(), body["code"])
    return service.describe_session(get_current_session())


@blueprint.post("/unlock", access=Access.ANY_SESSION)
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(200, SessionSchema)
def unlock_session(body: dict[str, Any]) -> dict[str, Any]:
    service.unlock_session(get_current_session(), body["approval"])
    return service.describe_session(get_current_session())


@blueprint.post("/lock", access=Access.ANY_SESSION)
@blueprint.response(200, SessionSchema)
def lock_session() -> dict[str, Any]:
    service.lock_session(get_current_session())
    return service.describe_session(get_current_session())


@blueprint.post("/passcode", access=Access.ONBOARDING)
@blueprint.arguments(NewPasscodeSchema)
@blueprint.response(200, SessionSchema)
def set_first_passcode(body: dict[str, Any]) -> dict[str, Any]:
    credentials.set_first_passcode(get_current_session(), body["passcode"])
    return service.describe_session(get_current_session())


@blueprint.put("/passcode")
@blueprint.arguments(PasscodeChangeSchema)
@blueprint.response(204)
def change_passcode(body: dict[str, Any]) -> None:
    credentials.change_passcode(get_current_session(), **body)


@blueprint.post("/biometric-credential")
@blueprint.arguments(ApprovedRequestSchema)
@blueprint.response(200, BiometricCredentialSchema)
def issue_biometric_credential(body: dict[str, Any]) -> dict[str, Any]:
    credential = credentials.issue_biometric_credential(get_current_session(), body["approval"])
    return {"biometric_credential": credential}


@blueprint.delete("/biometric-credential")
@blueprint.response(204)
def revoke_biometric_credential() -> None:
    credentials.revoke_biometric_credential(get_current_session())
