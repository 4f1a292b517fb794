from datetime import datetime

import pytest

from tests.support.builders import WRONG_PASSCODE_APPROVAL, build_cardholder
from tests.support.payments import MOBILE_NUMBER, save_payee, set_autopay
from zumrud.payees.schedule import calculate_next_run_time


@pytest.fixture
def payee_id(cardholder):
    return save_payee(cardholder).json["id"]


@pytest.mark.parametrize(
    ("day", "now", "last_run_month", "expected_date"),
    [
        (5, "2027-03-05T08:59+04:00", None, "2027-03-05"),
        (5, "2027-03-05T09:00+04:00", None, "2027-04-05"),
        (20, "2027-03-05T10:00+04:00", "2027-03", "2027-04-20"),
        (28, "2027-01-31T12:00+04:00", None, "2027-02-28"),
        (1, "2027-12-15T12:00+04:00", None, "2028-01-01"),
        (1, "2027-01-31T20:30+00:00", "2027-01", "2027-02-01"),
    ],
)
def test_next_run_is_at_nine_in_baku(day, now, last_run_month, expected_date):
    run_time = calculate_next_run_time(day, datetime.fromisoformat(now), last_run_month)

    assert run_time.isoformat() == f"{expected_date}T09:00:00+04:00"


@pytest.mark.parametrize("day", [1, 28])
def test_autopay_is_set(cardholder, payee_id, day):
    payee = set_autopay(cardholder, payee_id, day, 3_000).json

    assert (payee["autopay"], payee["autopay_day"], payee["autopay_max_minor"]) == (
        True,
        day,
        3_000,
    )


@pytest.mark.parametrize("day", [0, 29, 31, 5.5])
def test_day_outside_1_to_28_is_refused(cardholder, payee_id, day):
    assert "day" in set_autopay(cardholder, payee_id, day).json["details"]["json"]


def test_autopay_needs_approval(cardholder, payee_id):
    response = set_autopay(cardholder, payee_id, approval=WRONG_PASSCODE_APPROVAL)

    assert response.json["code"] == "wrong_passcode"


def test_autopay_cannot_be_set_on_another_users_payee(payee_id):
    assert set_autopay(build_cardholder(), payee_id).status_code == 404


def test_autopay_is_refused_outside_utilities_and_mobile(cardholder):
    payee_id = save_payee(cardholder, biller_id="xezri-net", subscriber_no="XN102030").json["id"]

    assert set_autopay(cardholder, payee_id).json["code"] == "autopay_unsupported"


def test_monthly_top_up_has_the_limit_of_a_single_one(cardholder):
    payee_id = save_payee(cardholder, "Ana", **MOBILE_NUMBER).json["id"]

    response = set_autopay(cardholder, payee_id, max_minor=20_001)

    assert response.json["code"] == "mobile_amount_too_large"


def test_pause_keeps_the_day_and_drops_the_next_date(cardholder, payee_id):
    set_autopay(cardholder, payee_id, day=5)

    payee = cardholder.client.post(f"/payees/{payee_id}/autopay/pause").json

    assert (payee["autopay"], payee["autopay_day"], payee["autopay_next_run_at"]) == (
        False,
        5,
        None,
    )


def test_removal_drops_the_schedule(cardholder, payee_id):
    set_autopay(cardholder, payee_id)

    payee = cardholder.client.delete(f"/payees/{payee_id}/autopay").json

    assert (payee["autopay"], payee["autopay_day"]) == (False, None)
