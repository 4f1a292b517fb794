from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.builders import (
    build_cardholder,
    build_completed_debit,
    build_pending_debit,
)
from zumrud.bonuses.accrual import get_current_bonus_month, revoke_bonuses
from zumrud.database import db
from zumrud.debits.postings import complete_debit
from zumrud.transactions.models import CashbackReason
from zumrud.transactions.service import lock_transaction


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=500_000)


def build_purchase(cardholder, amount_minor):
    return build_completed_debit(cardholder, amount_minor, cashback_rate_bp=500)


def get_totals(cardholder):
    bonus_month = get_current_bonus_month(cardholder.user.id)
    return bonus_month.cashback_minor, bonus_month.gb_mb


def test_payment_earns_cashback_and_data(cardholder):
    build_purchase(cardholder, 20_000)

    assert get_totals(cardholder) == (1_000, 2_000)


def test_pending_payment_earns_nothing(cardholder):
    build_pending_debit(cardholder, 20_000, cashback_rate_bp=500)

    assert get_totals(cardholder) == (0, 0)


def test_payment_without_a_rate_earns_no_data(cardholder):
    build_completed_debit(cardholder, 20_000, cashback_rate_bp=0)

    assert get_totals(cardholder) == (0, 0)


def test_payment_that_crosses_the_cap_is_clipped_and_says_why(cardholder):
    build_purchase(cardholder, 199_000)

    purchase = build_purchase(cardholder, 10_000)

    assert (purchase.cashback_minor, purchase.cashback_reason) == (50, CashbackReason.CAP_REACHED)


def test_data_counts_the_months_total_spend(cardholder):
    purchases = [build_purchase(cardholder, 600), build_purchase(cardholder, 600)]

    assert [purchase.gb_earned_mb for purchase in purchases] == [0, 100]


def test_data_accrues_after_the_cashback_cap(cardholder):
    build_completed_debit(cardholder, 50_000, cashback_rate_bp=2_000)

    purchase = build_purchase(cardholder, 1_000)

    assert (purchase.cashback_minor, purchase.gb_earned_mb) == (0, 100)


def test_payment_earns_in_the_baku_month_in_which_it_completes(cardholder):
    with time_machine.travel(datetime(2027, 1, 31, 19, 30, tzinfo=UTC)):
        purchase = build_pending_debit(cardholder, 1_000, cashback_rate_bp=500)

    with time_machine.travel(datetime(2027, 1, 31, 20, 30, tzinfo=UTC)):
        complete_debit(lock_transaction(purchase), purchase)

    assert purchase.bonus_month == "2027-02"


@pytest.mark.parametrize(
    ("returned_minor", "expected_total_minor"), [(10_000, 9_950), (9_400, 9_980), (5_000, 10_000)]
)
def test_refund_of_a_clipped_payment_takes_back_only_what_was_granted(
    cardholder, returned_minor, expected_total_minor
):
    build_purchase(cardholder, 199_000)
    purchase = build_purchase(cardholder, 10_000)

    revoke_bonuses(purchase, returned_minor)
    db.session.commit()

    assert get_totals(cardholder)[0] == expected_total_minor
