"""Controls that prepare and inspect the API's own data."""

from contextlib import nullcontext
from enum import StrEnum

import time_machine
from pydantic import AwareDatetime
from sqlalchemy import select

from dev import cardholders
from dev.sandbox.controls import Phone, get_api_app, register_control
from dev.sandbox.store import Record
from zumrud.database import db
from zumrud.extensions import limiter
from zumrud.jobs import SCHEDULES
from zumrud.ledger.service import get_account
from zumrud.localization import Language
from zumrud.reconciliation.service import find_violations
from zumrud.users.models import User

TASK_NAME_BY_JOB = {name.rpartition(".")[2]: name for name in SCHEDULES}
Job = StrEnum("Job", list(TASK_NAME_BY_JOB))  # type: ignore[misc]


def get_user_by_phone(phone: str) -> User:
    """Return the API's user. Call it under the API's `app_context()`."""
    if user := db.session.scalar(select(User).filter_by(phone=phone)):
        return user
    raise ValueError(f"no user has phone {phone}")


@register_control("Accounts")
def create_cardholder(
    phone: Phone,
    first_name: str = "Aysel",
    last_name: str = "Məmmədova",
    balance_minor: int = 0,
    language: Language = Language.EN,
    findable: bool = False,
    has_biometrics: bool = False,
) -> Record:
    """Create a verified user with a card and the passcode 482915."""
    with get_api_app().app_context():
        if db.session.scalar(select(User).filter_by(phone=phone)):
            raise ValueError(f"a user already has phone {phone}")
        user = cardholders.create_cardholder(
            phone, first_name, last_name, balance_minor, language, findable
        )
        return {
            "user_id": user.id,
            "phone": phone,
            "token": cardholders.create_unlocked_token(user),
            "biometric_credential": cardholders.enable_biometrics(user) if has_biometrics else None,
        }


@register_control("Accounts")
def get_balance(phone: Phone) -> int:
    """Read a user's balance in qəpik."""
    with get_api_app().app_context():
        return get_account(get_user_by_phone(phone).id).balance_minor


@register_control("Accounts")
def reset_rate_limits() -> None:
    """Clear every rate limit counter in Redis."""
    limiter.reset()


@register_control("Jobs")
def run_job(job: Job, at: AwareDatetime | None = None) -> None:
    """Run a scheduled job and its subtasks now, or as if it were `at` (2027-02-01T09:00+04:00)."""
    celery = get_api_app().extensions["celery"]
    was_eager = celery.conf.task_always_eager
    celery.conf.task_always_eager = True
    try:
        with time_machine.travel(at.timestamp()) if at else nullcontext():
            celery.tasks[TASK_NAME_BY_JOB[job]]()
    finally:
        celery.conf.task_always_eager = was_eager


@register_control("Jobs")
def reconcile_ledger() -> list[str]:
    """List violated ledger invariants. An empty list means that the ledger is consistent."""
    with get_api_app().app_context():
        return find_violations()
