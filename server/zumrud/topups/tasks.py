from uuid import UUID

from celery import shared_task

from zumrud.database import db
from zumrud.debits.settlement import list_pollable_transactions
from zumrud.topups.settlement import poll_charge
from zumrud.transactions.models import Transaction, TransactionType


@shared_task
def poll_topups() -> None:
    for transaction in list_pollable_transactions(TransactionType.TOPUP_CARD):
        poll_topup.delay(str(transaction.id))


# A later run queues the top-up again, so polls do not accumulate during an outage.
@shared_task(expires=60)
def poll_topup(transaction_id: str) -> None:
    poll_charge(db.session.get_one(Transaction, UUID(transaction_id)))
