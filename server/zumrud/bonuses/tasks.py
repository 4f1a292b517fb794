from celery import shared_task

from zumrud.batches import isolate_failure
from zumrud.bonuses.delivery import claim_pending_deliveries, deliver_month_data
from zumrud.bonuses.payout import iterate_due_months, pay_bonus_month

# During an outage every call waits for its timeout, which would hold a worker for hours.
MAX_CONSECUTIVE_FAILURE_COUNT = 10


@shared_task
def pay_bonuses() -> None:
    for user_id, month in iterate_due_months():
        with isolate_failure(f"Payout of {month} to user {user_id}"):
            pay_bonus_month(user_id, month)


@shared_task
def deliver_bonus_data() -> None:
    failure_count = 0
    for bonus_month in claim_pending_deliveries():
        failure_count += 1
        with isolate_failure(f"Data delivery to user {bonus_month.user_id}"):
            deliver_month_data(bonus_month)
            failure_count = 0
        if failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
            return
