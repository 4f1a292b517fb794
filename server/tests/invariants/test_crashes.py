"""The process dies at each step of a payment. A poll, a retry or a redelivery must then finish it.

A provider payment commits the pending row, calls the provider, and commits the outcome.
"""

import pytest
from sqlalchemy import select

from tests.support.bank_cards import run_poll
from tests.support.builders import build_cardholder
from tests.support.history import travel_to
from tests.support.interleaving import expect_crash
from tests.support.outcomes import prepare_transfer
from tests.support.payments import save_payee, set_autopay
from tests.support.provider_payments import (
    BILL,
    CARD_TOPUP,
    DEBITS,
    PROVIDER_PAYMENTS,
    get_payment_name,
)
from tests.support.purchases import build_cleared_purchase, build_purchase
from zumrud.bonuses.tasks import pay_bonuses
from zumrud.database import db
from zumrud.payments.tasks import poll_payments, run_autopay
from zumrud.transactions.models import Transaction, TransactionStatus

OPENING_BALANCE_MINOR = 50_000
CRASH_POINTS = {
    "before_pending_commit": (1, "before"),
    "before_provider_call": (1, "after"),
    "after_provider_call": (2, "before"),
    "after_outcome_commit": (2, "after"),
}


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=OPENING_BALANCE_MINOR)


def crash_during(function, commit_number, moment):
    with expect_crash(commit_number, moment):
        function()


def assert_settled(payment, cardholder, sandbox, expected_count):
    """Check that both sides hold `expected_count` payments, and that none is pending."""
    pending_ids = select(Transaction.id).filter_by(status=TransactionStatus.PENDING)
    assert db.session.scalars(pending_ids).all() == []
    assert payment.count_provider_successes(sandbox) == expected_count
    expected_change_minor = payment.balance_change_minor * expected_count
    assert cardholder.get_balance() == OPENING_BALANCE_MINOR + expected_change_minor


@pytest.mark.parametrize("payment", DEBITS, ids=get_payment_name)
@pytest.mark.parametrize(
    ("crash_point", "expected_count"),
    [
        ("before_pending_commit", 0),
        ("before_provider_call", 1),
        ("after_provider_call", 1),
        ("after_outcome_commit", 1),
    ],
)
def test_poll_finishes_a_debit_after_a_crash(
    cardholder, sandbox, payment, crash_point, expected_count
):
    crash_during(payment.prepare_request(cardholder), *CRASH_POINTS[crash_point])

    run_poll(payment.poll_task)

    assert_settled(payment, cardholder, sandbox, expected_count)


@pytest.mark.parametrize("payment", DEBITS, ids=get_payment_name)
@pytest.mark.parametrize("crash_point", CRASH_POINTS)
def test_retry_after_a_crash_debits_once(cardholder, sandbox, payment, crash_point):
    send_payment = payment.prepare_request(cardholder)
    crash_during(send_payment, *CRASH_POINTS[crash_point])

    send_payment()
    run_poll(payment.poll_task)

    assert_settled(payment, cardholder, sandbox, 1)


@pytest.mark.parametrize(
    ("crash_point", "expected_count"),
    [
        ("before_pending_commit", 1),
        # The poll cancels a charge that the acquirer never saw.
        ("before_provider_call", 0),
        ("after_provider_call", 1),
        ("after_outcome_commit", 1),
    ],
)
def test_retry_after_a_crash_credits_only_what_was_charged(
    cardholder, sandbox, crash_point, expected_count
):
    send_topup = CARD_TOPUP.prepare_request(cardholder)
    crash_during(send_topup, *CRASH_POINTS[crash_point])

    send_topup()
    run_poll(CARD_TOPUP.poll_task)

    assert_settled(CARD_TOPUP, cardholder, sandbox, expected_count)


@pytest.mark.parametrize("payment", PROVIDER_PAYMENTS, ids=get_payment_name)
@pytest.mark.parametrize("moment", ["before", "after"])
def test_next_poll_finishes_what_a_crashed_poll_started(cardholder, sandbox, payment, moment):
    payment.create_pending(cardholder, sandbox)
    crash_during(lambda: run_poll(payment.poll_task), 1, moment)

    run_poll(payment.poll_task)

    assert_settled(payment, cardholder, sandbox, 1)


@pytest.mark.parametrize("crash_point", CRASH_POINTS)
def test_autopay_pays_once_after_a_crash(sandbox, crash_point):
    with travel_to("2026-11-01T10:00+04:00"):
        cardholder = build_cardholder(balance_minor=OPENING_BALANCE_MINOR)
        set_autopay(cardholder, save_payee(cardholder).json["id"], day=5)
    with travel_to("2026-11-05T09:00+04:00"):
        crash_during(run_autopay, *CRASH_POINTS[crash_point])

    with travel_to("2026-11-05T09:10+04:00"):
        run_autopay()
        poll_payments()

    assert BILL.count_provider_successes(sandbox) == 1
    assert cardholder.get_balance() == OPENING_BALANCE_MINOR - 2_000


@pytest.mark.parametrize("moment", ["before", "after"])
def test_retry_after_a_crash_transfers_once(cardholder, moment):
    recipient = build_cardholder()
    send_transfer = prepare_transfer(cardholder, recipient, 1_000)
    crash_during(send_transfer, 1, moment)

    send_transfer()

    assert (cardholder.get_balance(), recipient.get_balance()) == (49_000, 1_000)


@pytest.mark.parametrize("moment", ["before", "after"])
def test_redelivery_after_a_crash_clears_a_purchase_once(cardholder, moment):
    purchase = build_purchase(cardholder, 2_000)
    crash_during(purchase.clear, 1, moment)

    purchase.clear()

    assert (cardholder.get_balance(), purchase.get_transaction().cashback_minor) == (48_000, 100)


@pytest.mark.parametrize("moment", ["before", "after"])
def test_next_payout_after_a_crash_pays_once(cardholder, moment):
    with travel_to("2025-12-15T10:00Z"):
        build_cleared_purchase(cardholder, 20_000)
    crash_during(pay_bonuses, 1, moment)

    pay_bonuses()

    assert cardholder.get_balance() == OPENING_BALANCE_MINOR - 20_000 + 1_000
