from uuid import uuid4

import pytest

from tests.support.builders import build_completed_debit
from tests.support.cases import load_cases
from tests.support.history import build_purchases, list_ids, travel_to
from zumrud.history.filters import GROUP_BY_TYPE
from zumrud.transactions.models import MerchantCategory, TransactionType


def test_every_transaction_type_has_a_group():
    assert set(GROUP_BY_TYPE) == set(TransactionType)


def test_type_group_selects_its_types(cardholder):
    bill_ids = build_purchases(cardholder, 1, type=TransactionType.BILL)
    build_purchases(cardholder, 1)

    assert list_ids(cardholder, type_group="bills") == bill_ids


@pytest.mark.parametrize(
    ("timestamp", "expected_count"),
    [
        ("2026-10-31T19:59:59Z", 0),
        ("2026-10-31T20:00:00Z", 1),
        ("2026-11-30T19:59:59Z", 1),
        ("2026-11-30T20:00:00Z", 0),
    ],
)
def test_month_follows_baku_time(cardholder, timestamp, expected_count):
    with travel_to(timestamp):
        build_purchases(cardholder, 1)

    assert len(list_ids(cardholder, month="2026-11")) == expected_count


def test_bonus_month_selects_the_payments_that_earned_in_it(cardholder):
    with travel_to("2026-11-10T10:00Z"):
        earning_ids = build_purchases(cardholder, 1, cashback_rate_bp=500)
        build_purchases(cardholder, 1)

    assert list_ids(cardholder, bonus_month="2026-11") == earning_ids


@pytest.mark.parametrize(
    "fields",
    [
        {"merchant_category": MerchantCategory.FUEL},
        {"partner_id": uuid4()},
        {"biller_id": "azerisiq"},
        {"destination": "+994555550142"},
    ],
)
def test_field_filter_selects_equal_values(cardholder, fields):
    matching_ids = build_purchases(cardholder, 1, **fields)
    build_purchases(cardholder, 1)

    assert list_ids(cardholder, **fields) == matching_ids


def test_filters_combine(cardholder):
    matching_ids = build_purchases(cardholder, 1, type=TransactionType.BILL, counterparty="Azərsu")
    build_purchases(cardholder, 1, type=TransactionType.BILL, counterparty="Azəriqaz")
    build_purchases(cardholder, 1, counterparty="Azərsu")

    assert list_ids(cardholder, type_group="bills", search="azersu") == matching_ids


@pytest.mark.parametrize(("counterparty", "search"), load_cases("search-keys"))
def test_search_matches_any_spelling(cardholder, counterparty, search):
    matching_ids = build_purchases(cardholder, 1, counterparty=counterparty)
    build_purchases(cardholder, 1)

    assert list_ids(cardholder, search=search) == matching_ids


def test_search_matches_words_of_the_name_and_note_in_any_order(cardholder):
    matching_ids = build_purchases(cardholder, 1, counterparty="Rəşad H.", note="For the tickets")
    build_purchases(cardholder, 1, counterparty="Rəşad H.")

    assert list_ids(cardholder, search="tickets rashad") == matching_ids


@pytest.mark.parametrize("search", ["055 555 01 42", "+994 (0)55 555-01-42", "055 555", "01 42"])
def test_search_matches_a_phone_number_in_any_format(cardholder, search):
    matching_ids = build_purchases(cardholder, 1, destination="+994555550142")
    build_purchases(cardholder, 1, destination="+994501234567")

    assert list_ids(cardholder, search=search) == matching_ids


@pytest.mark.parametrize("search", ["40", "40.00", "40,5", "40.50"])
def test_search_matches_the_amount_with_or_without_the_fee(cardholder, search):
    transaction = build_completed_debit(cardholder, 4_000, fee_minor=50)
    build_purchases(cardholder, 1)

    assert list_ids(cardholder, search=search) == [str(transaction.id)]


@pytest.mark.parametrize("search", ["%", "_", "\\", "' OR 1=1 --", "🙂"])
def test_search_treats_symbols_as_text(cardholder, search):
    build_purchases(cardholder, 1)

    assert list_ids(cardholder, search=search) == []


def test_blank_search_matches_everything(cardholder):
    ids = build_purchases(cardholder, 1)

    assert list_ids(cardholder, search="  ") == ids
