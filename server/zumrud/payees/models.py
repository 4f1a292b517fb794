from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zumrud.billers.models import Biller
from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.transactions.models import Transaction, TransactionStatus


class AutopayStatus(StrEnum):
    PAID = "paid"
    PENDING = "pending"
    NOT_PAID = "not_paid"
    NOTHING_DUE = "nothing_due"


AUTOPAY_STATUS_BY_TRANSACTION_STATUS = {
    TransactionStatus.PENDING: AutopayStatus.PENDING,
    TransactionStatus.COMPLETED: AutopayStatus.PAID,
    TransactionStatus.FAILED: AutopayStatus.NOT_PAID,
    TransactionStatus.REVERSED: AutopayStatus.NOT_PAID,
}


class Payee(Model):
    """A saved bill or mobile number. Changes only under the owner's account lock."""

    __tablename__ = "payees"
    __table_args__ = (
        CheckConstraint("autopay_day BETWEEN 1 AND 28", name="autopay_day"),
        Index(None, "autopay_next_run_at", postgresql_where="autopay_next_run_at IS NOT NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    biller_id: Mapped[str] = mapped_column(ForeignKey("billers.id"))
    # E.164 for a mobile number, and null for a donation.
    subscriber_no: Mapped[str | None]
    nickname: Mapped[str]
    created_at: Mapped[CreationTime]

    autopay_day: Mapped[int | None]
    # The most that a bill's autopay pays, or the amount of a monthly mobile top-up.
    autopay_max_minor: Mapped[int | None]
    # Null while autopay is off or paused. A pause keeps the day and the amount.
    autopay_next_run_at: Mapped[datetime | None]

    biller: Mapped[Biller] = relationship(lazy="joined", innerjoin=True)

    @property
    def autopay(self) -> bool:
        return self.autopay_next_run_at is not None


class AutopayRun(Model):
    """The outcome of one month's autopay. The primary key allows one per payee and month."""

    __tablename__ = "autopay_runs"

    payee_id: Mapped[UUID] = mapped_column(
        ForeignKey("payees.id", ondelete="CASCADE"), primary_key=True
    )
    # YYYY-MM, of the scheduled time.
    month: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
    # Null when the biller gave no amount due.
    amount_minor: Mapped[int | None]
    # An error code, when the run was refused before any debit.
    refusal_code: Mapped[str | None]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))

    transaction: Mapped[Transaction | None] = relationship(lazy="joined")

    @property
    def status(self) -> AutopayStatus:
        if self.transaction:
            return AUTOPAY_STATUS_BY_TRANSACTION_STATUS[self.transaction.status]
        return AutopayStatus.NOT_PAID if self.refusal_code else AutopayStatus.NOTHING_DUE

    @property
    def reason(self) -> str | None:
        return self.transaction.failure_reason if self.transaction else self.refusal_code
