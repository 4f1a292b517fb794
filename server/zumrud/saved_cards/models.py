from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import CreationTime, Model, UuidPrimaryKey


class CardPurpose(StrEnum):
    TOPUP = "topup"
    TRANSFER_DEST = "transfer_dest"


class SavedCard(Model):
    __tablename__ = "saved_cards"
    __table_args__ = (UniqueConstraint("user_id", "purpose", "fingerprint"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    purpose: Mapped[CardPurpose]
    masked_pan: Mapped[str]
    token: Mapped[str]
    fingerprint: Mapped[str]
    label: Mapped[str | None]
    created_at: Mapped[CreationTime]


class TransactionCard(Model):
    """The card of a top-up or a card transfer. It outlives the deletion of a saved card."""

    __tablename__ = "transaction_cards"

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    token: Mapped[str]
    fingerprint: Mapped[str]
    masked_pan: Mapped[str]
    # Cleared once the card is saved, so that a repeated webhook cannot restore a deleted card.
    is_save_requested: Mapped[bool]
    label: Mapped[str | None]
