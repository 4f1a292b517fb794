from celery import shared_task

from zumrud.kyc.checks import poll_pending_checks
from zumrud.recovery.matches import FACE_MATCH_HANDLER


@shared_task
def poll_recoveries() -> None:
    poll_pending_checks(FACE_MATCH_HANDLER)
