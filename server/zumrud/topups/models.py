from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import Model


class TopupChallenge(Model):
    """The 3-D Secure page of a pending top-up, kept so that the user can return to it."""

    __tablename__ = "topup_challenges"

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    url: Mapped[str]
