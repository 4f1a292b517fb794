import pytest

from tests.support.bonuses import build_past_payment, list_bonus_months, reverse_payment
from tests.support.builders import build_cardholder, build_completed_debit
from zumrud.transactions.models import MerchantCategory


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=100_000)


def build_purchase(cardholder, amount_minor, category=MerchantCategory.FUEL):
    return build_completed_debit(
        cardholder, amount_minor, merchant_category=category, cashback_rate_bp=500
    )


def test_new_user_has_one_empty_accruing_month(cardholder):
    [month] = list_bonus_months(cardholder)

    assert (month["status"], month["cashback_minor"], month["categories"]) == ("accruing", 0, [])


def test_breakdown_lists_the_category_with_most_cashback_first(cardholder):
    build_purchase(cardholder, 1_000, MerchantCategory.FUEL)
    build_purchase(cardholder, 2_000, MerchantCategory.PHARMACY)
    build_purchase(cardholder, 3_000, MerchantCategory.PHARMACY)

    assert list_bonus_months(cardholder)[0]["categories"] == [
        {"category": "pharmacy", "cashback_minor": 250, "spend_minor": 5_000},
        {"category": "fuel", "cashback_minor": 50, "spend_minor": 1_000},
    ]


def test_breakdown_omits_a_reversed_payment(cardholder):
    reverse_payment(build_past_payment(cardholder, 1_000))

    assert list_bonus_months(cardholder)[1]["categories"] == []


def test_breakdown_omits_other_users(cardholder):
    build_purchase(cardholder, 1_000)

    assert list_bonus_months(build_cardholder())[0]["categories"] == []


def test_past_months_come_newest_first_with_their_payout_dates(cardholder):
    build_past_payment(cardholder, 1_000, "2025-10")
    build_past_payment(cardholder, 1_000, "2025-12")

    past_months = list_bonus_months(cardholder)[1:]

    assert [month["payout_date"] for month in past_months] == ["2026-01-01", "2025-11-01"]


@pytest.mark.parametrize(
    ("category", "rate_bp"),
    [("supermarket", 500), ("auto_parts", 500), ("taxi", 100), ("other", 0)],
)
def test_rules_list_each_categorys_rate(cardholder, category, rate_bp):
    rates = cardholder.client.get("/bonuses").json["rules"]["rates"]

    assert {"category": category, "rate_bp": rate_bp} in rates


def test_sandbox_moves_this_months_bonuses_to_a_past_month(cardholder, sandbox):
    build_purchase(cardholder, 1_000)

    sandbox.run("backdate_bonus_month", phone=cardholder.user.phone)

    assert [month["cashback_minor"] for month in list_bonus_months(cardholder)] == [0, 50]
