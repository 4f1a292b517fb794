"""Requests that compete for one account. `run_interleaved` forces the harmful order."""

from functools import partial

import pytest

from tests.support.builders import build_cardholder
from tests.support.clients import run_in_parallel
from tests.support.history import travel_to
from tests.support.interleaving import run_interleaved
from tests.support.outcomes import count_outcomes, prepare_transfer
from tests.support.provider_payments import CARD_TOPUP, DEBITS, PROVIDER_PAYMENTS, get_payment_name
from tests.support.purchases import build_cleared_purchase, build_purchase
from zumrud.bonuses.tasks import pay_bonuses

THREAD_COUNT = 8


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=1_000_000)


@pytest.fixture
def recipient():
    return build_cardholder()


def prepare_closure(cardholder):
    return partial(cardholder.client.post, "/account/closure", {"approval": cardholder.approval})


def test_transfer_sent_from_many_threads_under_one_key_posts_once(cardholder, recipient):
    responses = run_in_parallel(*[prepare_transfer(cardholder, recipient, 100)] * THREAD_COUNT)

    assert len({response.json["id"] for response in responses}) == 1
    assert recipient.get_balance() == 100


@pytest.mark.parametrize("payment", PROVIDER_PAYMENTS, ids=get_payment_name)
def test_payment_sent_from_many_threads_under_one_key_posts_once(cardholder, sandbox, payment):
    responses = run_in_parallel(*[payment.prepare_request(cardholder)] * THREAD_COUNT)

    assert len({response.json["id"] for response in responses}) == 1
    assert payment.count_provider_successes(sandbox) == 1
    assert cardholder.get_balance() == 1_000_000 + payment.balance_change_minor


def test_last_qapik_is_spent_once(recipient):
    sender = build_cardholder(balance_minor=1)
    transfers = [prepare_transfer(sender, recipient, 1) for _ in range(THREAD_COUNT)]

    responses = run_in_parallel(*transfers)

    assert count_outcomes(responses) == {"completed": 1, "insufficient_balance": THREAD_COUNT - 1}


@pytest.mark.parametrize("payment", DEBITS, ids=get_payment_name)
def test_purchase_cannot_spend_what_a_payment_is_debiting(payment):
    cardholder = build_cardholder(balance_minor=-payment.balance_change_minor)

    _, decision = run_interleaved(
        payment.prepare_request(cardholder), build_purchase(cardholder, 1).authorize
    )

    assert decision.json["decline_reason"] == "insufficient_balance"


def test_parallel_transfers_stop_at_the_daily_limit(cardholder, recipient):
    transfers = [prepare_transfer(cardholder, recipient, 100_000) for _ in range(THREAD_COUNT)]

    responses = run_in_parallel(*transfers)

    assert count_outcomes(responses) == {"completed": 5, "transfer_limit_exceeded": 3}


def test_parallel_clearings_stop_at_the_cashback_cap(cardholder):
    build_cleared_purchase(cardholder, 199_000)
    purchases = [build_purchase(cardholder, 800), build_purchase(cardholder, 800)]
    run_in_parallel(*(purchase.authorize for purchase in purchases))

    run_interleaved(*(purchase.clear for purchase in purchases))

    assert [purchase.get_transaction().cashback_minor for purchase in purchases] == [40, 10]


@pytest.mark.parametrize("payment", DEBITS, ids=get_payment_name)
def test_payment_that_starts_during_a_freeze_is_refused(cardholder, payment):
    freeze_card = partial(cardholder.client.post, "/card/freeze")

    _, response = run_interleaved(freeze_card, payment.prepare_request(cardholder))

    assert response.json.get("code") == "card_frozen"


def test_transfer_that_starts_during_the_recipients_closure_is_refused(cardholder, recipient):
    _, response = run_interleaved(
        prepare_closure(recipient), prepare_transfer(cardholder, recipient, 100)
    )

    assert response.json.get("code") == "recipient_not_found"


def test_closure_that_starts_during_an_incoming_transfer_is_refused(cardholder, recipient):
    _, response = run_interleaved(
        prepare_transfer(cardholder, recipient, 100), prepare_closure(recipient)
    )

    assert (response.status_code, recipient.get_balance()) == (422, 100)


def test_topup_that_starts_during_a_closure_charges_no_card(recipient, sandbox):
    run_interleaved(prepare_closure(recipient), CARD_TOPUP.prepare_request(recipient))

    assert CARD_TOPUP.count_provider_successes(sandbox) == 0


@pytest.fixture
def unpaid_purchase(cardholder):
    """A purchase from a past month, whose 10 AZN of cashback is not paid out yet."""
    with travel_to("2025-12-15T10:00Z"):
        return build_cleared_purchase(cardholder, 20_000)


def test_refund_during_the_payout_takes_the_cashback_back(cardholder, unpaid_purchase):
    run_interleaved(pay_bonuses, unpaid_purchase.refund)

    assert cardholder.get_balance() == 1_000_000


def test_payout_during_a_refund_pays_no_refunded_cashback(cardholder, unpaid_purchase):
    run_interleaved(unpaid_purchase.refund, pay_bonuses)

    assert cardholder.get_balance() == 1_000_000


@pytest.mark.usefixtures("unpaid_purchase")
def test_two_payout_runs_pay_once(cardholder):
    run_interleaved(pay_bonuses, pay_bonuses)

    assert cardholder.get_balance() == 1_000_000 - 20_000 + 1_000
