from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.localization import Language


class Target(StrEnum):
    """What the app opens. `target_id` identifies a transaction, a payee or a ticket."""

    BONUSES = "bonuses"
    PAYEE = "payee"
    PROFILE = "profile"
    TICKET = "ticket"
    TRANSACTION = "transaction"
    VERIFICATION = "verification"


class Tone(StrEnum):
    INFO = "info"
    SUCCESS = "success"
    WARNING = "warning"


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where="read_at IS NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    tone: Mapped[Tone]
    # {language: {"title", "body"}}, so that the inbox follows a change of language.
    texts: Mapped[dict[str, Any]]
    target: Mapped[Target]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]

    def to_message(self, language: Language) -> dict[str, Any]:
        return {
            "id": str(self.id),
            "kind": self.kind,
            "tone": self.tone,
            "target": self.target,
            "target_id": str(self.target_id) if self.target_id else None,
            **self.texts[language],
        }
