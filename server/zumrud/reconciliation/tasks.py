from celery import shared_task

from zumrud.reconciliation.service import find_violations
from zumrud.settings import get_settings
from zumrud.staff_mail import send_staff_mail


@shared_task
def reconcile_ledger() -> None:
    if violations := find_violations():
        subject = "Ledger reconciliation failed"
        send_staff_mail.delay(get_settings().operations_email, subject, "\n".join(violations))
