"""Properties of the cashback and data arithmetic. The seed makes a failure repeatable."""

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from zumrud.bonuses.accrual import add_payment, remove_spend
from zumrud.bonuses.models import BonusMonth, BonusMonthStatus
from zumrud.bonuses.rates import (
    CASHBACK_CAP_MINOR,
    DATA_CAP_MB,
    calculate_cashback,
    calculate_data_mb,
)
from zumrud.transactions.models import Transaction

amounts = st.integers(1, 300_000)
rates = st.sampled_from([100, 500]) | st.integers(101, 5_000)
payment_lists = st.lists(st.tuples(amounts, rates), min_size=1, max_size=20)
# Each is the index of a payment, modulo the payment count, and the amount to return.
refund_lists = st.lists(st.tuples(st.integers(0, 19), amounts), max_size=20)


def check_property(*strategies):
    return lambda test: seed(2027)(settings(deadline=None, database=None)(given(*strategies)(test)))


def accrue_month(payments, refunds=(), status_at_refund=BonusMonthStatus.ACCRUING):
    month = BonusMonth(month="2027-01", eligible_spend_minor=0, cashback_minor=0, gb_mb=0)
    transactions = [
        Transaction(amount_minor=amount_minor, cashback_rate_bp=rate_bp)
        for amount_minor, rate_bp in payments
    ]
    for transaction in transactions:
        add_payment(month, transaction)
    month.status = status_at_refund
    for index, returned_minor in refunds:
        remove_spend(month, transactions[index % len(transactions)], returned_minor)
    return month, transactions


@pytest.mark.parametrize(
    ("amount_minor", "rate_bp", "expected_minor"),
    [(20_000, 500, 1_000), (19, 500, 0), (20, 500, 1), (199, 100, 1), (5_000, 650, 325)],
)
def test_cashback_of_an_amount(amount_minor, rate_bp, expected_minor):
    assert calculate_cashback(amount_minor, rate_bp) == expected_minor


@pytest.mark.parametrize(
    ("spend_minor", "expected_mb"),
    [(999, 0), (1_000, 100), (20_000, 2_000), (102_999, 10_200), (103_000, 10_240)],
)
def test_data_of_a_months_spend(spend_minor, expected_mb):
    assert calculate_data_mb(spend_minor) == expected_mb


@check_property(amounts, rates)
def test_cashback_rounds_down_by_less_than_a_qapik(amount_minor, rate_bp):
    remainder = amount_minor * rate_bp - calculate_cashback(amount_minor, rate_bp) * 10_000

    assert 0 <= remainder < 10_000


@check_property(amounts, amounts, rates)
def test_splitting_a_payment_never_earns_more(first_minor, second_minor, rate_bp):
    split_month, _ = accrue_month([(first_minor, rate_bp), (second_minor, rate_bp)])
    whole_month, _ = accrue_month([(first_minor + second_minor, rate_bp)])

    assert split_month.cashback_minor <= whole_month.cashback_minor


@check_property(payment_lists)
def test_month_cashback_is_the_nominal_sum_clipped_at_the_cap(payments):
    nominal_minor = sum(amount_minor * rate_bp // 10_000 for amount_minor, rate_bp in payments)

    month, _ = accrue_month(payments)

    assert month.cashback_minor == min(nominal_minor, CASHBACK_CAP_MINOR)


@check_property(payment_lists, refund_lists)
def test_month_data_depends_only_on_the_remaining_spend(payments, refunds):
    month, transactions = accrue_month(payments, refunds)

    spend_minor = sum(transaction.eligible_spend_minor for transaction in transactions)
    assert month.gb_mb == min(spend_minor // 1_000 * 100, DATA_CAP_MB)


@check_property(payment_lists, refund_lists)
def test_month_cashback_equals_the_sum_of_its_payments(payments, refunds):
    month, transactions = accrue_month(payments, refunds)

    assert month.cashback_minor == sum(transaction.cashback_minor for transaction in transactions)


@check_property(payment_lists, refund_lists)
def test_payment_keeps_no_more_than_its_rate_on_the_remainder(payments, refunds):
    _, transactions = accrue_month(payments, refunds)

    assert all(
        0 <= payment.cashback_minor * 10_000 <= payment.eligible_spend_minor * rate_bp
        for payment, (_, rate_bp) in zip(transactions, payments, strict=True)
    )


@check_property(payment_lists)
def test_refunding_everything_empties_the_month(payments):
    refunds = [(index, amount_minor) for index, (amount_minor, _) in enumerate(payments)]

    month, _ = accrue_month(payments, refunds)

    assert (month.eligible_spend_minor, month.cashback_minor, month.gb_mb) == (0, 0, 0)


@check_property(payment_lists, refund_lists)
def test_refunds_leave_a_paid_months_data(payments, refunds):
    unrefunded_month, _ = accrue_month(payments)

    month, _ = accrue_month(payments, refunds, BonusMonthStatus.PAID)

    assert month.gb_mb == unrefunded_month.gb_mb
