"""Sending and checking SMS codes. Nothing here depends on whether the number has an account."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select

from zumrud.auth.errors import (
    SmsCodeAttemptsExhaustedError,
    SmsCodeCooldownError,
    SmsCodeExpiredError,
    SmsCodeLimitError,
    WrongSmsCodeError,
)
from zumrud.auth.messages import SMS_CODE_TEXT
from zumrud.auth.models import SmsCode
from zumrud.clock import count_seconds_until, get_current_time
from zumrud.crypto import calculate_digest
from zumrud.database import db
from zumrud.localization import Language
from zumrud.providers.client import ProviderRefusedError, ProviderUnavailableError
from zumrud.providers.sms import SmsClient

CODE_LIFETIME = timedelta(minutes=5)
RESEND_COOLDOWN = timedelta(seconds=60)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_SEND_COUNT = 5
MAX_ATTEMPT_COUNT = 5


def send_sms_code(phone: str, language: Language) -> None:
    check_send_allowed(lock_recent_codes(phone))
    code = generate_code()
    sms_code = SmsCode(
        phone_digest=calculate_digest(phone), code_digest=calculate_digest(phone + code)
    )
    db.session.add(sms_code)
    db.session.commit()

    try:
        SmsClient().send_message(phone, SMS_CODE_TEXT.render(language, code=code))
    except (ProviderRefusedError, ProviderUnavailableError):
        # An outage must not use up the number's sends. A code that was guessed at still counts.
        db.session.execute(delete(SmsCode).filter_by(id=sms_code.id, failed_attempt_count=0))
        db.session.commit()
        raise


def consume_sms_code(phone: str, code: str) -> None:
    """Mark the newest code of `phone` as used, or commit the failed attempt and raise."""
    sms_code = next(iter(lock_recent_codes(phone)), None)
    if (
        not sms_code
        or sms_code.is_used
        or get_current_time() - sms_code.created_at >= CODE_LIFETIME
    ):
        raise SmsCodeExpiredError
    if sms_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        raise SmsCodeAttemptsExhaustedError
    if hmac.compare_digest(sms_code.code_digest, calculate_digest(phone + code)):
        sms_code.is_used = True
        return

    sms_code.failed_attempt_count += 1
    db.session.commit()
    if attempts_left := MAX_ATTEMPT_COUNT - sms_code.failed_attempt_count:
        raise WrongSmsCodeError(attempts_left=attempts_left)
    raise SmsCodeAttemptsExhaustedError


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def lock_recent_codes(phone: str) -> list[SmsCode]:
    """Lock `phone` until the commit, and return its codes of the last hour, newest first."""
    phone_digest = calculate_digest(phone)
    # An advisory lock, because a number's first code has no row to lock.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(phone_digest, 0))))
    query = (
        select(SmsCode)
        .filter_by(phone_digest=phone_digest)
        .where(SmsCode.created_at > get_current_time() - SEND_LIMIT_WINDOW)
        .order_by(SmsCode.id.desc())
    )
    return list(db.session.scalars(query))


def check_send_allowed(recent_codes: list[SmsCode]) -> None:
    if recent_codes and not recent_codes[0].is_used:
        cooldown_seconds = count_seconds_until(recent_codes[0].created_at + RESEND_COOLDOWN)
        if cooldown_seconds > 0:
            raise SmsCodeCooldownError(retry_after_seconds=cooldown_seconds)
    if len(recent_codes) >= MAX_SEND_COUNT:
        window_end = recent_codes[-1].created_at + SEND_LIMIT_WINDOW
        raise SmsCodeLimitError(retry_after_seconds=count_seconds_until(window_end))
