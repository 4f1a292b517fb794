import pytest

from tests.support.bonuses import (
    PAST_MONTH,
    build_past_payment,
    list_bonus_months,
)
from tests.support.builders import build_cardholder
from tests.support.clients import run_in_parallel
from tests.support.notifications import list_notification_kinds
from zumrud.bonuses import tasks
from zumrud.bonuses.accrual import get_bonus_month
from zumrud.bonuses.tasks import deliver_bonus_data, pay_bonuses
from zumrud.database import db


def build_paid_cardholder():
    """Return a cardholder who waits for 2,000 MB."""
    cardholder = build_cardholder(balance_minor=20_000)
    build_past_payment(cardholder, 20_000)
    pay_bonuses()
    return cardholder


@pytest.fixture
def cardholder():
    return build_paid_cardholder()


def list_credits(sandbox):
    return [(credit["phone"], credit["data_mb"]) for credit in sandbox.list_records("data_credits")]


def get_data_status(cardholder):
    return list_bonus_months(cardholder)[1]["data_status"]


def test_data_is_credited_to_the_users_own_line(cardholder, sandbox):
    deliver_bonus_data()

    assert list_credits(sandbox) == [(cardholder.user.phone, 2_000)]
    assert get_data_status(cardholder) == "delivered"


def test_parallel_runs_notify_once(cardholder):
    run_in_parallel(deliver_bonus_data, deliver_bonus_data)

    assert list_notification_kinds(cardholder.user) == ["cashback_paid", "bonus_data_delivered"]


def test_outage_leaves_the_data_pending(cardholder, sandbox):
    sandbox.run("set_fault", target="billers", mode="server_error")

    deliver_bonus_data()

    assert get_data_status(cardholder) == "pending"


def test_retry_after_a_timeout_credits_once(cardholder, sandbox):
    sandbox.run("set_fault", target="billers", mode="timeout_after_success")
    deliver_bonus_data()
    sandbox.run("clear_faults")

    deliver_bonus_data()

    assert (len(list_credits(sandbox)), get_data_status(cardholder)) == (1, "delivered")


def test_run_stops_after_consecutive_failures(cardholder, sandbox, monkeypatch):
    build_paid_cardholder()
    monkeypatch.setattr(tasks, "MAX_CONSECUTIVE_FAILURE_COUNT", 1)
    sandbox.run("set_fault", target="billers", mode="timeout_after_success")

    deliver_bonus_data()

    assert len(list_credits(sandbox)) == 1


def test_refusal_fails_the_delivery_and_tells_the_user(cardholder, sandbox):
    sandbox.run("set_fault", target="billers", mode="refusal")

    deliver_bonus_data()

    assert get_data_status(cardholder) == "failed"
    assert list_notification_kinds(cardholder.user)[-1] == "bonus_data_failed"


def test_refusal_mails_staff(cardholder, sandbox, sent_mails):
    sandbox.run("set_fault", target="billers", mode="refusal")

    sandbox.run("run_job", job="deliver_bonus_data")

    assert [mail.subject for mail in sent_mails] == ["Bonus data was not delivered"]


def test_number_freed_by_closure_gets_no_data(cardholder, sandbox):
    cardholder.user.phone = None
    db.session.commit()

    deliver_bonus_data()

    assert list_credits(sandbox) == []
    assert get_bonus_month(cardholder.user.id, PAST_MONTH).data_status == "failed"
