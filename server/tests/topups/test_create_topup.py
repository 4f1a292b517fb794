from functools import partial

import pytest
import time_machine
from marshmallow import ValidationError

from tests.support.bank_cards import (
    DECLINED_CARD,
    EMPTY_CARD,
    NO_CHALLENGE_CARD,
    build_card,
    build_topup,
    post_topup,
    save_topup_card,
)
from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from zumrud.database import db
from zumrud.topups.schemas import CardExpiry
from zumrud.users.models import KycStatus


def test_new_card_waits_for_three_d_secure(cardholder):
    response = post_topup(cardholder)

    assert (response.status_code, response.json["status"]) == (201, "pending")
    assert cardholder.get_balance() == 0


@pytest.mark.parametrize("amount_minor", [100, 500_000])
def test_topup_credits_the_amount_with_no_fee(cardholder, amount_minor):
    response = post_topup(cardholder, amount_minor, card=build_card(NO_CHALLENGE_CARD))

    assert (cardholder.get_balance(), response.json["fee_minor"]) == (amount_minor, 0)


@pytest.mark.parametrize("amount_minor", [99, 500_001, 0, -100, 100.5, "100", None])
def test_amount_outside_the_range_is_refused(cardholder, amount_minor):
    response = post_topup(cardholder, amount_minor)

    assert "amount_minor" in response.json["details"]["json"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("number", "4111111111111112"),
        ("expiry", "13/49"),
        ("expiry", "01/20"),
        ("expiry", 1249),
        ("cvv", "12"),
        ("cvv", "123\n"),
        ("cvv", "١٢٣"),
    ],
)
def test_invalid_card_field_is_named(cardholder, field, value):
    response = post_topup(cardholder, card=build_card(**{field: value}))

    assert list(response.json["details"]["json"]["card"]) == [field]


@pytest.mark.parametrize("text", ["03/49", "3/49", "0349", "03 / 2049", "03-49", "03.49"])
def test_expiry_is_read_in_common_spellings(text):
    assert CardExpiry().deserialize(text) == "03/49"


@time_machine.travel("2027-01-31T19:59Z")
def test_card_is_valid_through_its_expiry_month():
    assert CardExpiry().deserialize("01/27") == "01/27"


@time_machine.travel("2027-01-31T20:00Z")
def test_card_expires_at_midnight_in_baku():
    with pytest.raises(ValidationError, match="expired"):
        CardExpiry().deserialize("01/27")


def test_typed_and_saved_card_together_are_refused(cardholder):
    response = post_topup(cardholder, card=build_card(), saved_card_id=save_topup_card(cardholder))

    assert response.json["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("number", "reason"),
    [(DECLINED_CARD, "card_declined"), (EMPTY_CARD, "card_insufficient_funds")],
)
def test_declined_card_fails_with_its_reason(cardholder, number, reason):
    response = post_topup(cardholder, card=build_card(number))

    assert (response.json["status"], response.json["failure_reason"]) == ("failed", reason)


def test_acquirer_refusal_fails_the_topup(cardholder, sandbox):
    sandbox.run("set_fault", target="acquirer", mode="refusal", path_contains="/charges")

    assert post_topup(cardholder).json["failure_reason"] == "provider_refused"


def test_tokenization_outage_creates_no_transaction(cardholder, sandbox):
    sandbox.run("set_fault", target="acquirer", mode="server_error")

    response = post_topup(cardholder)

    assert response.status_code == 503
    assert cardholder.client.get("/transactions").json["items"] == []


def test_zumrud_card_cannot_fund_a_topup(cardholder, sandbox):
    details = sandbox.run("get_card_details", phone=build_cardholder().user.phone)

    response = post_topup(cardholder, card=build_card(details["card_number"]))

    assert response.json["code"] == "own_issuer_card"


def test_frozen_card_still_receives_a_topup(cardholder):
    freeze_card(cardholder)

    post_topup(cardholder, card=build_card(NO_CHALLENGE_CARD))

    assert cardholder.get_balance() == 5_000


def test_topup_is_refused_without_kyc_approval(cardholder):
    cardholder.user.kyc_status = KycStatus.REJECTED
    db.session.commit()

    assert post_topup(cardholder).json["code"] == "kyc_not_approved"


def test_parallel_requests_under_one_key_charge_once(cardholder, sandbox):
    body = build_topup(card=build_card(NO_CHALLENGE_CARD))
    send_request = partial(cardholder.client.post, "/topups", body)

    first, second = run_in_parallel(send_request, send_request)

    assert first.json["id"] == second.json["id"]
    assert (len(sandbox.list_records("charges")), cardholder.get_balance()) == (1, 5_000)


def test_retry_returns_the_topup_after_its_saved_card_is_deleted(cardholder):
    body = build_topup(saved_card_id=save_topup_card(cardholder))
    first = cardholder.client.post("/topups", body)
    cardholder.client.delete(f"/saved-cards/{body['saved_card_id']}")

    assert cardholder.client.post("/topups", body).json["id"] == first.json["id"]


@pytest.mark.parametrize("mode", ["refusal", "server_error"])
def test_retry_returns_the_topup_although_tokenization_fails(cardholder, sandbox, mode):
    body = build_topup(card=build_card(NO_CHALLENGE_CARD))
    first = cardholder.client.post("/topups", body)
    sandbox.run("set_fault", target="acquirer", mode=mode)

    assert cardholder.client.post("/topups", body).json["id"] == first.json["id"]


def test_another_amount_under_the_same_key_is_refused(cardholder):
    body = build_topup()
    cardholder.client.post("/topups", body)

    response = cardholder.client.post("/topups", body | {"amount_minor": 6_000})

    assert response.json["code"] == "idempotency_key_reused"


@pytest.mark.parametrize(("amount_minor", "status"), [(50_000, "completed"), (50_001, "pending")])
def test_bank_may_ask_a_saved_card_for_three_d_secure(
    cardholder, sandbox, pending_id, amount_minor, status
):
    sandbox.run("decide_challenge", transaction_id=pending_id)
    [card] = cardholder.client.get("/saved-cards").json

    response = post_topup(cardholder, amount_minor, saved_card_id=card["id"])

    assert response.json["status"] == status


def test_another_users_saved_card_is_refused(cardholder):
    response = post_topup(cardholder, saved_card_id=save_topup_card(build_cardholder()))

    assert response.json["code"] == "saved_card_not_found"


def test_twenty_first_topup_in_an_hour_is_rate_limited(cardholder):
    responses = [post_topup(cardholder, 0) for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
