from datetime import timedelta

import pytest
import time_machine

from tests.support.builders import build_cardholder, build_completed_debit, freeze_card
from tests.support.payments import (
    BAKCELL_PHONE,
    ELECTRICITY_BILL,
    import_sample_billers,
    request_quote,
    top_up_mobile,
)
from zumrud.clock import get_current_time


def test_quote_shows_the_earning_and_the_balance_after(cardholder):
    quote = request_quote(cardholder, 1_000)

    assert quote["earning"] == {
        "cashback_minor": 10,
        "gb_earned_mb": 100,
        "is_cashback_capped": False,
    }
    assert (quote["balance_after_minor"], quote["refusal"]) == (9_000, None)


def test_quote_clips_cashback_at_the_monthly_cap():
    import_sample_billers()
    cardholder = build_cardholder(balance_minor=300_000)
    build_completed_debit(cardholder, 199_900, cashback_rate_bp=500)

    earning = request_quote(cardholder, 1_000)["earning"]

    assert (earning["cashback_minor"], earning["is_cashback_capped"]) == (5, True)


def test_quote_names_a_frozen_card(cardholder):
    freeze_card(cardholder)

    assert request_quote(cardholder)["refusal"]["code"] == "card_frozen"


def test_quote_checks_the_amount_against_the_expected_due(cardholder):
    quote = request_quote(cardholder, 2_000, **ELECTRICITY_BILL, expected_due_minor=1_500)

    assert quote["refusal"]["code"] == "amount_above_due"


def test_new_number_is_a_first_payment(cardholder):
    assert request_quote(cardholder)["is_first_payment"] is True


def test_own_number_is_never_a_first_payment(cardholder):
    quote = request_quote(cardholder, biller_id="azercell", subscriber_no=cardholder.user.phone)

    assert quote["is_first_payment"] is False


def test_number_stays_known_under_another_operator(cardholder):
    top_up_mobile(cardholder)

    assert request_quote(cardholder, biller_id="nar")["is_first_payment"] is False


def test_failed_top_up_is_neither_a_payment_nor_a_duplicate(cardholder, sandbox):
    sandbox.run("port_number", phone=BAKCELL_PHONE, operator_id="nar")
    top_up_mobile(cardholder)

    quote = request_quote(cardholder)

    assert (quote["is_first_payment"], quote["is_duplicate"]) == (True, False)


@pytest.mark.parametrize(
    ("elapsed_seconds", "amount_minor", "is_duplicate"),
    [(120, 1_000, True), (121, 1_000, False), (0, 1_001, False)],
)
def test_same_amount_within_two_minutes_is_a_duplicate(
    cardholder, elapsed_seconds, amount_minor, is_duplicate
):
    with time_machine.travel(get_current_time().replace(microsecond=0), tick=False) as clock:
        top_up_mobile(cardholder, 1_000)
        clock.shift(timedelta(seconds=elapsed_seconds))

        assert request_quote(cardholder, amount_minor)["is_duplicate"] is is_duplicate
