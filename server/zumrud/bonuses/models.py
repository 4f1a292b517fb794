from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.bonuses.rates import CASHBACK_CAP_MINOR, DATA_CAP_MB
from zumrud.database import Model


class BonusMonthStatus(StrEnum):
    ACCRUING = "accruing"
    PAID = "paid"


class DataDeliveryStatus(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class BonusMonth(Model):
    """Changes only under the owner's account lock."""

    __tablename__ = "bonus_months"
    __table_args__ = (
        CheckConstraint(f"cashback_minor BETWEEN 0 AND {CASHBACK_CAP_MINOR}", name="cashback_cap"),
        CheckConstraint(f"gb_mb BETWEEN 0 AND {DATA_CAP_MB}", name="data_cap"),
        Index(None, "month", "user_id", postgresql_where="status = 'accruing'"),
        Index(None, "data_attempted_at", postgresql_where="data_status = 'pending'"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # YYYY-MM.
    month: Mapped[str] = mapped_column(primary_key=True)
    eligible_spend_minor: Mapped[int]
    cashback_minor: Mapped[int]
    gb_mb: Mapped[int]
    status: Mapped[BonusMonthStatus]

    # The cashback transaction, once a month with cashback is paid.
    payout_transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    # Null until a month with bonus data is paid.
    data_status: Mapped[DataDeliveryStatus | None]
    data_attempted_at: Mapped[datetime | None]
