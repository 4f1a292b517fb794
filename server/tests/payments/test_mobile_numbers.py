import pytest

from tests.support.builders import build_cardholder
from tests.support.payments import BAKCELL_PHONE, MOBILE_NUMBER, save_payee, top_up_mobile


def look_up_number(cardholder, phone):
    return cardholder.client.get("/mobile-numbers/lookup", phone=phone).json


def list_phones(cardholder):
    return [number["phone"] for number in cardholder.client.get("/mobile-numbers").json["items"]]


@pytest.mark.parametrize(
    ("prefix", "expected_operator_id"),
    [
        ("10", "azercell"),
        ("50", "azercell"),
        ("51", "azercell"),
        ("55", "bakcell"),
        ("99", "bakcell"),
        ("70", "nar"),
        ("77", "nar"),
        ("60", "naxtel"),
    ],
)
def test_prefix_suggests_the_operator(cardholder, prefix, expected_operator_id):
    assert look_up_number(cardholder, f"0{prefix}5550142")["operator_id"] == expected_operator_id


def test_operator_that_accepted_a_top_up_is_remembered(cardholder, sandbox):
    sandbox.run("port_number", phone=BAKCELL_PHONE, operator_id="nar")

    top_up_mobile(cardholder, biller_id="nar")

    assert look_up_number(cardholder, BAKCELL_PHONE)["operator_id"] == "nar"


def test_operator_that_refused_a_top_up_is_not_remembered(cardholder):
    top_up_mobile(cardholder, biller_id="nar")

    assert look_up_number(cardholder, BAKCELL_PHONE)["operator_id"] == "bakcell"


def test_saved_number_follows_the_operator_that_accepted_a_top_up(cardholder, sandbox):
    payee_id = save_payee(cardholder, "Ana", **MOBILE_NUMBER).json["id"]
    sandbox.run("port_number", phone=BAKCELL_PHONE, operator_id="nar")

    top_up_mobile(cardholder, biller_id="nar")

    assert cardholder.client.get(f"/payees/{payee_id}").json["biller"]["id"] == "nar"


def test_number_has_its_last_amount(cardholder):
    top_up_mobile(cardholder, 500)
    top_up_mobile(cardholder, 300)

    assert look_up_number(cardholder, BAKCELL_PHONE)["last_amount_minor"] == 300


def test_number_that_is_no_longer_recent_keeps_its_last_amount(cardholder, monkeypatch):
    monkeypatch.setattr("zumrud.transactions.lookups.RECENT_PAYMENT_COUNT", 1)
    top_up_mobile(cardholder, 500)
    top_up_mobile(cardholder, 300, subscriber_no="+994555550143")

    assert look_up_number(cardholder, BAKCELL_PHONE)["last_amount_minor"] == 500


def test_another_users_top_up_is_not_remembered(cardholder):
    top_up_mobile(cardholder, 500)

    assert look_up_number(build_cardholder(), BAKCELL_PHONE)["last_amount_minor"] is None


def test_list_has_the_own_number_then_recent_then_saved_ones(cardholder):
    save_payee(cardholder, "Nigar", biller_id="nar", subscriber_no="+994705550177")
    top_up_mobile(cardholder, subscriber_no="+994555550101")
    top_up_mobile(cardholder, subscriber_no="+994555550102")

    assert list_phones(cardholder) == [
        cardholder.user.phone,
        "+994555550102",
        "+994555550101",
        "+994705550177",
    ]


def test_saved_and_recent_number_is_listed_once(cardholder):
    save_payee(cardholder, "Ana", **MOBILE_NUMBER)
    top_up_mobile(cardholder)

    assert list_phones(cardholder) == [cardholder.user.phone, BAKCELL_PHONE]
