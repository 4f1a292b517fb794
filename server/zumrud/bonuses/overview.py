"""Everything that the Bonuses tab shows: the months, their breakdowns and the rules."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from zumrud.bonuses import rates
from zumrud.bonuses.accrual import get_current_bonus_month
from zumrud.bonuses.models import BonusMonth
from zumrud.clock import get_month_bounds
from zumrud.database import db
from zumrud.transactions.models import Transaction

MAX_PAST_MONTH_COUNT = 24


def build_bonus_overview(user_id: UUID) -> dict[str, Any]:
    current_month = get_current_bonus_month(user_id)
    past_months = db.session.execute(
        select(BonusMonth, Transaction.amount_minor)
        .outerjoin(Transaction, Transaction.id == BonusMonth.payout_transaction_id)
        .where(BonusMonth.user_id == user_id, BonusMonth.month < current_month.month)
        .order_by(BonusMonth.month.desc())
        .limit(MAX_PAST_MONTH_COUNT)
    )
    months = [(current_month, None), *past_months]
    categories_by_month = sum_by_category(user_id, first_month=months[-1][0].month)
    return {
        "months": [
            describe_month(bonus_month, paid_minor or 0, categories_by_month[bonus_month.month])
            for bonus_month, paid_minor in months
        ],
        "rules": describe_rules(),
    }


def sum_by_category(user_id: UUID, first_month: str) -> dict[str, list[dict[str, Any]]]:
    """Return each month's categories, with the most cashback first."""
    cashback_minor = func.sum(Transaction.cashback_minor).label("cashback_minor")
    query = (
        select(
            Transaction.bonus_month,
            Transaction.merchant_category.label("category"),
            cashback_minor,
            func.sum(Transaction.eligible_spend_minor).label("spend_minor"),
        )
        .where(
            Transaction.user_id == user_id,
            Transaction.bonus_month >= first_month,
            Transaction.eligible_spend_minor > 0,
        )
        .group_by(Transaction.bonus_month, Transaction.merchant_category)
        .order_by(cashback_minor.desc(), Transaction.merchant_category)
    )
    categories_by_month = defaultdict(list)
    for row in db.session.execute(query).mappings():
        categories_by_month[row["bonus_month"]].append(dict(row))
    return categories_by_month


def describe_month(
    bonus_month: BonusMonth, paid_minor: int, categories: list[dict[str, Any]]
) -> dict[str, Any]:
    _, next_month_start = get_month_bounds(bonus_month.month)
    return {
        "month": bonus_month.month,
        "status": bonus_month.status,
        "payout_date": next_month_start.date(),
        "eligible_spend_minor": bonus_month.eligible_spend_minor,
        "cashback_minor": bonus_month.cashback_minor,
        "paid_minor": paid_minor,
        "payout_transaction_id": bonus_month.payout_transaction_id,
        "gb_mb": bonus_month.gb_mb,
        "data_status": bonus_month.data_status,
        "categories": categories,
    }


def describe_rules() -> dict[str, Any]:
    return {
        "cashback_cap_minor": rates.CASHBACK_CAP_MINOR,
        "gb_cap_mb": rates.DATA_CAP_MB,
        "data_step_minor": rates.DATA_STEP_MINOR,
        "data_step_mb": rates.DATA_STEP_MB,
        "online_rate_bp": rates.STANDARD_RATE_BP,
        "rates": [
            {"category": category, "rate_bp": rate_bp}
            for category, rate_bp in rates.CATEGORY_RATES_BP.items()
        ],
    }
