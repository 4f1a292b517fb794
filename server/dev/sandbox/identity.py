"""The identity provider. It approves each check after a moment, unless the user is on hold."""

from threading import Timer
from typing import Literal
from uuid import UUID

from flask import Flask, abort, current_app, request

from dev import applicants
from dev.sandbox.accounts import get_user_by_phone
from dev.sandbox.controls import Phone, get_api_app, register_control, register_table
from dev.sandbox.providers import create_provider_blueprint, send_webhook
from dev.sandbox.store import Collection, Record
from zumrud.kyc import service
from zumrud.sessions.service import create_session_token

APPROVAL_DELAY_SECONDS = 2.5
WEBHOOK_PATHS = {
    "verification": "/webhooks/identity/verification",
    "face_match": "/webhooks/identity/face-match",
}

Reason = Literal[
    "photo_blurred",
    "photo_glare",
    "photo_cropped",
    "face_not_visible",
    "face_mismatch",
    "details_mismatch",
    "document_expired",
    "declined",
]
RejectedPhotos = Literal["id_front", "id_back", "passport", "selfie", "all", "none"]

blueprint = create_provider_blueprint("identity")
identity_checks = Collection("identity_checks")
identity_holds = Collection("identity_holds")
register_table("Identity", identity_checks, "type", "name", "status", "reason", "id")


@blueprint.put("/checks/<uuid:check_id>")
def start_check(check_id: UUID) -> Record:
    body = request.get_json()
    applicant = body["applicant"]
    check = {
        "id": str(check_id),
        "type": body["type"],
        "user_id": applicant["id"],
        "name": f"{applicant.get('first_name', '')} {applicant.get('last_name', '')}".strip(),
        "photos": body["photos"],
        "status": "pending",
        "reason": None,
    }
    check = identity_checks.put_if_absent(check["id"], check)
    if identity_holds.get(applicant["id"]) is None:
        sandbox = current_app._get_current_object()  # type: ignore[attr-defined]
        timer = Timer(APPROVAL_DELAY_SECONDS, approve_automatically, [sandbox, check["id"]])
        timer.daemon = True
        timer.start()
    return check


@blueprint.get("/checks/<uuid:check_id>")
def get_check(check_id: UUID) -> Record:
    return identity_checks.get(str(check_id)) or abort(404)


def approve_automatically(sandbox: Flask, check_id: str) -> None:
    check = identity_checks.get(check_id)
    if check and check["status"] == "pending":
        with sandbox.app_context():
            decide_check(check, {"status": "approved"})


def decide_check(check: Record, decision: Record, sends_webhook: bool = True) -> Record:
    decided_check = identity_checks.put(check["id"], check | decision)
    if sends_webhook:
        send_webhook(WEBHOOK_PATHS[check["type"]], decided_check).raise_for_status()
    return decided_check


def get_user_id(phone: str) -> str:
    with get_api_app().app_context():
        return str(get_user_by_phone(phone).id)


def get_pending_check(phone: str) -> Record:
    if checks := identity_checks.find(user_id=get_user_id(phone), status="pending"):
        return checks[0]
    raise ValueError(f"the user with phone {phone} has no pending check")


@register_control("Identity")
def hold_identity_checks(phone: Phone, is_held: bool = True) -> None:
    """Keep the user's next verifications and recovery selfies pending until you decide them."""
    user_id = get_user_id(phone)
    if is_held:
        identity_holds.put(user_id, {})
    else:
        identity_holds.delete(user_id)


@register_control("Identity")
def approve_identity_check(phone: Phone, sends_webhook: bool = True) -> Record:
    """Approve the user's pending check. Without the webhook, only a poll finds the result."""
    return decide_check(get_pending_check(phone), {"status": "approved"}, sends_webhook)


@register_control("Identity")
def reject_identity_check(
    phone: Phone,
    reason: Reason = "photo_blurred",
    photos: RejectedPhotos = "id_front",
    is_final: bool = False,
) -> Record:
    """Reject the user's pending check, and name the photos to retake."""
    check = get_pending_check(phone)
    rejected_photos = [kind for kind in check["photos"] if photos in (kind, "all")]
    decision = {"reason": reason, "rejected_photos": rejected_photos, "is_final": is_final}
    return decide_check(check, decision | {"status": "rejected"})


@register_control("Identity")
def withdraw_identity_approval(phone: Phone) -> Record:
    """Withdraw the user's approved verification, which locks their payments."""
    user_id = get_user_id(phone)
    if checks := identity_checks.find(user_id=user_id, type="verification", status="approved"):
        return decide_check(checks[0], {"status": "withdrawn"})
    raise ValueError(f"the user with phone {phone} did not pass verification in the app")


@register_control("Identity")
def reset_identity_attempts(phone: Phone) -> None:
    """Do what staff do with `flask kyc reset-attempts`."""
    with get_api_app().app_context():
        service.reset_attempts(get_user_by_phone(phone))


@register_control("Identity")
def create_applicant(
    phone: Phone, last_step: applicants.Step = "sms_code", personal_code: str = ""
) -> Record:
    """Sign in by SMS and complete verification up to last_step. The user's checks are held."""
    with get_api_app().app_context():
        session = applicants.create_sms_session(phone)
        identity_holds.put(str(session.user_id), {})
        applicants.complete_steps(session, last_step, personal_code)
        return {"user_id": session.user_id, "phone": phone, "token": create_session_token(session)}
