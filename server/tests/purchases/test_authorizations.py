from datetime import timedelta

import pytest
import time_machine

from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from tests.support.purchases import (
    build_cleared_purchase,
    build_purchase,
    close_account_and_card,
    list_transactions,
)
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.purchases.tasks import release_authorizations
from zumrud.transactions.models import TransactionStatus, TransactionType
from zumrud.users.models import KycStatus


def test_approved_authorization_debits_the_amount(cardholder):
    response = build_purchase(cardholder, 2_000).authorize()

    assert response.json == {"is_approved": True, "decline_reason": None}
    assert cardholder.get_balance() == 8_000


def test_authorization_grants_no_bonuses(cardholder):
    purchase = build_purchase(cardholder, 2_000)

    purchase.authorize()

    assert purchase.get_transaction().cashback_minor == 0


@pytest.mark.parametrize(
    ("amount_minor", "expected_reason"), [(10_000, None), (10_001, "insufficient_balance")]
)
def test_balance_limits_the_amount(cardholder, amount_minor, expected_reason):
    response = build_purchase(cardholder, amount_minor).authorize()

    assert response.json["decline_reason"] == expected_reason


@pytest.mark.parametrize(
    ("switch", "channel", "expected_reason"),
    [
        ("online_enabled", "online", "online_disabled"),
        ("online_enabled", "contactless", None),
        ("contactless_enabled", "contactless", "contactless_disabled"),
        ("contactless_enabled", "online", None),
        ("contactless_enabled", "chip", None),
    ],
)
def test_switch_declines_only_its_channel(cardholder, switch, channel, expected_reason):
    cardholder.client.patch("/card", {switch: False})

    response = build_purchase(cardholder, channel=channel).authorize()

    assert response.json["decline_reason"] == expected_reason


def test_freeze_is_reported_before_a_switch(cardholder):
    cardholder.client.patch("/card", {"contactless_enabled": False})
    freeze_card(cardholder)

    assert build_purchase(cardholder).authorize().json["decline_reason"] == "card_frozen"


def test_withdrawn_verification_declines(cardholder):
    cardholder.user.kyc_status = KycStatus.REJECTED
    db.session.commit()

    assert build_purchase(cardholder).authorize().json["decline_reason"] == "kyc_not_approved"


def test_closed_card_declines():
    cardholder = build_cardholder()
    close_account_and_card(cardholder)

    assert build_purchase(cardholder).authorize().json["decline_reason"] == "card_unavailable"


def test_decline_is_listed_with_its_reason(cardholder):
    freeze_card(cardholder)

    build_purchase(cardholder).authorize()

    transaction = cardholder.client.get("/account").json["recent_transactions"][0]
    assert (transaction["status"], transaction["failure_reason"]) == ("failed", "card_frozen")


def test_repeated_decline_notifies_once_with_its_reason(cardholder, sandbox):
    freeze_card(cardholder)
    purchase = build_purchase(cardholder, 2_000)

    purchase.authorize()
    purchase.authorize()

    [push] = sandbox.list_records("pushes")
    assert push["body"] == "Məhəllə Market: 20.00\u00a0₼. Your card is frozen."


def test_repeated_decline_stays_declined_after_unfreezing(cardholder):
    freeze_card(cardholder)
    purchase = build_purchase(cardholder)
    purchase.authorize()
    cardholder.client.post("/card/unfreeze", {"approval": cardholder.approval})

    assert purchase.authorize().json["decline_reason"] == "card_frozen"


def test_parallel_deliveries_debit_once(cardholder):
    purchase = build_purchase(cardholder, 2_000)

    responses = run_in_parallel(purchase.authorize, purchase.authorize)

    assert [response.json["is_approved"] for response in responses] == [True, True]
    assert cardholder.get_balance() == 8_000


def test_parallel_purchases_cannot_overdraw(cardholder):
    first, second = build_purchase(cardholder, 6_000), build_purchase(cardholder, 6_000)

    run_in_parallel(first.authorize, second.authorize)

    assert cardholder.get_balance() == 4_000


def test_card_verification_creates_no_transaction(cardholder):
    response = build_purchase(cardholder, 0, channel="online").authorize()

    assert response.json["is_approved"] is True
    assert list_transactions(TransactionType.PURCHASE) == []


def test_repeated_void_returns_the_amount_once(cardholder):
    purchase = build_purchase(cardholder)
    purchase.authorize()

    purchase.void()
    purchase.void()

    assert cardholder.get_balance() == 10_000
    assert purchase.get_transaction().failure_reason == "purchase_voided"


def test_authorization_after_its_void_debits_nothing(cardholder):
    purchase = build_purchase(cardholder)
    purchase.void()

    purchase.authorize()

    assert cardholder.get_balance() == 10_000


def test_void_after_clearing_is_ignored(cardholder):
    purchase = build_cleared_purchase(cardholder)

    purchase.void()

    assert purchase.get_transaction().status == TransactionStatus.COMPLETED


@pytest.mark.parametrize(
    ("age", "expected_balance_minor"),
    [(timedelta(days=6, hours=23), 8_000), (timedelta(7), 10_000)],
)
def test_authorization_is_released_after_seven_days(cardholder, age, expected_balance_minor):
    build_purchase(cardholder, 2_000).authorize()

    with time_machine.travel(get_current_time() + age):
        release_authorizations()
        release_authorizations()

    assert cardholder.get_balance() == expected_balance_minor


def test_release_notifies_the_user(cardholder, sandbox):
    build_purchase(cardholder).authorize()

    with time_machine.travel(get_current_time() + timedelta(days=8)):
        release_authorizations()

    [push] = sandbox.list_records("pushes")
    assert push["kind"] == "purchase_released"
