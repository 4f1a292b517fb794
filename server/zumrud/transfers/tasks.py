from uuid import UUID

from celery import shared_task

from zumrud.batches import queue_per_row
from zumrud.database import db
from zumrud.debits.settlement import list_pollable_transactions
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transfers.payouts import poll_payout


@shared_task
def poll_card_transfers() -> None:
    transactions = list_pollable_transactions(TransactionType.CARD_TRANSFER)
    queue_per_row(poll_card_transfer, (transaction.id for transaction in transactions))


@shared_task
def poll_card_transfer(transaction_id: str) -> None:
    transaction = db.session.get_one(Transaction, UUID(transaction_id))
    # A transfer that failed while this task was queued is refunded, and must not be sent again.
    if transaction.status == TransactionStatus.PENDING:
        poll_payout(transaction)
