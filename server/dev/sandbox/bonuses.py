"""Controls that give a user past bonus months without waiting for the calendar."""

from datetime import timedelta

from pydantic import PositiveInt
from sqlalchemy import select

from dev.sandbox.accounts import get_user_by_phone
from dev.sandbox.controls import Phone, get_api_app, register_control
from zumrud.bonuses.models import BonusMonth
from zumrud.clock import get_current_time, get_month, get_month_bounds
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.transactions.models import Transaction

# Every month has this many days.
SHORTEST_MONTH = timedelta(days=28)


def subtract_months(month: str, month_count: int) -> str:
    year, month_index = divmod(int(month[:4]) * 12 + int(month[5:]) - 1 - month_count, 12)
    return f"{year}-{month_index + 1:02}"


@register_control("Bonuses")
def backdate_bonus_month(phone: Phone, months_ago: PositiveInt = 1) -> str:
    """Move this month's bonuses and their payments to a past month. Then run pay_bonuses."""
    current_month = get_month(get_current_time())
    past_month = subtract_months(current_month, months_ago)
    current_start, _ = get_month_bounds(current_month)
    past_start, _ = get_month_bounds(past_month)
    with get_api_app().app_context():
        user_id = lock_account(get_user_by_phone(phone).id).user_id
        bonus_month = db.session.get(BonusMonth, (user_id, current_month))
        if bonus_month is None:
            raise ValueError(f"{phone} has no bonuses in {current_month}")
        if db.session.get(BonusMonth, (user_id, past_month)):
            raise ValueError(f"{phone} already has bonuses in {past_month}")

        bonus_month.month = past_month
        query = select(Transaction).filter_by(user_id=user_id, bonus_month=current_month)
        for transaction in db.session.scalars(query):
            moved_at = past_start + (transaction.created_at - current_start) % SHORTEST_MONTH
            transaction.created_at = transaction.completed_at = moved_at
            transaction.bonus_month = past_month
        publish_change(user_id, Topic.ACCOUNT, Topic.BONUSES, Topic.TRANSACTIONS)
        db.session.commit()
    return past_month
