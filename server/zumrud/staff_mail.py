"""Plain-text mail to staff. It is sent from a task because Flask-Mail has no timeout."""

from celery import shared_task
from flask_mail import Message

from zumrud.database import run_after_commit
from zumrud.extensions import mail


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=6, time_limit=60)
def send_staff_mail(recipient: str, subject: str, body: str) -> None:
    mail.send(Message(subject=subject, recipients=[recipient], body=body))


def queue_staff_mail(recipient: str, subject: str, body: str) -> None:
    """Queue the mail after the commit. `subject` and `body` hold ids, not personal data."""
    run_after_commit(send_staff_mail.delay, recipient, subject, body)
