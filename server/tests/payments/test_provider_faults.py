from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.builders import build_pending_debit
from tests.support.payments import BAKCELL_PHONE, top_up_mobile
from zumrud.clock import get_current_time
from zumrud.payments.tasks import poll_payments


def poll_after_delay():
    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        poll_payments()


def get_transaction(cardholder, response):
    return cardholder.client.get(f"/transactions/{response.json['id']}").json


@pytest.fixture
def held_top_up(cardholder, sandbox):
    sandbox.run("hold_biller_payments", subscriber_no=BAKCELL_PHONE)
    return top_up_mobile(cardholder, 1_000)


@pytest.mark.parametrize("mode", ["server_error", "timeout_after_success"])
def test_unknown_outcome_keeps_the_debit_pending(cardholder, sandbox, mode):
    sandbox.run("set_fault", target="billers", mode=mode)

    response = top_up_mobile(cardholder, 1_000)

    assert (response.json["status"], cardholder.get_balance()) == ("pending", 9_000)


@pytest.mark.parametrize("mode", ["server_error", "timeout_after_success"])
def test_poll_completes_an_unknown_outcome_with_one_credit(cardholder, sandbox, mode):
    sandbox.run("set_fault", target="billers", mode=mode)
    response = top_up_mobile(cardholder, 1_000)
    sandbox.run("clear_faults")

    poll_after_delay()

    assert get_transaction(cardholder, response)["status"] == "completed"
    assert len(sandbox.list_records("operator_credits")) == 1


def test_poll_during_an_outage_returns_no_money(cardholder, sandbox):
    sandbox.run("set_fault", target="billers", mode="server_error")
    top_up_mobile(cardholder, 1_000)

    poll_after_delay()

    assert cardholder.get_balance() == 9_000


def test_refusal_returns_the_money(cardholder, sandbox):
    sandbox.run("set_fault", target="billers", mode="refusal")

    response = top_up_mobile(cardholder, 1_000)

    assert (response.json["status"], cardholder.get_balance()) == ("failed", 10_000)


def test_webhook_completes_a_pending_top_up(cardholder, sandbox, held_top_up):
    sandbox.run("settle_biller_payment", subscriber_no=BAKCELL_PHONE)

    assert get_transaction(cardholder, held_top_up)["status"] == "completed"


def test_poll_finds_an_outcome_whose_webhook_was_lost(cardholder, sandbox, held_top_up):
    sandbox.run("settle_biller_payment", subscriber_no=BAKCELL_PHONE, sends_webhook=False)

    poll_after_delay()

    assert get_transaction(cardholder, held_top_up)["status"] == "completed"


def test_failure_after_the_debit_returns_the_money(cardholder, sandbox, held_top_up):
    sandbox.run("settle_biller_payment", subscriber_no=BAKCELL_PHONE, status="failed")

    assert cardholder.get_balance() == 10_000


def test_reversal_returns_money_and_takes_back_bonuses(cardholder, sandbox):
    response = top_up_mobile(cardholder, 1_000)

    sandbox.run("settle_biller_payment", subscriber_no=BAKCELL_PHONE, status="reversed")

    transaction = get_transaction(cardholder, response)
    assert (transaction["cashback_minor"], transaction["gb_earned_mb"]) == (0, 0)
    assert cardholder.get_balance() == 10_000


def test_repeated_reversal_notifies_once(cardholder, sandbox, anonymous_client):
    payload = {"id": top_up_mobile(cardholder).json["id"], "status": "reversed"}

    anonymous_client.post_webhook("/webhooks/billers", payload)
    anonymous_client.post_webhook("/webhooks/billers", payload)

    assert [push["kind"] for push in sandbox.list_records("pushes")] == ["payment_reversed"]


def test_unsigned_webhook_is_refused(anonymous_client, held_top_up):
    payload = {"id": held_top_up.json["id"], "status": "failed"}

    assert anonymous_client.post("/webhooks/billers", payload).status_code == 401


def test_webhook_for_an_unknown_payment_is_not_found(anonymous_client):
    payload = {"id": str(uuid4()), "status": "succeeded"}

    assert anonymous_client.post_webhook("/webhooks/billers", payload).status_code == 404


def test_webhook_cannot_settle_a_purchase(cardholder, anonymous_client):
    payload = {"id": str(build_pending_debit(cardholder, 1_000).id), "status": "failed"}

    assert anonymous_client.post_webhook("/webhooks/billers", payload).status_code == 404
