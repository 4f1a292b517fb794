"""Sends a paid month's bonus data to the user's own mobile line."""

from collections.abc import Iterator
from uuid import uuid5

from sqlalchemy import or_, select

from zumrud.bonuses import messages
from zumrud.bonuses.accrual import get_bonus_month
from zumrud.bonuses.models import BonusMonth, DataDeliveryStatus
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.notifications.service import notify_user
from zumrud.providers.billers import BillersClient
from zumrud.providers.client import ProviderRefusedError
from zumrud.settings import get_settings
from zumrud.staff_mail import queue_staff_mail
from zumrud.users.models import User


def claim_pending_deliveries() -> Iterator[BonusMonth]:
    """Yield each pending month once, the longest waiting first, after committing its attempt."""
    attempted_at = BonusMonth.data_attempted_at
    query = (
        select(BonusMonth)
        .where(
            BonusMonth.data_status == DataDeliveryStatus.PENDING,
            or_(attempted_at.is_(None), attempted_at < get_current_time()),
        )
        .order_by(attempted_at.nulls_first())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while bonus_month := db.session.scalar(query):
        bonus_month.data_attempted_at = get_current_time()
        db.session.commit()
        yield bonus_month


def deliver_month_data(bonus_month: BonusMonth) -> None:
    """Raise `ProviderUnavailableError`, and leave the month pending, if the outcome is unknown."""
    phone = db.session.get_one(User, bonus_month.user_id).phone
    if phone is None:
        settle_delivery(bonus_month, refusal_reason="account_closed")
        return
    # The provider deduplicates by this id, so a retry after a timeout credits once.
    credit_id = uuid5(bonus_month.user_id, bonus_month.month)
    try:
        BillersClient().credit_data(credit_id, phone, bonus_month.gb_mb)
    except ProviderRefusedError as error:
        settle_delivery(bonus_month, refusal_reason=error.reason)
    else:
        settle_delivery(bonus_month, refusal_reason=None)


def settle_delivery(claimed_month: BonusMonth, refusal_reason: str | None) -> None:
    user_id = lock_account(claimed_month.user_id).user_id
    bonus_month = get_bonus_month(user_id, claimed_month.month)
    if bonus_month.data_status == DataDeliveryStatus.PENDING:
        if refusal_reason:
            fail_delivery(bonus_month, refusal_reason)
        else:
            bonus_month.data_status = DataDeliveryStatus.DELIVERED
            notify_user(user_id, messages.DATA_DELIVERED, data_mb=bonus_month.gb_mb)
        publish_change(user_id, Topic.BONUSES)
    db.session.commit()


def fail_delivery(bonus_month: BonusMonth, reason: str) -> None:
    bonus_month.data_status = DataDeliveryStatus.FAILED
    notify_user(bonus_month.user_id, messages.DATA_FAILED, data_mb=bonus_month.gb_mb)
    queue_staff_mail(
        get_settings().operations_email,
        "Bonus data was not delivered",
        f"{bonus_month.gb_mb} MB of {bonus_month.month} for user {bonus_month.user_id}: {reason}.",
    )
