from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zumrud.clock import get_current_time
from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.users.models import User

IDLE_TIMEOUT = timedelta(minutes=15)
SMS_VERIFICATION_LIFETIME = timedelta(minutes=30)


class SessionState(StrEnum):
    # The user has no passcode yet.
    ONBOARDING = "onboarding"
    LOCKED = "locked"
    UNLOCKED = "unlocked"


class RevocationReason(StrEnum):
    ACCOUNT_CLOSED = "account_closed"
    PASSCODE_RESET = "passcode_reset"
    PHONE_CHANGED = "phone_changed"
    SIGNED_IN_ELSEWHERE = "signed_in_elsewhere"
    SIGNED_OUT = "signed_out"
    TOO_MANY_ATTEMPTS = "too_many_attempts"


class UserSession(Model):
    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    # Whether the holder has ever proven more than an SMS code.
    is_trusted: Mapped[bool] = mapped_column(default=False)
    # Requests extend it by IDLE_TIMEOUT.
    unlocked_until: Mapped[datetime | None]
    sms_verified_at: Mapped[datetime | None]
    socket_id: Mapped[str | None]
    created_at: Mapped[CreationTime]
    revocation_reason: Mapped[RevocationReason | None]

    @property
    def state(self) -> SessionState:
        if not self.user.has_passcode:
            return SessionState.ONBOARDING
        if self.unlocked_until and self.unlocked_until > get_current_time():
            return SessionState.UNLOCKED
        return SessionState.LOCKED

    @property
    def has_recent_sms_verification(self) -> bool:
        if self.sms_verified_at is None:
            return False
        return get_current_time() - self.sms_verified_at < SMS_VERIFICATION_LIFETIME
