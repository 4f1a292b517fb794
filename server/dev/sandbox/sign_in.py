"""Controls that reach the states of sign-in without waiting or guessing."""

from datetime import timedelta

from sqlalchemy import update

from dev.sandbox.accounts import get_user_by_phone
from dev.sandbox.controls import Phone, get_api_app, register_control
from zumrud.auth.models import SmsCode
from zumrud.crypto import calculate_digest
from zumrud.database import db


@register_control("Accounts")
def age_sms_codes(phone: Phone, seconds: int = 3600) -> None:
    """Age a number's SMS codes: 60 s allows a resend, 300 s expires, 3600 s lifts the limit."""
    with get_api_app().app_context():
        db.session.execute(
            update(SmsCode)
            .filter_by(phone_digest=calculate_digest(phone))
            .values(created_at=SmsCode.created_at - timedelta(seconds=seconds))
        )
        db.session.commit()


@register_control("Accounts")
def set_wrong_passcode_count(phone: Phone, count: int = 0) -> None:
    """End a user's lockout, and set their count of wrong passcodes."""
    with get_api_app().app_context():
        user = get_user_by_phone(phone)
        user.failed_passcode_count = count
        user.locked_until = None
        db.session.commit()
