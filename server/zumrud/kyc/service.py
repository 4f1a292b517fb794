"""What an applicant does: save details, upload photos, submit, and read the status."""

from typing import Any

from zumrud.clock import get_current_time
from zumrud.crypto import calculate_digest
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.kyc import messages
from zumrud.kyc.checks import clear_attempts, count_attempts_left, list_checks, send_check
from zumrud.kyc.decisions import VERIFICATION_HANDLER
from zumrud.kyc.errors import (
    DetailsMissingError,
    PersonalCodeChangedError,
    PhotoNotRequiredError,
    PhotosMissingError,
    SupportRequiredError,
    VerificationSubmittedError,
)
from zumrud.kyc.models import REQUIRED_PHOTOS, CheckType, IdentityCheck, IdentityDraft, PhotoKind
from zumrud.kyc.photos import get_session_photos, replace_photo, upload_photo
from zumrud.notifications.service import notify_user
from zumrud.sessions.models import UserSession
from zumrud.sessions.service import list_active_sessions, lock_session_user
from zumrud.users.models import KycStatus, User
from zumrud.users.service import lock_user

SUBMITTED_STATUSES = (KycStatus.PENDING, KycStatus.APPROVED)


def describe_verification(session: UserSession) -> dict[str, Any]:
    user = session.user
    checks = list_checks(user.id, CheckType.VERIFICATION)
    attempts_left = count_attempts_left(checks)
    status, rejection = user.kyc_status, None
    if status == KycStatus.REJECTED and checks:
        if checks[0].session_id == session.id or session.is_trusted:
            rejection = checks[0]
        elif attempts_left:
            # Another session's rejection says nothing about this one's details and photos.
            status = KycStatus.NONE

    draft = db.session.get(IdentityDraft, session.id)
    uploaded_photos = get_session_photos(session.id)
    return {
        "status": status,
        "reason": rejection.reason if rejection else None,
        "attempts_left": attempts_left,
        "requires_support": status == KycStatus.REJECTED and attempts_left == 0,
        "requires_selfie": status == KycStatus.APPROVED and not session.is_trusted,
        "details": draft,
        "photos": [
            {
                "kind": kind,
                "is_uploaded": kind in uploaded_photos,
                "was_rejected": rejection is not None and kind in rejection.rejected_photos,
            }
            for kind in (REQUIRED_PHOTOS[draft.doc_type] if draft else ())
        ],
    }


def save_details(session: UserSession, details: dict[str, Any]) -> None:
    user = lock_session_user(session)
    check_draft_editable(user)
    if user.personal_code_digest not in (None, calculate_digest(details["personal_code"])):
        raise PersonalCodeChangedError
    db.session.merge(
        IdentityDraft(
            session_id=session.id, user_id=user.id, updated_at=get_current_time(), **details
        )
    )
    db.session.commit()


def save_photo(session: UserSession, kind: PhotoKind, data: bytes) -> None:
    check_draft_editable(session.user)
    if kind not in REQUIRED_PHOTOS[get_draft(session).doc_type]:
        raise PhotoNotRequiredError

    with upload_photo(session, kind, data) as photo:
        check_draft_editable(lock_session_user(session))
        get_draft(session).updated_at = get_current_time()
        replace_photo(photo)
        db.session.commit()


def submit_verification(session: UserSession) -> None:
    """Send the draft to the provider. A repeated call starts no second check."""
    user = lock_session_user(session)
    if user.kyc_status in SUBMITTED_STATUSES:
        db.session.commit()
        return
    check_draft_editable(user)
    required_kinds = REQUIRED_PHOTOS[get_draft(session).doc_type]
    uploaded_photos = get_session_photos(session.id)
    if missing_kinds := [kind for kind in required_kinds if kind not in uploaded_photos]:
        raise PhotosMissingError(kinds=missing_kinds)

    check = IdentityCheck(user_id=user.id, session_id=session.id, type=CheckType.VERIFICATION)
    db.session.add(check)
    user.kyc_status = KycStatus.PENDING
    user.kyc_reason = None
    publish_change(user.id, Topic.KYC, Topic.ACCOUNT)
    # Commit before the provider call: after a crash, the pending check is polled by its id.
    db.session.commit()

    send_check(VERIFICATION_HANDLER, check)


def reset_attempts(user: User) -> None:
    """Give the user every verification and recovery attempt again."""
    lock_user(user.id)
    clear_attempts(user.id, *CheckType)
    if user.kyc_status == KycStatus.REJECTED:
        user.kyc_status = KycStatus.NONE
        user.kyc_reason = None
    notify_user(user.id, messages.ATTEMPTS_RESET)
    publish_change(user.id, Topic.KYC, Topic.ACCOUNT)
    # A locked session that has passed only the SMS code is not in the user's room.
    for session in list_active_sessions(user.id):
        publish_change(session.id, Topic.RECOVERY)
    db.session.commit()


def get_draft(session: UserSession) -> IdentityDraft:
    if draft := db.session.get(IdentityDraft, session.id, populate_existing=True):
        return draft
    raise DetailsMissingError


def check_draft_editable(user: User) -> None:
    if user.kyc_status in SUBMITTED_STATUSES:
        raise VerificationSubmittedError
    if count_attempts_left(list_checks(user.id, CheckType.VERIFICATION)) == 0:
        raise SupportRequiredError
