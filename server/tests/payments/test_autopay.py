from contextvars import Context
from functools import partial

import pytest

from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from tests.support.payments import (
    BAKCELL_PHONE,
    ELECTRICITY_BILL,
    MOBILE_NUMBER,
    SUBSCRIBER_NO,
    import_sample_billers,
    pay_bill,
    save_payee,
    set_autopay,
    travel_to_baku_time,
)
from zumrud.database import db
from zumrud.localization import Language
from zumrud.payments.tasks import pay_due_payee, run_autopay


@pytest.fixture(autouse=True)
def first_of_month():
    with travel_to_baku_time("2027-03-01T12:00"):
        yield


@pytest.fixture
def bill_id(cardholder, sandbox):
    """A bill with 25 AZN due, and autopay on the 5th for up to 30 AZN."""
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=2_500)
    return set_autopay(cardholder, save_payee(cardholder).json["id"], 5, 3_000).json["id"]


@pytest.fixture
def mobile_id(cardholder):
    """A monthly top-up of 10 AZN on the 5th."""
    payee_id = save_payee(cardholder, "Ana", **MOBILE_NUMBER).json["id"]
    return set_autopay(cardholder, payee_id, 5, 1_000).json["id"]


def run_autopay_at(baku_time):
    with travel_to_baku_time(baku_time):
        run_autopay()
    db.session.expire_all()


def get_payee(cardholder, payee_id):
    return cardholder.client.get(f"/payees/{payee_id}").json


def list_push_bodies(sandbox):
    return [push["body"].replace("\u00a0", " ") for push in sandbox.list_records("pushes")]


@pytest.mark.parametrize(
    ("baku_time", "expected_balance"),
    [("2027-03-05T08:59", 10_000), ("2027-03-05T09:00", 7_500), ("2027-03-07T15:00", 7_500)],
)
def test_bill_is_paid_from_nine_in_baku(cardholder, bill_id, baku_time, expected_balance):
    run_autopay_at(baku_time)

    assert cardholder.get_balance() == expected_balance


def test_paid_bill_shows_its_outcome_and_next_date(cardholder, bill_id):
    run_autopay_at("2027-03-05T09:00")

    payee = get_payee(cardholder, bill_id)
    assert payee["last_autopay"]["status"] == "paid"
    assert payee["autopay_next_run_at"].startswith("2027-04-05")


def test_paid_bill_notifies(bill_id, sandbox):
    run_autopay_at("2027-03-05T09:00")

    assert list_push_bodies(sandbox) == ["Home: 25.00 ₼"]


@pytest.mark.parametrize(("due_minor", "expected_balance"), [(3_000, 7_000), (3_001, 10_000)])
def test_bill_is_paid_whole_up_to_the_maximum(
    cardholder, bill_id, sandbox, due_minor, expected_balance
):
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=due_minor)

    run_autopay_at("2027-03-05T09:00")

    assert cardholder.get_balance() == expected_balance


def test_bill_over_the_maximum_notifies_once_with_both_amounts(bill_id, sandbox):
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=4_500)

    run_autopay_at("2027-03-05T09:00")
    run_autopay_at("2027-03-05T09:10")

    assert list_push_bodies(sandbox) == [
        "Home: the amount due, 45.00 ₼, exceeds your limit of 30.00 ₼."
    ]


def test_nothing_due_is_silent(cardholder, bill_id, sandbox):
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=0)

    run_autopay_at("2027-03-05T09:00")

    assert get_payee(cardholder, bill_id)["last_autopay"]["status"] == "nothing_due"
    assert list_push_bodies(sandbox) == []


def test_low_balance_notifies_in_the_users_language(sandbox):
    import_sample_billers()
    cardholder = build_cardholder(balance_minor=2_499, language=Language.RU)
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=2_500)
    set_autopay(cardholder, save_payee(cardholder, "Свет").json["id"])

    run_autopay_at("2027-03-05T09:00")

    assert list_push_bodies(sandbox) == ["Свет: на балансе недостаточно средств, нужно 25,00 ₼."]


