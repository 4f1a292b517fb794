"""Moving an account to a new number, which staff do for a user who has lost the old one."""

from zumrud.auth.errors import PhoneInUseError
from zumrud.auth.messages import PHONE_CHANGED
from zumrud.auth.service import lock_user_by_phone
from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.notifications.service import notify_user
from zumrud.sessions.models import RevocationReason
from zumrud.sessions.service import revoke_user_sessions
from zumrud.users.models import KycStatus, User


def change_phone(old_phone: str, new_phone: str) -> None:
    user = lock_user_by_phone(old_phone)
    if user is None:
        raise NotFoundError
    if current_owner := lock_user_by_phone(new_phone):
        release_phone(current_owner)

    user.phone = new_phone
    user.biometric_credential_digest = None
    notify_user(user.id, PHONE_CHANGED)
    revoke_user_sessions(user.id, RevocationReason.PHONE_CHANGED)
    db.session.commit()


def release_phone(user: User) -> None:
    """Free the number of an unfinished sign-up: the user starts one to reach support."""
    if user.has_passcode or user.kyc_status == KycStatus.APPROVED:
        raise PhoneInUseError
    user.phone = None
    revoke_user_sessions(user.id, RevocationReason.PHONE_CHANGED)
    db.session.flush()
