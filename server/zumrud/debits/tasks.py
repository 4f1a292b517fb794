from datetime import timedelta

from celery import shared_task
from sqlalchemy import update

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.settings import get_settings
from zumrud.staff_mail import queue_staff_mail
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

STALE_PAYMENT_AGE = timedelta(hours=1)


@shared_task
def report_stale_payments() -> None:
    """Mail staff once about each payment that a provider has left pending for too long."""
    now = get_current_time()
    statement = (
        update(Transaction)
        .where(
            Transaction.status == TransactionStatus.PENDING,
            # An authorization stays pending for days before it clears.
            Transaction.type != TransactionType.PURCHASE,
            Transaction.created_at <= now - STALE_PAYMENT_AGE,
            Transaction.staff_alerted_at.is_(None),
        )
        .values(staff_alerted_at=now)
        .returning(Transaction.type, Transaction.id)
    )
    if lines := [f"{row.type} {row.id}" for row in db.session.execute(statement)]:
        subject = "Payments pending for over an hour"
        queue_staff_mail(get_settings().operations_email, subject, "\n".join(lines))
    db.session.commit()
