"""Providers repeat and reorder their deliveries, and only a fresh, signed one may move money."""

import json
from datetime import timedelta
from functools import partial
from itertools import permutations
from pathlib import Path

import pytest
import time_machine

from dev.sandbox.providers import build_webhook_headers
from tests.support.builders import build_cardholder
from tests.support.clients import run_in_parallel
from tests.support.provider_payments import CARD_TOPUP, DEBITS, PROVIDER_PAYMENTS, get_payment_name
from tests.support.purchases import build_purchase
from zumrud.clock import get_current_time

OPENING_BALANCE_MINOR = 50_000
OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
WEBHOOK_PATHS = [
    path for path in json.loads(OPENAPI_PATH.read_bytes())["paths"] if path.startswith("/webhooks/")
]


def build_unsigned_headers(body):
    return {"Content-Type": "application/json"}


def build_headers_of_another_body(body):
    return build_webhook_headers(body + " ")


def build_stale_headers(body):
    with time_machine.travel(get_current_time() - timedelta(minutes=6)):
        return build_webhook_headers(body)


INVALID_HEADER_BUILDERS = [
    build_unsigned_headers,
    build_headers_of_another_body,
    build_stale_headers,
]


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=OPENING_BALANCE_MINOR)


def deliver_statuses(client, payment, payment_id, statuses):
    for status in statuses:
        response = client.post_webhook(payment.webhook_path, {"id": payment_id, "status": status})
        assert response.status_code == 204


def deliver_purchase_events(purchase, kinds):
    fields_by_kind = {
        "clearings": {"amount_minor": 2_400},
        "refunds": {"amount_minor": 1_000, "refund_id": "refund-1"},
    }
    for kind in kinds:
        assert purchase.send_event(kind, **fields_by_kind.get(kind, {})).status_code in (200, 204)


def get_balance_and_cashback(cardholder):
    account = cardholder.client.get("/account").json
    return account["balance_minor"], account["bonuses"]["cashback_minor"]


@pytest.mark.parametrize("build_headers", INVALID_HEADER_BUILDERS)
@pytest.mark.parametrize("path", WEBHOOK_PATHS)
def test_webhook_without_a_fresh_signature_is_rejected(anonymous_client, path, build_headers):
    response = anonymous_client.request("POST", path, data="{}", headers=build_headers("{}"))

    assert (response.status_code, response.json["code"]) == (401, "invalid_webhook")


@pytest.mark.parametrize("build_headers", INVALID_HEADER_BUILDERS)
def test_rejected_webhook_credits_nothing(anonymous_client, cardholder, sandbox, build_headers):
    body = json.dumps({"id": CARD_TOPUP.create_pending(cardholder, sandbox), "status": "succeeded"})

    anonymous_client.request(
        "POST", CARD_TOPUP.webhook_path, data=body, headers=build_headers(body)
    )

    assert cardholder.get_balance() == OPENING_BALANCE_MINOR


@pytest.mark.parametrize("payment", PROVIDER_PAYMENTS, ids=get_payment_name)
@pytest.mark.parametrize(("status", "expected_count"), [("succeeded", 1), ("failed", 0)])
def test_outcome_delivered_in_parallel_applies_and_notifies_once(
    anonymous_client, cardholder, sandbox, payment, status, expected_count
):
    event = {"id": payment.create_pending(cardholder, sandbox), "status": status}

    run_in_parallel(*[partial(anonymous_client.post_webhook, payment.webhook_path, event)] * 4)

    expected_change_minor = payment.balance_change_minor * expected_count
    assert cardholder.get_balance() == OPENING_BALANCE_MINOR + expected_change_minor
    assert len(sandbox.list_records("pushes")) == 1


@pytest.mark.parametrize("payment", DEBITS, ids=get_payment_name)
@pytest.mark.parametrize(
    "statuses", list(permutations(["pending", "succeeded", "reversed"])), ids="-".join
)
def test_reversed_debit_is_returned_once_in_any_order(
    anonymous_client, cardholder, sandbox, payment, statuses
):
    payment_id = payment.create_pending(cardholder, sandbox)

    deliver_statuses(anonymous_client, payment, payment_id, statuses * 2)

    assert get_balance_and_cashback(cardholder) == (OPENING_BALANCE_MINOR, 0)


@pytest.mark.parametrize("payment", PROVIDER_PAYMENTS, ids=get_payment_name)
def test_late_events_do_not_undo_a_success(anonymous_client, cardholder, sandbox, payment):
    payment_id = payment.create_pending(cardholder, sandbox)

    deliver_statuses(anonymous_client, payment, payment_id, ["succeeded", "pending", "failed"])

    assert cardholder.get_balance() == OPENING_BALANCE_MINOR + payment.balance_change_minor


@pytest.mark.parametrize(
    "kinds", list(permutations(["authorizations", "voids", "clearings", "refunds"])), ids="-".join
)
def test_purchase_events_give_one_result_in_any_order(cardholder, kinds):
    """20 AZN is authorized and voided, yet clears for 24 AZN, of which 10 AZN is refunded."""
    purchase = build_purchase(cardholder, 2_000)

    deliver_purchase_events(purchase, kinds * 2)

    assert get_balance_and_cashback(cardholder) == (OPENING_BALANCE_MINOR - 1_400, 70)


def test_cash_in_delivered_in_parallel_credits_once(anonymous_client, cardholder):
    receipt = {
        "receipt_id": "receipt-1",
        "terminal_id": "T-1001",
        "recipient_id": str(cardholder.user.id),
        "amount_minor": 1_000,
    }
    deliver_receipt = partial(
        anonymous_client.post_webhook, "/webhooks/terminals/cash-ins", receipt
    )

    responses = run_in_parallel(*[deliver_receipt] * 4)

    assert {response.status_code for response in responses} == {204}
    assert cardholder.get_balance() == OPENING_BALANCE_MINOR + 1_000
