"""Starting, locking, unlocking and ending a session."""

from typing import Any

from sqlalchemy import select

from zumrud.auth.approval import Approval, get_lockout_seconds, requires_recovery, verify_approval
from zumrud.auth.errors import SmsVerificationRequiredError
from zumrud.auth.messages import NEW_SIGN_IN
from zumrud.auth.sms_codes import consume_sms_code
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.ledger.service import open_account
from zumrud.localization import Language
from zumrud.notifications.service import notify_user
from zumrud.sessions.models import RevocationReason, UserSession
from zumrud.sessions.service import (
    create_session,
    lock_session_user,
    mark_unlocked,
    revoke_session,
    revoke_user_sessions,
)
from zumrud.users.models import User

# The version of the page at GET /terms, which a user accepts by signing up.
TERMS_VERSION = "2027-01"


def describe_session(session: UserSession) -> dict[str, Any]:
    user = session.user
    return {
        "state": session.state,
        "user_id": user.id,
        "phone": user.phone,
        "has_recent_sms_verification": session.has_recent_sms_verification,
        "is_trusted": session.is_trusted,
        "first_name": user.first_name if session.is_trusted else None,
        "biometric_enabled": session.is_trusted and user.biometric_enabled,
        "lockout_seconds": get_lockout_seconds(user),
        "requires_recovery": requires_recovery(user),
    }


def sign_in(phone: str, code: str, language: Language) -> UserSession:
    """Start an untrusted session. It changes nothing on an existing user."""
    consume_sms_code(phone, code)
    user = lock_user_by_phone(phone) or create_user(phone, language)
    session = create_session(user)
    session.sms_verified_at = get_current_time()
    db.session.commit()
    return session


def lock_user_by_phone(phone: str) -> User | None:
    query = select(User).filter_by(phone=phone).with_for_update(key_share=True)
    return db.session.scalar(query.execution_options(populate_existing=True))


def create_user(phone: str, language: Language) -> User:
    user = User(phone=phone, language=language, terms_version=TERMS_VERSION)
    db.session.add(user)
    db.session.flush()
    open_account(user.id)
    return user


def verify_session_phone(session: UserSession, code: str) -> None:
    """Record that the session's holder still receives the user's SMS."""
    consume_sms_code(str(session.user.phone), code)
    session.sms_verified_at = get_current_time()
    db.session.commit()


def check_recent_sms_verification(session: UserSession) -> None:
    if not session.has_recent_sms_verification:
        raise SmsVerificationRequiredError


def unlock_session(session: UserSession, approval: Approval) -> None:
    """Unlock `session`. Its first unlock makes it the user's only session."""
    verify_approval(session, approval)
    user = lock_session_user(session)
    if not session.is_trusted:
        # Before the revocation, so that the push reaches the old phone's socket.
        notify_user(user.id, NEW_SIGN_IN)
        user.biometric_credential_digest = None
        revoke_user_sessions(
            user.id, RevocationReason.SIGNED_IN_ELSEWHERE, excluded_session=session
        )
    mark_unlocked(session)
    db.session.commit()


def lock_session(session: UserSession) -> None:
    session.unlocked_until = None
    db.session.commit()


def sign_out(session: UserSession) -> None:
    user = lock_session_user(session)
    if session.is_trusted:
        user.biometric_credential_digest = None
    revoke_session(session, RevocationReason.SIGNED_OUT)
    db.session.commit()
