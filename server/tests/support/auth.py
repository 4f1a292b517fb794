"""Steps of SMS sign-in."""

from flask import current_app

from dev.sandbox.sms import sms_messages
from tests.support.builders import WRONG_PASSCODE_APPROVAL
from tests.support.clients import ApiClient


def create_client(token=None):
    return ApiClient(current_app._get_current_object(), token)


def send_code(phone, **fields):
    return create_client().post("/auth/code", {"phone": phone} | fields)


def get_newest_code(phone):
    return sms_messages.find(phone=phone)[0]["code"]


def get_wrong_code(phone):
    return f"{(int(get_newest_code(phone)) + 1) % 1_000_000:06}"


def build_sign_in_body(phone, code, **fields):
    return {"phone": phone, "code": code} | fields


def verify_code(phone, code, **fields):
    return create_client().post("/auth/verify", build_sign_in_body(phone, code, **fields))


def sign_in_by_sms(phone, **fields):
    """Return the client of a new session that has passed only the SMS code."""
    send_code(phone)
    return create_client(verify_code(phone, get_newest_code(phone), **fields).json["token"])


def send_wrong_passcodes(client, count):
    """Return the last response."""
    body = {"approval": WRONG_PASSCODE_APPROVAL}
    return [client.post("/auth/unlock", body) for _ in range(count)][-1]
