from datetime import timedelta

import pytest

from dev.sandbox.accounts import get_user_by_phone
from tests.support.auth import (
    get_newest_code,
    get_wrong_code,
    send_code,
    sign_in_by_sms,
)
from tests.support.builders import PASSCODE_APPROVAL, build_cardholder
from tests.support.clients import run_in_parallel
from zumrud.auth.service import TERMS_VERSION
from zumrud.clock import get_current_time
from zumrud.ledger.service import get_account

PHONE = "+994501234567"
UNLOCK_BODY = {"approval": PASSCODE_APPROVAL}


@pytest.fixture
def cardholder():
    return build_cardholder(PHONE)


def test_new_user_has_the_terms_version_and_language():
    sign_in_by_sms(PHONE, language="ru")

    user = get_user_by_phone(PHONE)

    assert (user.terms_version, user.language) == (TERMS_VERSION, "ru")


def test_new_user_has_an_empty_account():
    sign_in_by_sms(PHONE)

    assert get_account(get_user_by_phone(PHONE).id).balance_minor == 0


def test_new_user_cannot_reach_the_account():
    assert sign_in_by_sms(PHONE).get("/account").json["code"] == "onboarding_incomplete"


def test_session_without_a_passcode_never_locks(time_machine):
    client = sign_in_by_sms(PHONE)
    client.post("/auth/lock")
    time_machine.move_to(get_current_time() + timedelta(days=30))

    assert client.get("/auth/session").json["state"] == "onboarding"


def test_sms_code_alone_cannot_read_the_account(cardholder):
    assert sign_in_by_sms(PHONE).get("/account").json["code"] == "session_locked"


def test_sms_code_alone_does_not_reveal_the_name(cardholder):
    assert sign_in_by_sms(PHONE).get("/auth/session").json["first_name"] is None


def test_sms_code_alone_does_not_change_the_language(cardholder):
    sign_in_by_sms(PHONE, language="ru")

    assert cardholder.user.language == "en"


def test_sms_code_alone_leaves_the_old_phone_signed_in(cardholder):
    sign_in_by_sms(PHONE)

    assert cardholder.client.get("/account").status_code == 200


def test_old_phones_credential_does_not_unlock_a_new_session(cardholder):
    response = sign_in_by_sms(PHONE).post("/auth/unlock", {"approval": cardholder.approval})

    assert response.json["code"] == "invalid_biometric_credential"


def test_passcode_unlocks_a_new_phone(cardholder):
    client = sign_in_by_sms(PHONE)

    client.post("/auth/unlock", UNLOCK_BODY)

    assert client.get("/account").status_code == 200


def test_unlock_on_a_new_phone_revokes_the_old_session(cardholder):
    sign_in_by_sms(PHONE).post("/auth/unlock", UNLOCK_BODY)

    assert cardholder.client.get("/account").json["details"] == {"reason": "signed_in_elsewhere"}


def test_unlock_on_a_new_phone_revokes_the_biometric_credential(cardholder):
    sign_in_by_sms(PHONE).post("/auth/unlock", UNLOCK_BODY)

    assert not cardholder.user.biometric_enabled


def test_unlock_on_a_new_phone_notifies_once(cardholder, sandbox):
    client = sign_in_by_sms(PHONE)

    client.post("/auth/unlock", UNLOCK_BODY)
    client.post("/auth/unlock", UNLOCK_BODY)

    assert len(sandbox.list_records("pushes", kind="new_sign_in")) == 1


def test_parallel_unlocks_on_two_new_phones_leave_one_session(cardholder):
    first_client, second_client = sign_in_by_sms(PHONE), sign_in_by_sms(PHONE)

    run_in_parallel(
        lambda: first_client.post("/auth/unlock", UNLOCK_BODY),
        lambda: second_client.post("/auth/unlock", UNLOCK_BODY),
    )

    statuses = {first_client.get("/account").status_code, second_client.get("/account").status_code}
    assert statuses == {200, 401}


@pytest.mark.parametrize(("minutes", "is_recent"), [(29, True), (30, False)])
def test_sms_verification_is_recent_for_thirty_minutes(time_machine, minutes, is_recent):
    client = sign_in_by_sms(PHONE)
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert client.get("/auth/session").json["has_recent_sms_verification"] is is_recent


def test_locked_session_can_verify_its_number_again(cardholder):
    cardholder.client.post("/auth/lock")
    send_code(PHONE)

    session = cardholder.client.post("/auth/session/verify", {"code": get_newest_code(PHONE)}).json

    assert (session["state"], session["has_recent_sms_verification"]) == ("locked", True)


def test_wrong_code_does_not_verify_the_session(cardholder):
    send_code(PHONE)

    cardholder.client.post("/auth/session/verify", {"code": get_wrong_code(PHONE)})

    assert not cardholder.client.get("/auth/session").json["has_recent_sms_verification"]
