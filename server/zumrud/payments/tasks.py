from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from zumrud.batches import queue_per_row
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.debits.settlement import list_pollable_transactions
from zumrud.payees.models import Payee
from zumrud.payments.autopay import run_payee_autopay
from zumrud.payments.settlement import PAYMENT_TYPES, poll_payment

BATCH_SIZE = 500
AUTOPAY_EXPIRY_SECONDS = 600


@shared_task
def poll_payments() -> None:
    transactions = list_pollable_transactions(*PAYMENT_TYPES)
    queue_per_row(poll_pending_payment, (transaction.id for transaction in transactions))


@shared_task
def poll_pending_payment(payment_id: str) -> None:
    poll_payment(UUID(payment_id))


@shared_task
def run_autopay() -> None:
    query = select(Payee.id).where(Payee.autopay_next_run_at <= get_current_time())
    payee_ids = db.session.scalars(query.execution_options(yield_per=BATCH_SIZE))
    queue_per_row(pay_due_payee, payee_ids, AUTOPAY_EXPIRY_SECONDS)


@shared_task
def pay_due_payee(payee_id: str) -> None:
    run_payee_autopay(UUID(payee_id))
