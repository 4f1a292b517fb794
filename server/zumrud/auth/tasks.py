from celery import shared_task
from sqlalchemy import delete

from zumrud.auth.models import SmsCode
from zumrud.auth.sms_codes import SEND_LIMIT_WINDOW
from zumrud.clock import get_current_time
from zumrud.database import db


@shared_task
def delete_old_sms_codes() -> None:
    """Delete the codes that no longer count towards their number's hourly limit."""
    window_start = get_current_time() - SEND_LIMIT_WINDOW
    db.session.execute(delete(SmsCode).where(SmsCode.created_at <= window_start))
    db.session.commit()
