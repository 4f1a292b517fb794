"""Granting and taking back the bonuses of one payment."""

from dataclasses import dataclass
from uuid import UUID

from zumrud.bonuses.models import BonusMonth, BonusMonthStatus
from zumrud.bonuses.rates import CASHBACK_CAP_MINOR, calculate_cashback, calculate_data_mb
from zumrud.clock import get_current_time, get_month
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.transactions.models import CashbackReason, Transaction


@dataclass(frozen=True)
class Earning:
    cashback_minor: int
    gb_earned_mb: int
    is_cashback_capped: bool


def get_bonus_month(user_id: UUID, month: str) -> BonusMonth:
    """Return the stored month, or an unsaved one with zero totals."""
    return db.session.get(BonusMonth, (user_id, month), populate_existing=True) or BonusMonth(
        user_id=user_id,
        month=month,
        eligible_spend_minor=0,
        cashback_minor=0,
        gb_mb=0,
        status=BonusMonthStatus.ACCRUING,
    )


def get_current_bonus_month(user_id: UUID) -> BonusMonth:
    return get_bonus_month(user_id, get_month(get_current_time()))


def calculate_earning(bonus_month: BonusMonth, amount_minor: int, rate_bp: int) -> Earning:
    """Return what one more eligible payment earns in `bonus_month`, after both caps."""
    nominal_minor = calculate_cashback(amount_minor, rate_bp)
    cashback_minor = min(nominal_minor, CASHBACK_CAP_MINOR - bonus_month.cashback_minor)
    month_data_mb = calculate_data_mb(bonus_month.eligible_spend_minor + amount_minor)
    return Earning(
        cashback_minor=cashback_minor,
        gb_earned_mb=month_data_mb - bonus_month.gb_mb,
        is_cashback_capped=cashback_minor < nominal_minor,
    )


def grant_bonuses(transaction: Transaction) -> None:
    """Accrue a completed payment at its `cashback_rate_bp`. The account must be locked."""
    if not transaction.cashback_rate_bp:
        return
    bonus_month = get_current_bonus_month(transaction.user_id)
    add_payment(bonus_month, transaction)
    db.session.add(bonus_month)
    publish_change(transaction.user_id, Topic.BONUSES)


def revoke_bonuses(transaction: Transaction, returned_minor: int) -> int:
    """Take back the bonuses on `returned_minor` of a payment. The account must be locked.

    Return the cashback that was already paid out, which the caller must debit.
    """
    if transaction.bonus_month is None:
        return 0
    bonus_month = get_bonus_month(transaction.user_id, transaction.bonus_month)
    revoked_minor = remove_spend(bonus_month, transaction, returned_minor)
    publish_change(transaction.user_id, Topic.BONUSES)
    return revoked_minor if bonus_month.status == BonusMonthStatus.PAID else 0


def add_payment(bonus_month: BonusMonth, transaction: Transaction) -> None:
    earning = calculate_earning(bonus_month, transaction.amount_minor, transaction.cashback_rate_bp)

    transaction.bonus_month = bonus_month.month
    transaction.eligible_spend_minor = transaction.amount_minor
    transaction.cashback_minor = earning.cashback_minor
    transaction.gb_earned_mb = earning.gb_earned_mb
    if earning.is_cashback_capped:
        transaction.cashback_reason = CashbackReason.CAP_REACHED

    bonus_month.eligible_spend_minor += transaction.amount_minor
    bonus_month.cashback_minor += earning.cashback_minor
    bonus_month.gb_mb += earning.gb_earned_mb


def remove_spend(bonus_month: BonusMonth, transaction: Transaction, returned_minor: int) -> int:
    """Lower the payment's and the month's totals, and return the cashback taken back."""
    returned_spend_minor = min(returned_minor, transaction.eligible_spend_minor)
    transaction.eligible_spend_minor -= returned_spend_minor
    bonus_month.eligible_spend_minor -= returned_spend_minor

    remainder_cashback_minor = calculate_cashback(
        transaction.eligible_spend_minor, transaction.cashback_rate_bp
    )
    revoked_minor = max(0, transaction.cashback_minor - remainder_cashback_minor)
    transaction.cashback_minor -= revoked_minor
    bonus_month.cashback_minor -= revoked_minor
    if revoked_minor:
        transaction.cashback_reason = CashbackReason.REFUNDED

    # An operator cannot take delivered data back.
    if bonus_month.status != BonusMonthStatus.PAID:
        revoked_mb = bonus_month.gb_mb - calculate_data_mb(bonus_month.eligible_spend_minor)
        bonus_month.gb_mb -= revoked_mb
        kept_mb = max(0, transaction.gb_earned_mb - revoked_mb)
        transaction.gb_earned_mb = kept_mb if transaction.eligible_spend_minor else 0
    return revoked_minor
