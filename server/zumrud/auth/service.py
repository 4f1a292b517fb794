"""Locking, unlocking and ending a session."""

from typing import Any

from zumrud.auth.approval import Approval, get_lockout_seconds, requires_recovery, verify_approval
from zumrud.database import db
from zumrud.sessions.models import RevocationReason, UserSession
from zumrud.sessions.service import mark_unlocked, revoke_session


def describe_session(session: UserSession) -> dict[str, Any]:
    user = session.user
    return {
        "state": session.state,
        "user_id": user.id,
        "is_trusted": session.is_trusted,
        "first_name": user.first_name if session.is_trusted else None,
        "biometric_enabled": session.is_trusted and user.biometric_enabled,
        "lockout_seconds": get_lockout_seconds(user),
        "requires_recovery": requires_recovery(user),
    }


def unlock_session(session: UserSession, approval: Approval) -> None:
    verify_approval(session, approval)
    mark_unlocked(session)
    db.session.commit()


def lock_session(session: UserSession) -> None:
    session.unlocked_until = None
    db.session.commit()


def sign_out(session: UserSession) -> None:
    if session.is_trusted:
        session.user.biometric_credential_digest = None
    revoke_session(session, RevocationReason.SIGNED_OUT)
    db.session.commit()
