from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import func, select

from tests.support.auth import (
    build_sign_in_body,
    get_newest_code,
    get_wrong_code,
    send_code,
    verify_code,
)
from tests.support.builders import build_cardholder, generate_phone
from tests.support.clients import run_in_parallel
from zumrud.auth import sms_codes
from zumrud.auth.models import SmsCode
from zumrud.auth.tasks import delete_old_sms_codes
from zumrud.clock import get_current_time
from zumrud.database import db

PHONE = "+994501234567"


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine


def send_codes_a_minute_apart(clock, count):
    for _ in range(count):
        send_code(PHONE)
        clock.shift(60)


def send_wrong_codes(count):
    return [verify_code(PHONE, get_wrong_code(PHONE)) for _ in range(count)][-1]


def send_codes_to_new_numbers(count):
    return [send_code(generate_phone()) for _ in range(count)][-1]


def test_response_is_the_same_for_known_and_unknown_numbers():
    known_phone = build_cardholder().user.phone

    assert send_code(known_phone).json == send_code(PHONE).json == {"resend_after_seconds": 60}


def test_number_is_accepted_as_people_type_it(sandbox):
    send_code("(050) 123-45-67")

    assert sandbox.list_records("sms_messages")[0]["phone"] == PHONE


def test_landline_is_refused():
    assert "phone" in send_code("0124981234").json["details"]["json"]


def test_sms_is_in_the_requested_language(sandbox):
    send_code(PHONE, language="ru")

    assert sandbox.list_records("sms_messages")[0]["text"].startswith("Код Zumrud")


def test_code_keeps_its_leading_zero(monkeypatch):
    monkeypatch.setattr(sms_codes.secrets, "randbelow", lambda upper_bound: 48_291)
    send_code(PHONE)

    assert verify_code(PHONE, "048291").status_code == 200


def test_code_and_number_are_stored_hashed():
    send_code(PHONE)

    sms_code = db.session.scalars(select(SmsCode)).one()

    assert (len(sms_code.code_digest), len(sms_code.phone_digest)) == (64, 64)


@pytest.mark.parametrize("code", ["12345", "1234567", "123456\n", "١٢٣٤٥٦", 123456, None])
def test_malformed_code_is_a_validation_error(code):
    assert verify_code(PHONE, code).json["code"] == "validation_failed"


@pytest.mark.parametrize(("age_seconds", "expected_code"), [(299, None), (300, "sms_code_expired")])
def test_code_is_valid_for_five_minutes(clock, age_seconds, expected_code):
    send_code(PHONE)
    clock.shift(age_seconds)

    assert verify_code(PHONE, get_newest_code(PHONE)).json.get("code") == expected_code


def test_code_works_once():
    send_code(PHONE)
    verify_code(PHONE, get_newest_code(PHONE))

    assert verify_code(PHONE, get_newest_code(PHONE)).json["code"] == "sms_code_expired"


def test_only_the_newest_code_works(clock, monkeypatch):
    monkeypatch.setattr(sms_codes, "generate_code", iter(["111111", "222222"]).__next__)
    send_codes_a_minute_apart(clock, 2)

    assert verify_code(PHONE, "111111").json["code"] == "wrong_sms_code"


def test_code_does_not_work_for_another_number():
    send_code(PHONE)

    assert verify_code(generate_phone(), get_newest_code(PHONE)).json["code"] == "sms_code_expired"


@pytest.mark.parametrize(("attempt_count", "expected_attempts_left"), [(1, 4), (4, 1)])
def test_wrong_code_reports_the_attempts_left(attempt_count, expected_attempts_left):
    send_code(PHONE)

    response = send_wrong_codes(attempt_count)

    assert response.json["details"] == {"attempts_left": expected_attempts_left}


@pytest.mark.parametrize(
    ("attempt_count", "expected_code"), [(4, None), (5, "sms_code_attempts_exhausted")]
)
def test_code_allows_five_attempts(attempt_count, expected_code):
    send_code(PHONE)
    send_wrong_codes(attempt_count)

    assert verify_code(PHONE, get_newest_code(PHONE)).json.get("code") == expected_code


def test_parallel_wrong_codes_cannot_exceed_the_attempt_limit(anonymous_client):
    send_code(PHONE)
    body = build_sign_in_body(PHONE, get_wrong_code(PHONE))

    responses = run_in_parallel(*[partial(anonymous_client.post, "/auth/verify", body)] * 12)

    assert Counter(response.json["code"] for response in responses)["wrong_sms_code"] == 4
    assert db.session.scalar(select(SmsCode.failed_attempt_count)) == 5


def test_parallel_right_codes_start_one_session(anonymous_client):
    send_code(PHONE)
    body = build_sign_in_body(PHONE, get_newest_code(PHONE))

    responses = run_in_parallel(*[partial(anonymous_client.post, "/auth/verify", body)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


def test_parallel_requests_send_one_sms(anonymous_client, sandbox):
    run_in_parallel(*[partial(anonymous_client.post, "/auth/code", {"phone": PHONE})] * 6)

    assert len(sandbox.list_records("sms_messages")) == 1


def test_resend_within_a_minute_reports_the_wait(clock):
    send_code(PHONE)
    clock.shift(59)

    response = send_code(PHONE)

    assert response.json["code"] == "sms_code_cooldown"
    assert response.json["details"] == {"retry_after_seconds": 1}


def test_used_code_has_no_cooldown():
    send_code(PHONE)
    verify_code(PHONE, get_newest_code(PHONE))

    assert send_code(PHONE).status_code == 200


def test_sixth_send_in_an_hour_reports_the_wait(clock):
    send_codes_a_minute_apart(clock, 5)

    response = send_code(PHONE)

    assert response.json["code"] == "sms_code_limit"
    assert response.json["details"] == {"retry_after_seconds": 55 * 60}


def test_send_limit_ends_an_hour_after_the_first_send(clock):
    send_codes_a_minute_apart(clock, 5)
    clock.shift(timedelta(minutes=55))

    assert send_code(PHONE).status_code == 200


def test_sends_are_limited_per_ip_address():
    assert send_codes_to_new_numbers(61).json["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("mode", "expected_code"),
    [("server_error", "provider_unavailable"), ("refusal", "provider_refused")],
)
def test_gateway_failure_is_reported(sandbox, mode, expected_code):
    sandbox.run("set_fault", target="sms", mode=mode)

    assert send_code(PHONE).json["code"] == expected_code


def test_gateway_outage_uses_up_no_sends(sandbox, clock):
    sandbox.run("set_fault", target="sms", mode="server_error")
    send_codes_a_minute_apart(clock, 5)
    sandbox.run("clear_faults")

    assert send_code(PHONE).status_code == 200


def test_failed_resend_leaves_the_previous_code_valid(sandbox, clock):
    send_codes_a_minute_apart(clock, 1)
    sandbox.run("set_fault", target="sms", mode="server_error")
    send_code(PHONE)

    assert verify_code(PHONE, get_newest_code(PHONE)).status_code == 200


def test_cleanup_keeps_the_codes_of_the_last_hour(clock):
    send_codes_a_minute_apart(clock, 2)
    clock.shift(timedelta(minutes=58))

    delete_old_sms_codes()

    assert db.session.scalar(select(func.count(SmsCode.id))) == 1
