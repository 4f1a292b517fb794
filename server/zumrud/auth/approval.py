"""Checks the passcode or biometric credential that a request carries."""

import hmac
from dataclasses import dataclass, field
from datetime import timedelta
from typing import NoReturn

from zumrud.auth.errors import (
    InvalidBiometricCredentialError,
    PasscodeLockedError,
    RecoveryRequiredError,
    WrongPasscodeError,
)
from zumrud.auth.passcodes import matches_passcode_hash
from zumrud.clock import count_seconds_until, get_current_time
from zumrud.crypto import calculate_digest
from zumrud.database import db
from zumrud.sessions.errors import UnauthenticatedError
from zumrud.sessions.models import RevocationReason, UserSession
from zumrud.sessions.service import lock_session_user, revoke_session
from zumrud.users.models import User

LOCKOUT_ATTEMPT_COUNT = 5
SIGN_OUT_ATTEMPT_COUNT = 10
RECOVERY_ATTEMPT_COUNT = 15
PENALTY_BY_LIMIT = {
    LOCKOUT_ATTEMPT_COUNT: "lockout",
    SIGN_OUT_ATTEMPT_COUNT: "sign_out",
    RECOVERY_ATTEMPT_COUNT: "recovery",
}
LOCKOUT_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class Approval:
    """Exactly one of the two is set."""

    passcode: str | None = field(default=None, repr=False)
    biometric_credential: str | None = field(default=None, repr=False)


def verify_approval(session: UserSession, approval: Approval) -> None:
    """Raise unless `approval` is right. A passcode check commits, so call this first."""
    if approval.passcode is not None:
        verify_passcode(session, approval.passcode)
    else:
        verify_biometric_credential(session, approval.biometric_credential or "")


def verify_biometric_credential(session: UserSession, credential: str) -> None:
    check_attempt_allowed(session.user)
    expected_digest = session.user.biometric_credential_digest or ""
    is_match = hmac.compare_digest(calculate_digest(credential), expected_digest)
    if not (session.is_trusted and is_match):
        raise InvalidBiometricCredentialError


def verify_passcode(session: UserSession, passcode: str) -> None:
    # The user's lock serializes parallel guesses. The account is not locked during the hash.
    user = lock_session_user(session)
    check_attempt_allowed(user)
    if user.passcode_hash is None or not matches_passcode_hash(passcode, user.passcode_hash):
        reject_wrong_passcode(session)
    user.failed_passcode_count = 0
    db.session.commit()


def get_lockout_seconds(user: User) -> int:
    return count_seconds_until(user.locked_until) if user.locked_until else 0


def requires_recovery(user: User) -> bool:
    return user.failed_passcode_count >= RECOVERY_ATTEMPT_COUNT


def check_attempt_allowed(user: User) -> None:
    if requires_recovery(user):
        raise RecoveryRequiredError
    if lockout_seconds := get_lockout_seconds(user):
        raise PasscodeLockedError(retry_after_seconds=lockout_seconds)


def reject_wrong_passcode(session: UserSession) -> NoReturn:
    """Count the attempt, apply its penalty and commit, then raise."""
    user = session.user
    user.failed_passcode_count += 1
    if user.failed_passcode_count in PENALTY_BY_LIMIT:
        session.unlocked_until = None
    if user.failed_passcode_count == LOCKOUT_ATTEMPT_COUNT:
        user.locked_until = get_current_time() + LOCKOUT_DURATION
    if user.failed_passcode_count == SIGN_OUT_ATTEMPT_COUNT:
        user.biometric_credential_digest = None
        revoke_session(session, RevocationReason.TOO_MANY_ATTEMPTS)
    db.session.commit()

    if session.revocation_reason:
        raise UnauthenticatedError(reason=session.revocation_reason)
    check_attempt_allowed(user)
    next_limit = min(limit for limit in PENALTY_BY_LIMIT if limit > user.failed_passcode_count)
    raise WrongPasscodeError(
        attempts_left=next_limit - user.failed_passcode_count, penalty=PENALTY_BY_LIMIT[next_limit]
    )
