from uuid import uuid4

import pytest

from dev.seed.catalogs import import_catalog
from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from tests.support.purchases import close_account_and_card
from zumrud.database import db
from zumrud.users.models import KycStatus

PHONE = "+994501234567"


@pytest.fixture
def cardholder():
    return build_cardholder(PHONE)


@pytest.fixture
def send_validation(anonymous_client, cardholder):
    def send_event(phone=PHONE, amount_minor=5_000):
        event = {"phone": phone, "amount_minor": amount_minor}
        return anonymous_client.post_webhook("/webhooks/terminals/validations", event)

    return send_event


@pytest.fixture
def send_receipt(anonymous_client, cardholder):
    receipt = {
        "receipt_id": "rcp_1",
        "terminal_id": "T-1001",
        "recipient_id": str(cardholder.user.id),
        "amount_minor": 5_000,
    }

    def send_event(**fields):
        return anonymous_client.post_webhook("/webhooks/terminals/cash-ins", receipt | fields)

    return send_event


def get_latest_transaction(cardholder):
    return cardholder.client.get("/account").json["recent_transactions"][0]


@pytest.mark.parametrize("phone", [PHONE, "0501234567", "50 123 45 67"])
def test_validation_names_the_recipient(cardholder, send_validation, phone):
    response = send_validation(phone)

    assert response.json == {"recipient_id": str(cardholder.user.id), "masked_name": "Aysel M."}


@pytest.mark.parametrize("phone", ["+994509999999", "0124981234", "abc"])
def test_validation_refuses_a_number_without_an_account(send_validation, phone):
    assert send_validation(phone).json["code"] == "recipient_not_found"


def test_validation_refuses_an_unverified_user(cardholder, send_validation):
    cardholder.user.kyc_status = KycStatus.PENDING
    db.session.commit()

    assert send_validation().json["code"] == "recipient_not_found"


def test_malformed_number_does_not_match_a_user_without_a_number(cardholder, send_validation):
    cardholder.user.phone = None
    db.session.commit()

    assert send_validation("abc").json["code"] == "recipient_not_found"


@pytest.mark.parametrize(
    ("amount_minor", "expected_code"),
    [(99, "amount_out_of_range"), (100, None), (500_000, None), (500_001, "amount_out_of_range")],
)
def test_validation_limits_the_amount(send_validation, amount_minor, expected_code):
    assert send_validation(amount_minor=amount_minor).json.get("code") == expected_code


def test_cash_is_credited_without_fee_or_cashback(cardholder, send_receipt):
    send_receipt()

    transaction = get_latest_transaction(cardholder)
    assert (transaction["fee_minor"], transaction["cashback_minor"]) == (0, 0)
    assert cardholder.get_balance() == 5_000


def test_topup_is_named_after_its_terminal(app, cardholder, send_receipt):
    import_catalog(app, "terminals")

    send_receipt()

    assert get_latest_transaction(cardholder)["counterparty"] == "28 May metrosu"


def test_parallel_deliveries_credit_and_notify_once(cardholder, send_receipt, sandbox):
    run_in_parallel(send_receipt, send_receipt)

    [push] = sandbox.list_records("pushes")
    assert (push["kind"], cardholder.get_balance()) == ("cash_received", 5_000)


def test_receipt_id_with_another_amount_is_refused(send_receipt):
    send_receipt()

    assert send_receipt(amount_minor=6_000).json["code"] == "receipt_id_reused"


def test_receipt_for_an_unknown_recipient_is_refused(send_receipt):
    assert send_receipt(recipient_id=str(uuid4())).json["code"] == "recipient_not_found"


def test_cash_reaches_a_frozen_card(cardholder, sandbox):
    freeze_card(cardholder)

    sandbox.run("pay_cash_in", phone=PHONE, amount_minor=5_000)

    assert cardholder.get_balance() == 5_000


def test_cash_after_closure_posts_to_suspense(cardholder, send_receipt, sent_mails):
    close_account_and_card(cardholder)

    send_receipt()

    assert (len(sent_mails), cardholder.get_balance()) == (1, 0)


@pytest.mark.parametrize("kind", ["validations", "cash-ins"])
def test_unsigned_event_is_refused(anonymous_client, kind):
    response = anonymous_client.post(f"/webhooks/terminals/{kind}", {})

    assert response.json["code"] == "invalid_webhook"