def test_frozen_card_blocks_autopay(cardholder, bill_id, sandbox):
    freeze_card(cardholder)

    run_autopay_at("2027-03-05T09:00")

    assert list_push_bodies(sandbox) == ["Home: your card is frozen."]


def test_biller_outage_is_retried_that_day(cardholder, bill_id, sandbox):
    sandbox.run("set_fault", target="billers", mode="server_error")
    run_autopay_at("2027-03-05T09:00")
    sandbox.run("clear_faults")

    run_autopay_at("2027-03-05T20:50")

    assert cardholder.get_balance() == 7_500


def test_biller_outage_notifies_once_in_the_evening(bill_id, sandbox):
    sandbox.run("set_fault", target="billers", mode="server_error")

    run_autopay_at("2027-03-05T20:50")
    run_autopay_at("2027-03-05T21:00")
    run_autopay_at("2027-03-05T21:10")

    assert list_push_bodies(sandbox) == [
        "Home: the provider didn’t respond today. Please pay it yourself."
    ]


def test_bill_with_a_pending_manual_payment_is_not_paid_again(cardholder, bill_id, sandbox):
    sandbox.run("hold_biller_payments", subscriber_no=SUBSCRIBER_NO)
    pay_bill(cardholder, 2_500)

    run_autopay_at("2027-03-05T09:00")

    assert cardholder.get_balance() == 7_500


def test_parallel_workers_top_up_once(cardholder, mobile_id, sandbox):
    with travel_to_baku_time("2027-03-05T09:00"):
        run_in_parallel(*[partial(Context().run, pay_due_payee, mobile_id) for _ in range(4)])

    assert len(sandbox.list_records("operator_credits")) == 1


def test_edit_after_a_run_does_not_pay_again_that_month(cardholder, mobile_id):
    run_autopay_at("2027-03-05T09:00")
    cardholder.client.delete(f"/payees/{mobile_id}/autopay")

    payee = set_autopay(cardholder, mobile_id, day=20, max_minor=1_000).json

    assert payee["autopay_next_run_at"].startswith("2027-04-20")


def test_monthly_top_up_repeats_each_month(cardholder, mobile_id):
    run_autopay_at("2027-03-05T09:00")
    run_autopay_at("2027-04-05T09:00")

    assert cardholder.get_balance() == 8_000


def test_run_that_is_late_into_the_next_month_keeps_that_months_date(cardholder, mobile_id):
    run_autopay_at("2027-04-01T00:30")

    assert get_payee(cardholder, mobile_id)["autopay_next_run_at"].startswith("2027-04-05")


def test_paused_top_up_is_not_paid(cardholder, mobile_id):
    cardholder.client.post(f"/payees/{mobile_id}/autopay/pause")

    run_autopay_at("2027-03-05T09:00")

    assert cardholder.get_balance() == 10_000


def test_top_up_that_the_operator_refuses_notifies_with_the_reason(mobile_id, sandbox):
    sandbox.run("port_number", phone=BAKCELL_PHONE, operator_id="nar")

    run_autopay_at("2027-03-05T09:00")

    assert list_push_bodies(sandbox) == [
        "Ana: the number changed operator. Top it up once with the new one."
    ]


def test_outcome_follows_a_pending_top_up(cardholder, mobile_id, sandbox):
    sandbox.run("hold_biller_payments", subscriber_no=BAKCELL_PHONE)
    run_autopay_at("2027-03-05T09:00")

    sandbox.run("settle_biller_payment", subscriber_no=BAKCELL_PHONE, status="failed")

    last_autopay = get_payee(cardholder, mobile_id)["last_autopay"]
    assert (last_autopay["status"], last_autopay["reason"]) == ("not_paid", "provider_refused")


def test_payee_with_a_past_run_can_be_deleted(cardholder, mobile_id):
    run_autopay_at("2027-03-05T09:00")

    assert cardholder.client.delete(f"/payees/{mobile_id}").status_code == 204
