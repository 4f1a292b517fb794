"""Sends a verification to the provider, and applies its decision to the user."""

from dataclasses import replace

from sqlalchemy import delete, func, select

from zumrud.crypto import calculate_digest
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.kyc import messages
from zumrud.kyc.checks import CheckHandler, count_attempts_left, list_checks, record_result
from zumrud.kyc.models import (
    REQUIRED_PHOTOS,
    CheckType,
    IdentityCheck,
    IdentityDraft,
    IdentityPhoto,
    RejectionReason,
)
from zumrud.kyc.photos import delete_photos, get_session_photos
from zumrud.notifications.service import notify_user
from zumrud.providers.identity import Applicant, CheckResult, CheckStatus, IdentityClient
from zumrud.providers.storage import StorageClient
from zumrud.search import build_search_key
from zumrud.sessions.models import UserSession
from zumrud.sessions.service import list_active_sessions
from zumrud.users.models import KycStatus, User

PERSONAL_CODE_IN_USE_RESULT = CheckResult(
    CheckStatus.REJECTED, RejectionReason.PERSONAL_CODE_IN_USE, is_final=True
)


def start_verification(check: IdentityCheck) -> CheckResult:
    draft = db.session.get_one(IdentityDraft, check.session_id)
    applicant = Applicant(
        id=draft.user_id,
        first_name=draft.first_name,
        last_name=draft.last_name,
        birth_date=draft.birth_date,
        doc_type=draft.doc_type,
        doc_number=draft.doc_number,
        personal_code=draft.personal_code,
    )
    photos = get_session_photos(check.session_id)
    photo_urls = {
        kind.value: StorageClient().create_download_url(photos[kind].storage_key)
        for kind in REQUIRED_PHOTOS[draft.doc_type]
    }
    return IdentityClient().start_verification(check.id, applicant, photo_urls)


def apply_verification_result(check: IdentityCheck, result: CheckResult) -> None:
    """Ignore a repeated result, and one for a check that is already decided."""
    user = db.session.get_one(User, check.user_id)
    match (check.status, result.status):
        case (CheckStatus.PENDING, CheckStatus.APPROVED):
            approve_verification(user, check, result)
        case (CheckStatus.PENDING, CheckStatus.REJECTED):
            reject_verification(user, check, result)
        # A withdrawal can overtake the approval that it withdraws.
        case (CheckStatus.PENDING | CheckStatus.APPROVED, CheckStatus.WITHDRAWN):
            withdraw_approval(user, check, result)
        case _:
            return
    publish_change(user.id, Topic.KYC, Topic.SESSION, Topic.ACCOUNT, Topic.PROFILE)


def approve_verification(user: User, check: IdentityCheck, result: CheckResult) -> None:
    draft = db.session.get_one(IdentityDraft, check.session_id)
    personal_code_digest = calculate_digest(draft.personal_code)
    if is_personal_code_in_use(user, personal_code_digest):
        reject_verification(user, check, PERSONAL_CODE_IN_USE_RESULT)
        return

    record_result(check, result)
    copy_details(draft, user)
    user.personal_code_digest = personal_code_digest
    user.kyc_status = KycStatus.APPROVED
    user.kyc_reason = None
    if not user.has_passcode:
        db.session.get_one(UserSession, check.session_id).is_trusted = True

    photos = get_session_photos(check.session_id)
    for kind in REQUIRED_PHOTOS[draft.doc_type]:
        photos[kind].is_approved = True
    delete_photos(IdentityPhoto.user_id == user.id, ~IdentityPhoto.is_approved)
    db.session.execute(delete(IdentityDraft).filter_by(user_id=user.id))
    notify_user(user.id, messages.VERIFICATION_APPROVED)


def is_personal_code_in_use(user: User, personal_code_digest: str) -> bool:
    # The lock lasts until the commit, so a parallel approval of the same code sees this one.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(personal_code_digest))))
    owner_id = db.session.scalar(
        select(User.id).filter_by(personal_code_digest=personal_code_digest)
    )
    return owner_id not in (None, user.id)


def copy_details(draft: IdentityDraft, user: User) -> None:
    user.first_name = draft.first_name
    user.last_name = draft.last_name
    user.name_search_key = build_search_key(user.full_name)
    user.birth_date = draft.birth_date
    user.doc_type = draft.doc_type
    user.doc_number = draft.doc_number
    user.personal_code = draft.personal_code


def reject_verification(user: User, check: IdentityCheck, result: CheckResult) -> None:
    record_result(check, result)
    draft = db.session.get_one(IdentityDraft, check.session_id)
    check.rejected_photos = [
        kind for kind in REQUIRED_PHOTOS[draft.doc_type] if kind in result.rejected_photos
    ]
    delete_photos(
        IdentityPhoto.session_id == check.session_id, IdentityPhoto.kind.in_(check.rejected_photos)
    )
    user.kyc_status = KycStatus.REJECTED
    user.kyc_reason = check.reason

    can_retry = count_attempts_left(list_checks(user.id, CheckType.VERIFICATION)) > 0
    template = messages.VERIFICATION_REJECTED if can_retry else messages.VERIFICATION_DECLINED
    notify_user(user.id, template)


def withdraw_approval(user: User, check: IdentityCheck, result: CheckResult) -> None:
    record_result(check, replace(result, reason=RejectionReason.APPROVAL_WITHDRAWN, is_final=True))
    user.kyc_status = KycStatus.REJECTED
    user.kyc_reason = check.reason
    if not user.has_passcode:
        # Their trust came from this approval, and would let them set the first passcode.
        for session in list_active_sessions(user.id):
            session.is_trusted = False
    notify_user(user.id, messages.APPROVAL_WITHDRAWN)


VERIFICATION_HANDLER = CheckHandler(
    CheckType.VERIFICATION, start_verification, apply_verification_result
)
