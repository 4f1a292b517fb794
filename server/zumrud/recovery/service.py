"""A session that has passed the SMS code sends a selfie, then sets a new passcode."""

from datetime import timedelta
from typing import Any

from zumrud.auth.credentials import reset_passcode
from zumrud.auth.errors import IdentityNotVerifiedError
from zumrud.auth.service import check_recent_sms_verification
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.kyc.checks import clear_attempts, count_attempts_left, list_checks, send_check
from zumrud.kyc.errors import SupportRequiredError
from zumrud.kyc.models import CheckType, IdentityCheck, PhotoKind
from zumrud.kyc.photos import replace_photo, upload_photo
from zumrud.providers.identity import CheckStatus
from zumrud.recovery.errors import RecoveryNotApprovedError, RecoveryPendingError
from zumrud.recovery.matches import FACE_MATCH_HANDLER
from zumrud.sessions.models import UserSession
from zumrud.sessions.service import lock_session_user
from zumrud.users.models import KycStatus

MATCH_LIFETIME = timedelta(minutes=30)


def describe_recovery(session: UserSession) -> dict[str, Any]:
    checks = list_checks(session.user_id, CheckType.FACE_MATCH)
    check = find_current_check(session, checks)
    attempts_left = count_attempts_left(checks)
    is_verified = session.user.kyc_status == KycStatus.APPROVED
    status = get_recovery_status(check)
    return {
        "status": status,
        "reason": check.reason if check else None,
        "attempts_left": attempts_left,
        "requires_support": not is_verified
        or (attempts_left == 0 and status != KycStatus.APPROVED),
    }


def submit_selfie(session: UserSession, data: bytes) -> None:
    """Start a face match. While the session's previous one is pending, change nothing."""
    if has_pending_check(session):
        return
    check_selfie_allowed(session)

    with upload_photo(session, PhotoKind.RECOVERY_SELFIE, data) as selfie:
        lock_session_user(session)
        if has_pending_check(session):
            raise RecoveryPendingError
        check_selfie_allowed(session)
        replace_photo(selfie)
        check = IdentityCheck(
            user_id=session.user_id, session_id=session.id, type=CheckType.FACE_MATCH
        )
        db.session.add(check)
        # Commit before the provider call: after a crash, the pending check is polled by its id.
        db.session.commit()

    send_check(FACE_MATCH_HANDLER, check)


def set_recovered_passcode(session: UserSession, passcode: str) -> None:
    user = lock_session_user(session)
    if user.kyc_status != KycStatus.APPROVED:
        raise IdentityNotVerifiedError
    check = find_current_check(session, list_checks(user.id, CheckType.FACE_MATCH))
    if check is None or check.status != CheckStatus.APPROVED:
        raise RecoveryNotApprovedError

    reset_passcode(session, passcode)
    check.consumed_at = get_current_time()
    clear_attempts(user.id, CheckType.FACE_MATCH)
    db.session.commit()


def find_current_check(session: UserSession, checks: list[IdentityCheck]) -> IdentityCheck | None:
    """Return the session's newest check, unless it is used or older than MATCH_LIFETIME."""
    check = next((check for check in checks if check.session_id == session.id), None)
    if check is None or check.consumed_at:
        return None
    if check.decided_at and get_current_time() - check.decided_at >= MATCH_LIFETIME:
        return None
    return check


def get_recovery_status(check: IdentityCheck | None) -> KycStatus:
    if check is None:
        return KycStatus.NONE
    return KycStatus.REJECTED if check.reason else KycStatus(check.status)


def has_pending_check(session: UserSession) -> bool:
    check = find_current_check(session, list_checks(session.user_id, CheckType.FACE_MATCH))
    return check is not None and check.status == CheckStatus.PENDING


def check_selfie_allowed(session: UserSession) -> None:
    if session.user.kyc_status != KycStatus.APPROVED:
        raise IdentityNotVerifiedError
    # A session without a passcode may have waited hours for another session's verification.
    if session.user.has_passcode:
        check_recent_sms_verification(session)
    checks = list_checks(session.user_id, CheckType.FACE_MATCH)
    attempts_left = count_attempts_left(checks)
    if attempts_left == 0:
        raise SupportRequiredError
    # Each pending check reserves an attempt, so parallel sessions cannot exceed the limit.
    if sum(check.status == CheckStatus.PENDING for check in checks) >= attempts_left:
        raise RecoveryPendingError
