import pytest

from tests.support.bonuses import reverse_payment
from tests.support.builders import build_cardholder, build_completed_debit, build_pending_debit
from tests.support.history import build_credit, fail_payment, travel_to
from zumrud.database import db
from zumrud.transactions.models import MerchantCategory, Transaction, TransactionType


@pytest.fixture(autouse=True)
def november():
    with travel_to("2026-11-10T10:00Z"):
        yield


def get_summary(cardholder, month="2026-11"):
    return cardholder.client.get("/transactions/summary", month=month).json


def test_month_without_transactions_has_zero_totals(cardholder):
    build_completed_debit(cardholder, 100)

    summary = get_summary(cardholder, "2026-10")

    assert summary == {"month": "2026-10", "spent_minor": 0, "received_minor": 0, "categories": []}


def test_spent_includes_fees_and_pending_debits(cardholder):
    build_completed_debit(cardholder, 1_000)
    build_pending_debit(cardholder, 4_000, type=TransactionType.CARD_TRANSFER, fee_minor=50)

    assert get_summary(cardholder)["spent_minor"] == 5_050


def test_spent_excludes_returned_payments(cardholder):
    fail_payment(build_pending_debit(cardholder, 1_000, type=TransactionType.BILL))
    reverse_payment(build_completed_debit(cardholder, 2_000, type=TransactionType.MOBILE))

    assert get_summary(cardholder)["spent_minor"] == 0


def test_received_excludes_a_pending_top_up(cardholder):
    build_credit(cardholder, 2_500)
    db.session.add(
        Transaction(
            user_id=cardholder.user.id,
            type=TransactionType.TOPUP_CARD,
            amount_minor=5_000,
            counterparty="•••• 7730",
        )
    )
    db.session.commit()

    assert get_summary(cardholder)["received_minor"] == 2_500


def test_summary_omits_transactions_of_other_users(cardholder):
    build_completed_debit(build_cardholder(), 100)

    assert get_summary(cardholder)["spent_minor"] == 0


def test_categories_split_only_purchases_and_list_the_largest_first(cardholder):
    bill = {"type": TransactionType.BILL}
    build_completed_debit(cardholder, 500, merchant_category=MerchantCategory.FUEL)
    build_completed_debit(cardholder, 900, merchant_category=MerchantCategory.TAXI)
    build_completed_debit(cardholder, 400, merchant_category=MerchantCategory.UTILITY, **bill)
    build_completed_debit(cardholder, 300, merchant_category=MerchantCategory.PARKING, **bill)

    assert get_summary(cardholder)["categories"] == [
        {"type_group": "purchases", "merchant_category": "taxi", "amount_minor": 900},
        {"type_group": "bills", "merchant_category": None, "amount_minor": 700},
        {"type_group": "purchases", "merchant_category": "fuel", "amount_minor": 500},
    ]
