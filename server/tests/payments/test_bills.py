import pytest

from tests.support.builders import freeze_card
from tests.support.payments import (
    ELECTRICITY_BILL,
    SUBSCRIBER_NO,
    UNKNOWN_SUBSCRIBER_NO,
    deactivate_biller,
    pay_bill,
)
from zumrud.billers.service import get_biller
from zumrud.database import db
from zumrud.payments import service
from zumrud.payments.lookups import look_up_due

INVOICE = {"biller_id": "asan", "subscriber_no": "1020304050"}
PARKING = {"biller_id": "azparking", "subscriber_no": "10-AB-123"}
DONATION = {"biller_id": "isti-ocaq", "subscriber_no": None}


@pytest.fixture(autouse=True)
def amounts_due(sandbox):
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=4_500)
    sandbox.run("set_amount_due", **INVOICE, due_minor=3_000)


@pytest.mark.parametrize("amount_minor", [1, 4_500])
def test_debt_is_paid_in_any_part(cardholder, amount_minor):
    pay_bill(cardholder, amount_minor, expected_due_minor=4_500)

    assert cardholder.get_balance() == 10_000 - amount_minor


def test_debt_cannot_be_overpaid(cardholder):
    assert pay_bill(cardholder, 4_501).json["code"] == "amount_above_due"


def test_invoice_is_paid_in_full(cardholder):
    assert pay_bill(cardholder, 3_000, **INVOICE).json["status"] == "completed"


@pytest.mark.parametrize("amount_minor", [2_999, 3_001])
def test_invoice_refuses_another_amount(cardholder, amount_minor):
    assert pay_bill(cardholder, amount_minor, **INVOICE).json["code"] == "invoice_amount_mismatch"


def test_prepaid_biller_takes_any_amount(cardholder):
    assert pay_bill(cardholder, 9_999, **PARKING).json["status"] == "completed"


def test_donation_needs_no_identifier(cardholder):
    transaction = pay_bill(cardholder, **DONATION).json

    assert (transaction["status"], transaction["destination"]) == ("completed", None)


@pytest.mark.parametrize(
    ("bill", "expected_category"),
    [(ELECTRICITY_BILL, "utility"), (PARKING, "parking"), (DONATION, "other_local")],
)
def test_bill_earns_one_percent_in_its_category(cardholder, bill, expected_category):
    transaction = pay_bill(cardholder, 2_000, **bill).json

    assert transaction["merchant_category"] == expected_category
    assert transaction["cashback_minor"] == 20


def test_transaction_names_the_biller_and_the_subscriber(cardholder):
    expected_fields = {
        "type": "bill",
        "counterparty": "Azərişıq",
        "biller_id": "azerishiq",
        "biller_category": "utilities",
        "destination": SUBSCRIBER_NO,
    }

    assert pay_bill(cardholder).json.items() >= expected_fields.items()


def test_amount_changed_since_the_lookup_is_refused_with_the_new_one(cardholder):
    error = pay_bill(cardholder, 4_000, expected_due_minor=4_000).json

    assert (error["code"], error["details"]) == ("amount_due_changed", {"due_minor": 4_500})


def test_paid_bill_has_nothing_due(cardholder):
    pay_bill(cardholder, 4_500)

    assert pay_bill(cardholder, 4_500, expected_due_minor=4_500).json["code"] == "nothing_due"


def test_retry_of_a_paid_bill_returns_the_first_payment(cardholder):
    body = cardholder.build_payment(4_500, **ELECTRICITY_BILL, expected_due_minor=4_500)
    first_id = cardholder.client.post("/payments", body).json["id"]

    assert cardholder.client.post("/payments", body).json["id"] == first_id


def test_bill_with_a_pending_payment_is_not_paid_twice(cardholder, sandbox):
    sandbox.run("hold_biller_payments", subscriber_no=SUBSCRIBER_NO)
    pay_bill(cardholder, 4_500)

    assert pay_bill(cardholder, 4_500).json["code"] == "payment_in_progress"


def test_bill_that_is_paid_during_the_lookup_is_not_paid_twice(cardholder, monkeypatch):
    stale_lookup = look_up_due(get_biller("azerishiq"), SUBSCRIBER_NO)
    pay_bill(cardholder, 4_500)
    monkeypatch.setattr(service, "look_up_due", lambda biller, subscriber_no: stale_lookup)

    assert pay_bill(cardholder, 4_500).json["code"] == "payment_in_progress"


def test_unknown_subscriber_is_refused(cardholder):
    response = pay_bill(cardholder, subscriber_no=UNKNOWN_SUBSCRIBER_NO)

    assert response.json["code"] == "unknown_subscriber"


def test_biller_outage_is_refused_before_any_debit(cardholder, sandbox):
    sandbox.run("set_fault", target="billers", mode="server_error")

    response = pay_bill(cardholder)

    assert (response.json["code"], cardholder.get_balance()) == ("biller_unavailable", 10_000)


def test_refusal_stays_refused_under_its_key(cardholder, sandbox):
    body = cardholder.build_payment(1_000, **ELECTRICITY_BILL)
    sandbox.run("set_fault", target="billers", mode="server_error")
    cardholder.client.post("/payments", body)
    sandbox.run("clear_faults")

    assert cardholder.client.post("/payments", body).json["code"] == "biller_unavailable"


def test_bill_is_refused_when_card_is_frozen(cardholder):
    freeze_card(cardholder)

    assert pay_bill(cardholder).json["code"] == "card_frozen"


def test_inactive_biller_is_refused(cardholder):
    deactivate_biller("azparking")

    assert pay_bill(cardholder, **PARKING).json["code"] == "biller_inactive"


def test_unknown_biller_is_not_found(cardholder):
    assert pay_bill(cardholder, biller_id="missing").status_code == 404


def test_retry_returns_the_payment_after_the_billers_pattern_changes(cardholder):
    body = cardholder.build_payment(100, **ELECTRICITY_BILL)
    first = cardholder.client.post("/payments", body)
    get_biller(body["biller_id"]).identifier_pattern = "[0-9]{4}"
    db.session.commit()

    assert cardholder.client.post("/payments", body).json["id"] == first.json["id"]
