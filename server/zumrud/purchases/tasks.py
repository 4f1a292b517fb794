from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from zumrud.batches import isolate_failure
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.purchases.authorizations import expire_authorization
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

AUTHORIZATION_LIFETIME = timedelta(days=7)


@shared_task
def release_authorizations() -> None:
    """Return the money of each authorization that has not cleared in time."""
    query = select(Transaction.id).where(
        Transaction.type == TransactionType.PURCHASE,
        Transaction.status == TransactionStatus.PENDING,
        Transaction.created_at <= get_current_time() - AUTHORIZATION_LIFETIME,
    )
    for transaction_id in db.session.scalars(query).all():
        with isolate_failure(f"Release of authorization {transaction_id}"):
            expire_authorization(db.session.get_one(Transaction, transaction_id))
