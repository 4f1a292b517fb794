from functools import partial

import pytest

from tests.support.builders import (
    WRONG_PASSCODE_APPROVAL,
    build_cardholder,
    build_completed_debit,
    freeze_card,
)
from tests.support.clients import run_in_parallel
from tests.support.payments import (
    BAKCELL_PHONE,
    MOBILE_NUMBER,
    UNKNOWN_PHONE,
    import_sample_billers,
    save_payee,
    top_up_mobile,
    travel_to_baku_time,
)
from zumrud.transactions.models import TransactionType


@pytest.fixture
def funded_cardholder():
    import_sample_billers()
    return build_cardholder(balance_minor=100_000)


def test_top_up_debits_the_balance(cardholder):
    response = top_up_mobile(cardholder, 1_000)

    assert (response.status_code, response.json["status"]) == (201, "completed")
    assert cardholder.get_balance() == 9_000


def test_top_up_credits_the_line_once(cardholder, sandbox):
    top_up_mobile(cardholder, 1_000)

    assert sandbox.list_records("operator_credits") == [
        {"phone": BAKCELL_PHONE, "operator_id": "bakcell", "amount_minor": 1_000}
    ]


def test_top_up_earns_one_percent_and_data(cardholder):
    transaction = top_up_mobile(cardholder, 1_000).json

    assert (transaction["cashback_minor"], transaction["gb_earned_mb"]) == (10, 100)


def test_unsaved_number_is_the_counterparty(cardholder):
    assert top_up_mobile(cardholder).json["counterparty"] == "+994 55 555 01 42"


def test_saved_number_has_its_nickname_as_the_counterparty(cardholder):
    save_payee(cardholder, "Ana", **MOBILE_NUMBER)

    assert top_up_mobile(cardholder).json["counterparty"] == "Ana"


@pytest.mark.parametrize("text", ["555550142", "(055) 555-01-42", "\u202a+994 55 555 01 42\u202c"])
def test_number_is_accepted_in_any_spelling(cardholder, text):
    assert top_up_mobile(cardholder, subscriber_no=text).json["destination"] == BAKCELL_PHONE


@pytest.mark.parametrize("text", ["0124981234", "050123456", "+79161234567", None])
def test_number_that_is_not_a_local_mobile_is_refused(cardholder, text):
    assert top_up_mobile(cardholder, subscriber_no=text).json["code"] == "invalid_subscriber_no"


@pytest.mark.parametrize("amount_minor", [100, 20_000])
def test_amount_at_a_limit_is_paid(funded_cardholder, amount_minor):
    assert top_up_mobile(funded_cardholder, amount_minor).json["status"] == "completed"


@pytest.mark.parametrize(
    ("amount_minor", "expected_code"),
    [(99, "mobile_amount_too_small"), (20_001, "mobile_amount_too_large")],
)
def test_amount_past_a_limit_is_refused(funded_cardholder, amount_minor, expected_code):
    assert top_up_mobile(funded_cardholder, amount_minor).json["code"] == expected_code


def test_daily_limit_is_inclusive(funded_cardholder):
    build_completed_debit(funded_cardholder, 40_000, type=TransactionType.MOBILE)

    assert top_up_mobile(funded_cardholder, 10_000).json["status"] == "completed"


def test_daily_limit_refusal_names_the_remainder(funded_cardholder):
    build_completed_debit(funded_cardholder, 40_000, type=TransactionType.MOBILE)

    error = top_up_mobile(funded_cardholder, 10_001).json

    assert error["code"] == "mobile_daily_limit_exceeded"
    assert error["details"] == {"limit_minor": 50_000, "remaining_minor": 10_000}


def test_daily_limit_resets_at_midnight_in_baku():
    import_sample_billers()
    with travel_to_baku_time("2027-03-04T23:59"):
        cardholder = build_cardholder(balance_minor=100_000)
        build_completed_debit(cardholder, 50_000, type=TransactionType.MOBILE)

    with travel_to_baku_time("2027-03-05T00:00"):
        assert top_up_mobile(cardholder).json["status"] == "completed"


def test_parallel_top_ups_cannot_exceed_the_daily_limit(funded_cardholder):
    run_in_parallel(*[partial(top_up_mobile, funded_cardholder, 20_000)] * 4)

    assert funded_cardholder.get_balance() == 60_000


def test_top_up_above_the_balance_is_refused(cardholder):
    assert top_up_mobile(cardholder, 10_001).json["code"] == "insufficient_balance"


def test_top_up_is_refused_when_card_is_frozen(cardholder):
    freeze_card(cardholder)

    assert top_up_mobile(cardholder).json["code"] == "card_frozen"


def test_wrong_passcode_does_not_consume_the_key(cardholder):
    body = cardholder.build_payment(1_000, **MOBILE_NUMBER)
    cardholder.client.post("/payments", body | {"approval": WRONG_PASSCODE_APPROVAL})

    assert cardholder.client.post("/payments", body).json["status"] == "completed"


def test_parallel_requests_under_one_key_credit_once(cardholder, sandbox):
    body = cardholder.build_payment(1_000, **MOBILE_NUMBER)

    responses = run_in_parallel(*[partial(cardholder.client.post, "/payments", body)] * 4)

    assert len({response.json["id"] for response in responses}) == 1
    assert len(sandbox.list_records("operator_credits")) == 1
    assert cardholder.get_balance() == 9_000


def test_key_cannot_be_reused_for_another_number(cardholder):
    body = cardholder.build_payment(1_000, **MOBILE_NUMBER)
    cardholder.client.post("/payments", body)

    response = cardholder.client.post("/payments", body | {"subscriber_no": "+994555550143"})

    assert response.json["code"] == "idempotency_key_reused"


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"subscriber_no": UNKNOWN_PHONE}, "unknown_subscriber"),
        ({"biller_id": "nar"}, "wrong_operator"),
    ],
)
def test_operator_refusal_gives_its_reason_and_charges_nothing(cardholder, fields, expected_reason):
    transaction = top_up_mobile(cardholder, **fields).json

    assert (transaction["status"], transaction["failure_reason"]) == ("failed", expected_reason)
    assert cardholder.get_balance() == 10_000
