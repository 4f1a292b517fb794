"""Each job queues one task per row, so a slow or failing row does not delay the others."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.debits.settlement import list_pollable_transactions
from zumrud.payees.models import Payee
from zumrud.payments.autopay import run_payee_autopay
from zumrud.payments.settlement import PAYMENT_TYPES, poll_payment

BATCH_SIZE = 500
# Each job's next run queues the row again, so a backlog of older messages can be dropped.
POLL_EXPIRY_SECONDS = 60
AUTOPAY_EXPIRY_SECONDS = 600


@shared_task
def poll_payments() -> None:
    for transaction in list_pollable_transactions(*PAYMENT_TYPES):
        poll_pending_payment.apply_async((str(transaction.id),), expires=POLL_EXPIRY_SECONDS)


@shared_task
def poll_pending_payment(payment_id: str) -> None:
    poll_payment(UUID(payment_id))


@shared_task
def run_autopay() -> None:
    query = select(Payee.id).where(Payee.autopay_next_run_at <= get_current_time())
    for payee_id in db.session.scalars(query.execution_options(yield_per=BATCH_SIZE)):
        pay_due_payee.apply_async((str(payee_id),), expires=AUTOPAY_EXPIRY_SECONDS)


@shared_task
def pay_due_payee(payee_id: str) -> None:
    run_payee_autopay(UUID(payee_id))
