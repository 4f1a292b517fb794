from unittest.mock import DEFAULT, patch

import pytest

from tests.support.bonuses import (
    PAST_MONTH,
    build_past_payment,
    list_bonus_months,
    reverse_payment,
)
from tests.support.builders import build_cardholder, build_completed_debit, freeze_card
from tests.support.clients import run_in_parallel
from tests.support.notifications import list_notification_kinds
from zumrud.bonuses import payout
from zumrud.bonuses.tasks import pay_bonuses
from zumrud.database import db
from zumrud.ledger.service import close_account, lock_account


def build_earner():
    """Return a cardholder with a zero balance and 10.00 of unpaid cashback."""
    cardholder = build_cardholder(balance_minor=20_000)
    build_past_payment(cardholder, 20_000)
    return cardholder


def test_payout_credits_the_cashback_as_a_transaction():
    cardholder = build_earner()

    pay_bonuses()

    transaction_id = list_bonus_months(cardholder)[1]["payout_transaction_id"]
    transaction = cardholder.client.get(f"/transactions/{transaction_id}").json
    assert (transaction["type"], transaction["amount_minor"]) == ("cashback", 1_000)


def test_payout_marks_the_month_paid_and_its_data_pending():
    cardholder = build_earner()

    pay_bonuses()

    month = list_bonus_months(cardholder)[1]
    assert (month["status"], month["data_status"]) == ("paid", "pending")


def test_second_run_neither_pays_nor_notifies_again():
    cardholder = build_earner()

    pay_bonuses()
    pay_bonuses()

    assert cardholder.get_balance() == 1_000
    assert list_notification_kinds(cardholder.user) == ["cashback_paid"]


def test_parallel_runs_pay_once():
    cardholder = build_earner()

    run_in_parallel(pay_bonuses, pay_bonuses, pay_bonuses)

    assert cardholder.get_balance() == 1_000


@pytest.mark.parametrize(
    ("run_time", "expected_minor"), [("2025-12-31T19:59:00Z", 0), ("2025-12-31T20:00:00Z", 1_000)]
)
def test_month_is_due_at_midnight_in_baku(sandbox, run_time, expected_minor):
    cardholder = build_earner()

    sandbox.run("run_job", job="pay_bonuses", at=run_time)

    assert cardholder.get_balance() == expected_minor


def test_late_run_pays_every_finished_month_but_not_the_current_one():
    cardholder = build_cardholder(balance_minor=60_000)
    build_past_payment(cardholder, 20_000, "2025-10")
    build_past_payment(cardholder, 20_000, "2025-12")
    build_completed_debit(cardholder, 20_000, cashback_rate_bp=500)

    pay_bonuses()

    assert cardholder.get_balance() == 2_000


def test_month_that_earned_nothing_is_closed_silently():
    cardholder = build_cardholder(balance_minor=10)
    build_past_payment(cardholder, 10)

    pay_bonuses()

    assert list_bonus_months(cardholder)[1]["status"] == "paid"
    assert list_notification_kinds(cardholder.user) == []


def test_frozen_card_still_gets_its_cashback():
    cardholder = build_earner()
    freeze_card(cardholder)

    pay_bonuses()

    assert cardholder.get_balance() == 1_000


def test_account_closed_during_the_run_forfeits_its_cashback():
    cardholder = build_earner()
    close_account(lock_account(cardholder.user.id))
    db.session.commit()

    payout.pay_bonus_month(cardholder.user.id, PAST_MONTH)

    assert cardholder.get_balance() == 0


def test_failing_month_does_not_stop_the_following_batches(monkeypatch):
    cardholders = [build_earner(), build_earner(), build_earner()]
    monkeypatch.setattr(payout, "BATCH_SIZE", 1)

    with patch.object(payout, "notify_user", side_effect=[RuntimeError, DEFAULT, DEFAULT]):
        pay_bonuses()

    assert sorted(cardholder.get_balance() for cardholder in cardholders) == [0, 1_000, 1_000]


def test_reversal_before_the_payout_cancels_the_cashback():
    cardholder = build_cardholder(balance_minor=20_000)
    reverse_payment(build_past_payment(cardholder, 20_000))

    pay_bonuses()

    assert cardholder.get_balance() == 20_000


def test_reversal_after_the_payout_debits_the_cashback_and_keeps_the_data():
    cardholder = build_cardholder(balance_minor=20_000)
    payment = build_past_payment(cardholder, 20_000)
    pay_bonuses()

    reverse_payment(payment)

    month = list_bonus_months(cardholder)[1]
    assert cardholder.get_balance() == 20_000
    assert (month["paid_minor"], month["cashback_minor"], month["gb_mb"]) == (1_000, 0, 2_000)
