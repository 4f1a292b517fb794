"""What blocks a closure and what it forfeits."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from zumrud.bonuses.models import BonusMonth, BonusMonthStatus
from zumrud.database import db
from zumrud.ledger.service import get_account
from zumrud.transactions.models import Transaction, TransactionStatus


class ClosureBlocker(StrEnum):
    POSITIVE_BALANCE = "positive_balance"
    NEGATIVE_BALANCE = "negative_balance"
    PENDING_TRANSACTIONS = "pending_transactions"


@dataclass(frozen=True)
class ClosurePreview:
    balance_minor: int
    pending_transaction_count: int
    forfeited_cashback_minor: int
    forfeited_gb_mb: int

    @property
    def blockers(self) -> list[ClosureBlocker]:
        conditions = {
            ClosureBlocker.POSITIVE_BALANCE: self.balance_minor > 0,
            ClosureBlocker.NEGATIVE_BALANCE: self.balance_minor < 0,
            ClosureBlocker.PENDING_TRANSACTIONS: self.pending_transaction_count > 0,
        }
        return [blocker for blocker, is_met in conditions.items() if is_met]


def build_closure_preview(user_id: UUID) -> ClosurePreview:
    pending_count_query = (
        select(func.count())
        .select_from(Transaction)
        .filter_by(user_id=user_id, status=TransactionStatus.PENDING)
    )
    accruing_months = db.session.scalars(
        select(BonusMonth).filter_by(user_id=user_id, status=BonusMonthStatus.ACCRUING)
    ).all()
    return ClosurePreview(
        balance_minor=get_account(user_id).balance_minor,
        pending_transaction_count=db.session.scalars(pending_count_query).one(),
        forfeited_cashback_minor=sum(month.cashback_minor for month in accruing_months),
        forfeited_gb_mb=sum(month.gb_mb for month in accruing_months),
    )
