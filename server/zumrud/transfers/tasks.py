from uuid import UUID

from celery import shared_task

from zumrud.database import db
from zumrud.debits.settlement import list_pollable_transactions
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transfers.payouts import poll_payout


@shared_task
def poll_card_transfers() -> None:
    for transaction in list_pollable_transactions(TransactionType.CARD_TRANSFER):
        poll_card_transfer.delay(str(transaction.id))


# A later run queues the transfer again, so polls do not accumulate during an outage.
@shared_task(expires=60)
def poll_card_transfer(transaction_id: str) -> None:
    transaction = db.session.get_one(Transaction, UUID(transaction_id))
    # A transfer that failed while this task was queued is refunded, and must not be sent again.
    if transaction.status == TransactionStatus.PENDING:
        poll_payout(transaction)
