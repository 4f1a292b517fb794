from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import CreationTime, Model, UuidPrimaryKey


class CardStatus(StrEnum):
    ACTIVE = "active"
    FROZEN = "frozen"
    CLOSED = "closed"


class Card(Model):
    """The status and the switches change only under the owner's account lock."""

    __tablename__ = "cards"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    masked_pan: Mapped[str]
    processor_token: Mapped[str] = mapped_column(unique=True)
    # MM/YY.
    expiry: Mapped[str]
    holder_name: Mapped[str]
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.ACTIVE)
    wallet_added: Mapped[bool] = mapped_column(default=False)
    online_enabled: Mapped[bool] = mapped_column(default=True)
    contactless_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    # Null while the processor has not confirmed the closure of a closed card.
    processor_closed_at: Mapped[datetime | None]
