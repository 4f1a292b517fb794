from uuid import UUID

from celery import shared_task

from zumrud.batches import queue_per_row
from zumrud.database import db
from zumrud.debits.settlement import list_pollable_transactions
from zumrud.topups.settlement import poll_charge
from zumrud.transactions.models import Transaction, TransactionType


@shared_task
def poll_topups() -> None:
    transactions = list_pollable_transactions(TransactionType.TOPUP_CARD)
    queue_per_row(poll_topup, (transaction.id for transaction in transactions))


@shared_task
def poll_topup(transaction_id: str) -> None:
    poll_charge(db.session.get_one(Transaction, UUID(transaction_id)))
