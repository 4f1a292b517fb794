import pytest

from tests.support.payments import (
    BAKCELL_PHONE,
    ELECTRICITY_BILL,
    SUBSCRIBER_NO,
    UNKNOWN_SUBSCRIBER_NO,
    deactivate_biller,
)
from zumrud.billers.models import BillerCategory


def look_up_due(cardholder, subscriber_no=SUBSCRIBER_NO, biller_id="azerishiq"):
    return cardholder.client.get(f"/billers/{biller_id}/due", subscriber_no=subscriber_no)


def test_sample_catalog_has_every_category(cardholder):
    billers = cardholder.client.get("/billers").json["items"]

    assert {biller["category"] for biller in billers} == set(BillerCategory)


def test_inactive_biller_is_not_listed(cardholder):
    deactivate_biller("azersu")

    billers = cardholder.client.get("/billers").json["items"]

    assert "azersu" not in [biller["id"] for biller in billers]


def test_unchanged_catalog_is_not_sent_again(cardholder):
    etag = cardholder.client.get("/billers").headers["ETag"]

    response = cardholder.client.request("GET", "/billers", headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_lookup_gives_the_amount_due_and_a_masked_holder(cardholder, sandbox):
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=4_500)

    assert look_up_due(cardholder).json == {
        "subscriber_no": SUBSCRIBER_NO,
        "holder_name": "Elçin M.",
        "due_minor": 4_500,
    }


def test_prepaid_biller_has_no_amount_due(cardholder):
    assert look_up_due(cardholder, "10AB123", "azparking").json["due_minor"] is None


def test_leading_zeros_are_kept(cardholder):
    assert look_up_due(cardholder, "000000000000123").json["subscriber_no"] == "000000000000123"


@pytest.mark.parametrize("text", ["10-ab-123", " 10 AB\u00a0123 ", "10-АВ-123", "\u200e10AB123"])
def test_identifier_is_accepted_as_people_type_it(cardholder, text):
    assert look_up_due(cardholder, text, "azparking").json["subscriber_no"] == "10AB123"


@pytest.mark.parametrize("text", ["1" * 14, "1" * 16, "١" * 15, "-"])
def test_identifier_outside_the_pattern_is_refused(cardholder, text):
    assert look_up_due(cardholder, text).json["code"] == "invalid_subscriber_no"


def test_unknown_subscriber_is_named(cardholder):
    assert look_up_due(cardholder, UNKNOWN_SUBSCRIBER_NO).json["code"] == "unknown_subscriber"


@pytest.mark.parametrize("mode", ["server_error", "refusal"])
def test_biller_outage_is_named(cardholder, sandbox, mode):
    sandbox.run("set_fault", target="billers", mode=mode)

    assert look_up_due(cardholder).json["code"] == "biller_unavailable"


def test_owner_of_a_mobile_number_cannot_be_looked_up(cardholder):
    assert look_up_due(cardholder, BAKCELL_PHONE, "bakcell").status_code == 404


@pytest.mark.parametrize("biller_id", ["missing", "a%00"])
def test_unknown_biller_is_not_found(cardholder, biller_id):
    assert look_up_due(cardholder, biller_id=biller_id).status_code == 404


def test_lookups_are_rate_limited(cardholder):
    status_codes = [look_up_due(cardholder, "1").status_code for _ in range(61)]

    assert status_codes[-2:] == [422, 429]
