import pytest

from tests.support.builders import build_cardholder
from tests.support.history import (
    build_credit,
    build_purchases,
    list_ids,
    list_ids_of_all_pages,
    travel_to,
)
from zumrud.transactions.models import TransactionType


def test_pages_list_every_transaction_once_newest_first(cardholder):
    ids = build_purchases(cardholder, 7)

    assert list_ids_of_all_pages(cardholder, limit=3) == ids[::-1]


def test_pages_list_transactions_with_equal_timestamps_once(cardholder):
    with travel_to("2026-12-10T10:00Z"):
        ids = build_purchases(cardholder, 5)

    assert list_ids_of_all_pages(cardholder, limit=2) == sorted(ids, reverse=True)


def test_pages_of_a_type_group_merge_its_types_by_date(cardholder):
    ids = [
        *build_purchases(cardholder, 3, type=TransactionType.CARD_TRANSFER),
        str(build_credit(cardholder, 100, type=TransactionType.P2P_IN).id),
        *build_purchases(cardholder, 1, type=TransactionType.CARD_TRANSFER),
    ]
    build_purchases(cardholder, 1)

    assert list_ids_of_all_pages(cardholder, type_group="transfers", limit=2) == ids[::-1]


def test_new_transaction_does_not_shift_the_next_page(cardholder):
    ids = build_purchases(cardholder, 4)
    cursor = cardholder.client.get("/transactions", limit=2).json["next_cursor"]

    build_purchases(cardholder, 1)

    assert list_ids(cardholder, cursor=cursor, limit=2) == [ids[1], ids[0]]


def test_full_last_page_has_no_cursor(cardholder):
    build_purchases(cardholder, 2)

    assert cardholder.client.get("/transactions", limit=2).json["next_cursor"] is None


def test_list_omits_transactions_of_other_users(cardholder):
    build_purchases(build_cardholder(), 1)

    assert list_ids(cardholder) == []


def test_cursor_of_another_user_is_not_found(cardholder):
    [foreign_id] = build_purchases(build_cardholder(), 1)

    assert cardholder.client.get("/transactions", cursor=foreign_id).status_code == 404


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("limit", 0),
        ("limit", 101),
        ("cursor", "abc"),
        ("month", "2027-13"),
        ("type_group", "other"),
        ("search", "a" * 101),
        ("search", "a\x00"),
    ],
)
def test_invalid_query_value_is_reported_by_field(cardholder, field_name, value):
    response = cardholder.client.get("/transactions", **{field_name: value})

    assert (response.status_code, list(response.json["details"]["query"])) == (422, [field_name])
