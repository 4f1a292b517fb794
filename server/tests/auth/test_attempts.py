from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from tests.support.auth import send_wrong_passcodes, sign_in_by_sms
from tests.support.builders import PASSCODE_APPROVAL, WRONG_PASSCODE_APPROVAL, build_cardholder
from tests.support.clients import run_in_parallel
from zumrud.clock import get_current_time
from zumrud.database import db

UNLOCK_BODY = {"approval": PASSCODE_APPROVAL}


@pytest.fixture
def cardholder(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return build_cardholder()


def set_failed_count(cardholder, count):
    cardholder.user.failed_passcode_count = count
    db.session.commit()


@pytest.mark.parametrize(
    ("previous_count", "attempts_left", "penalty"),
    [(0, 4, "lockout"), (3, 1, "lockout"), (5, 4, "sign_out"), (13, 1, "recovery")],
)
def test_wrong_passcode_reports_what_comes_next(cardholder, previous_count, attempts_left, penalty):
    set_failed_count(cardholder, previous_count)

    response = send_wrong_passcodes(cardholder.client, 1)

    assert response.json["details"] == {"attempts_left": attempts_left, "penalty": penalty}


def test_fifth_wrong_passcode_starts_a_lockout(cardholder):
    response = send_wrong_passcodes(cardholder.client, 5)

    assert response.json["code"] == "passcode_locked"
    assert response.json["details"] == {"retry_after_seconds": 900}


def test_lockout_locks_an_unlocked_session(cardholder):
    send_wrong_passcodes(cardholder.client, 5)

    session = cardholder.client.get("/auth/session").json

    assert (session["state"], session["lockout_seconds"]) == ("locked", 900)


@pytest.mark.parametrize(("seconds", "expected_code"), [(899, "passcode_locked"), (900, None)])
def test_lockout_lasts_fifteen_minutes(cardholder, time_machine, seconds, expected_code):
    send_wrong_passcodes(cardholder.client, 5)
    time_machine.shift(timedelta(seconds=seconds))

    assert cardholder.client.post("/auth/unlock", UNLOCK_BODY).json.get("code") == expected_code


def test_attempts_during_a_lockout_are_not_counted(cardholder):
    send_wrong_passcodes(cardholder.client, 8)

    assert cardholder.user.failed_passcode_count == 5


def test_lockout_blocks_the_biometric_credential(cardholder):
    send_wrong_passcodes(cardholder.client, 5)

    response = cardholder.client.post("/auth/unlock", {"approval": cardholder.approval})

    assert response.json["code"] == "passcode_locked"


def test_lockout_applies_to_a_new_sms_session(cardholder):
    send_wrong_passcodes(cardholder.client, 5)

    response = sign_in_by_sms(cardholder.user.phone).post("/auth/unlock", UNLOCK_BODY)

    assert response.json["code"] == "passcode_locked"


def test_parallel_wrong_passcodes_cannot_exceed_the_attempt_limit(cardholder):
    guess = partial(cardholder.client.post, "/auth/unlock", {"approval": WRONG_PASSCODE_APPROVAL})

    responses = run_in_parallel(*[guess] * 12)

    db.session.refresh(cardholder.user)
    error_codes = Counter(response.json["code"] for response in responses)
    assert error_codes == {"wrong_passcode": 4, "passcode_locked": 8}
    assert cardholder.user.failed_passcode_count == 5


def test_tenth_wrong_passcode_revokes_the_session(cardholder):
    set_failed_count(cardholder, 9)

    send_wrong_passcodes(cardholder.client, 1)

    assert cardholder.client.get("/auth/session").json["details"] == {"reason": "too_many_attempts"}


def test_tenth_wrong_passcode_revokes_the_biometric_credential(cardholder):
    set_failed_count(cardholder, 9)

    send_wrong_passcodes(cardholder.client, 1)

    assert not cardholder.user.biometric_enabled


def test_sms_sign_in_does_not_reset_the_counter(cardholder):
    set_failed_count(cardholder, 10)

    response = send_wrong_passcodes(sign_in_by_sms(cardholder.user.phone), 5)

    assert response.json["code"] == "recovery_required"


def test_right_passcode_is_refused_after_the_fifteenth_wrong_one(cardholder):
    set_failed_count(cardholder, 15)

    assert cardholder.client.post("/auth/unlock", UNLOCK_BODY).json["code"] == "recovery_required"


def test_right_passcode_resets_the_counter(cardholder):
    send_wrong_passcodes(cardholder.client, 4)

    cardholder.client.post("/auth/unlock", UNLOCK_BODY)

    assert cardholder.user.failed_passcode_count == 0


def test_unlock_and_passcode_change_share_the_counter(cardholder):
    send_wrong_passcodes(cardholder.client, 4)
    body = {"current_passcode": WRONG_PASSCODE_APPROVAL["passcode"], "new_passcode": "905317"}

    assert cardholder.client.put("/auth/passcode", body).json["code"] == "passcode_locked"


def test_wrong_biometric_credential_counts_no_attempt(cardholder):
    cardholder.client.post("/auth/unlock", {"approval": {"biometric_credential": "revoked"}})

    assert cardholder.user.failed_passcode_count == 0
