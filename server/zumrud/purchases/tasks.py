import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.purchases.authorizations import expire_authorization
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

AUTHORIZATION_LIFETIME = timedelta(days=7)

logger = logging.getLogger(__name__)


@shared_task
def release_authorizations() -> None:
    """Return the money of each authorization that has not cleared in time."""
    query = select(Transaction.id).where(
        Transaction.type == TransactionType.PURCHASE,
        Transaction.status == TransactionStatus.PENDING,
        Transaction.created_at <= get_current_time() - AUTHORIZATION_LIFETIME,
    )
    for transaction_id in db.session.scalars(query).all():
        try:
            expire_authorization(db.session.get_one(Transaction, transaction_id))
        except Exception:
            db.session.rollback()
            logger.exception("Releasing authorization %s failed", transaction_id)
