"""Setting the passcode, and issuing and revoking the biometric credential."""

import secrets

from zumrud.auth.approval import Approval, verify_approval, verify_passcode
from zumrud.auth.errors import (
    IdentityNotVerifiedError,
    PasscodeAlreadySetError,
    PasscodeUnchangedError,
    SelfieRequiredError,
)
from zumrud.auth.messages import PASSCODE_CHANGED
from zumrud.auth.passcodes import check_passcode_strength, hash_passcode
from zumrud.crypto import calculate_digest
from zumrud.database import db
from zumrud.notifications.service import notify_user
from zumrud.sessions.models import RevocationReason, UserSession
from zumrud.sessions.service import lock_session_user, mark_unlocked, revoke_user_sessions
from zumrud.users.models import KycStatus


def set_first_passcode(session: UserSession, passcode: str) -> None:
    user = lock_session_user(session)
    if user.has_passcode:
        raise PasscodeAlreadySetError
    if user.kyc_status != KycStatus.APPROVED:
        raise IdentityNotVerifiedError
    if not session.is_trusted:
        raise SelfieRequiredError
    reset_passcode(session, passcode)
    db.session.commit()


def reset_passcode(session: UserSession, passcode: str) -> None:
    """Set `passcode` without the old one, and make `session` the user's only session, unlocked.

    The caller holds the user's lock, has checked the holder's identity, and commits.
    """
    check_passcode_strength(passcode)
    user = session.user
    reason = RevocationReason.SIGNED_IN_ELSEWHERE
    if user.has_passcode:
        reason = RevocationReason.PASSCODE_RESET
        notify_user(user.id, PASSCODE_CHANGED)
    user.passcode_hash = hash_passcode(passcode)
    user.failed_passcode_count = 0
    user.locked_until = None
    user.biometric_credential_digest = None
    revoke_user_sessions(user.id, reason, excluded_session=session)
    mark_unlocked(session)


def change_passcode(session: UserSession, current_passcode: str, new_passcode: str) -> None:
    check_passcode_strength(new_passcode)
    if new_passcode == current_passcode:
        raise PasscodeUnchangedError
    verify_passcode(session, current_passcode)

    user = lock_session_user(session)
    user.passcode_hash = hash_passcode(new_passcode)
    notify_user(user.id, PASSCODE_CHANGED)
    revoke_user_sessions(user.id, RevocationReason.PASSCODE_RESET, excluded_session=session)
    db.session.commit()


def issue_biometric_credential(session: UserSession, approval: Approval) -> str:
    """Return a new credential, which replaces the previous one. Only its digest is stored."""
    verify_approval(session, approval)
    credential = secrets.token_urlsafe(32)
    lock_session_user(session).biometric_credential_digest = calculate_digest(credential)
    db.session.commit()
    return credential


def revoke_biometric_credential(session: UserSession) -> None:
    lock_session_user(session).biometric_credential_digest = None
    db.session.commit()
