import logging

from celery import shared_task

from zumrud.bonuses.delivery import claim_pending_deliveries, deliver_month_data
from zumrud.bonuses.payout import iterate_due_months, pay_bonus_month
from zumrud.database import db

logger = logging.getLogger(__name__)

# During an outage every call waits for its timeout, which would hold a worker for hours.
MAX_CONSECUTIVE_FAILURE_COUNT = 10


@shared_task
def pay_bonuses() -> None:
    for user_id, month in iterate_due_months():
        try:
            pay_bonus_month(user_id, month)
        except Exception:
            db.session.rollback()
            logger.exception("Payout of %s failed for user %s", month, user_id)


@shared_task
def deliver_bonus_data() -> None:
    failure_count = 0
    for bonus_month in claim_pending_deliveries():
        try:
            deliver_month_data(bonus_month)
            failure_count = 0
        except Exception:
            db.session.rollback()
            logger.exception("Data delivery failed for user %s", bonus_month.user_id)
            failure_count += 1
        if failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
            return
