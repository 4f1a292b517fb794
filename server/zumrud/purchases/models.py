from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import Model


class UnmatchedRefund(Model):
    """A credited refund whose purchase has not cleared. The clearing matches and deletes it."""

    __tablename__ = "unmatched_refunds"

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    # The processor's id of the purchase.
    purchase_id: Mapped[str] = mapped_column(index=True)
