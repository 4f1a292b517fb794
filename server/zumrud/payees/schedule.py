"""Setting, pausing and removing a payee's monthly payment. `payments.autopay` runs it."""

from datetime import datetime, time
from uuid import UUID

from sqlalchemy import func, select

from zumrud.auth.approval import Approval, verify_approval
from zumrud.billers.limits import check_mobile_amount
from zumrud.billers.service import check_biller_active
from zumrud.cards.errors import KycNotApprovedError
from zumrud.clock import (
    BAKU_TIMEZONE,
    get_current_time,
    get_local_date,
    get_month,
    get_month_bounds,
)
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.payees.errors import AutopayUnsupportedError
from zumrud.payees.models import AutopayRun, Payee
from zumrud.payees.service import lock_payee
from zumrud.sessions.models import UserSession
from zumrud.users.models import KycStatus

RUN_TIME = time(9)
MAX_AUTOPAY_DAY = 28


def calculate_next_run_time(day: int, now: datetime, last_run_month: str | None) -> datetime:
    """Return the first 09:00 on `day` that is after `now` and not in `last_run_month`."""
    run_time = datetime.combine(get_local_date(now).replace(day=day), RUN_TIME, BAKU_TIMEZONE)
    if run_time > now and get_month(now) != last_run_month:
        return run_time
    _, next_month_start = get_month_bounds(get_month(now))
    return datetime.combine(next_month_start.replace(day=day), RUN_TIME, BAKU_TIMEZONE)


def schedule_next_run(payee: Payee, day: int) -> None:
    query = select(func.max(AutopayRun.month)).where(AutopayRun.payee_id == payee.id)
    last_run_month = db.session.scalar(query)
    payee.autopay_day = day
    payee.autopay_next_run_at = calculate_next_run_time(day, get_current_time(), last_run_month)
    publish_change(payee.user_id, Topic.PAYEES)


def set_autopay(
    session: UserSession, payee_id: UUID, approval: Approval, day: int, max_minor: int
) -> Payee:
    """Start, edit or resume autopay."""
    verify_approval(session, approval)
    if session.user.kyc_status != KycStatus.APPROVED:
        raise KycNotApprovedError

    payee = lock_payee(session.user_id, payee_id)
    check_biller_active(payee.biller)
    if not payee.biller.supports_autopay:
        raise AutopayUnsupportedError
    if payee.biller.is_operator:
        check_mobile_amount(max_minor)
    payee.autopay_max_minor = max_minor
    schedule_next_run(payee, day)
    db.session.commit()
    return payee


def pause_autopay(user_id: UUID, payee_id: UUID) -> Payee:
    payee = lock_payee(user_id, payee_id)
    payee.autopay_next_run_at = None
    publish_change(user_id, Topic.PAYEES)
    db.session.commit()
    return payee


def remove_autopay(user_id: UUID, payee_id: UUID) -> Payee:
    payee = lock_payee(user_id, payee_id)
    payee.autopay_day = None
    payee.autopay_max_minor = None
    payee.autopay_next_run_at = None
    publish_change(user_id, Topic.PAYEES)
    db.session.commit()
    return payee
