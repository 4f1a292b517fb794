from functools import partial

import pytest
import time_machine

from tests.support.bank_cards import DECLINED_CARD, SLOW_PAYOUT_CARD, pay_user, post_transfer
from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from zumrud.transactions.models import TransactionType
from zumrud.transfers.rules import calculate_transfer_fee


def build_sender_above_limit():
    return build_cardholder(balance_minor=2_000_000)


def get_quote(sender, transfer_type, amount_minor):
    body = {"type": transfer_type, "amount_minor": amount_minor}
    return sender.client.post("/transfers/quote", body).json


@pytest.mark.parametrize(
    ("amount_minor", "fee_minor"),
    [(1, 50), (4_000, 50), (5_099, 50), (5_100, 51), (15_099, 150), (500_000, 5_000)],
)
def test_card_fee_is_one_percent_rounded_down_with_a_minimum(amount_minor, fee_minor):
    assert calculate_transfer_fee(TransactionType.CARD_TRANSFER, amount_minor) == fee_minor


@pytest.mark.parametrize(("amount_minor", "status_code"), [(200_000, 201), (200_001, 422)])
def test_limit_includes_pending_payouts_without_fees(recipient, amount_minor, status_code):
    sender = build_sender_above_limit()
    post_transfer(sender, 300_000, card_number=SLOW_PAYOUT_CARD)

    assert pay_user(sender, recipient, amount_minor).status_code == status_code


def test_refusal_says_what_is_left(recipient):
    sender = build_sender_above_limit()
    pay_user(sender, recipient, 450_000)

    refusal = post_transfer(sender, 50_001, card_number=SLOW_PAYOUT_CARD).json

    assert refusal["code"] == "transfer_limit_exceeded"
    assert refusal["details"] == {"remaining_minor": 50_000}


def test_failed_transfer_does_not_use_the_limit(sender, recipient):
    post_transfer(sender, 4_000, card_number=DECLINED_CARD)
    pay_user(sender, recipient, 1_000)

    limit = sender.client.get("/transfers/limit").json

    assert (limit["used_minor"], limit["remaining_minor"]) == (1_000, 499_000)


def test_limit_resets_at_midnight_in_baku(recipient):
    with time_machine.travel("2027-01-10T19:58Z") as clock:
        sender = build_sender_above_limit()
        pay_user(sender, recipient, 500_000)
        clock.move_to("2027-01-10T20:00Z")

        response = pay_user(sender, recipient, 500_000)

    assert response.status_code == 201


def test_parallel_transfers_cannot_exceed_the_limit(recipient):
    sender = build_sender_above_limit()
    bodies = [sender.build_payment(300_000, recipient_id=str(recipient.user.id)) for _ in range(3)]

    run_in_parallel(*[partial(sender.client.post, "/transfers", body) for body in bodies])

    assert recipient.get_balance() == 300_000


@pytest.mark.parametrize(
    ("transfer_type", "expected"), [("p2p_out", (0, 6_000)), ("card_transfer", (50, 5_950))]
)
def test_quote_has_the_fee_and_the_balance_after(sender, transfer_type, expected):
    quote = get_quote(sender, transfer_type, 4_000)

    assert (quote["fee_minor"], quote["balance_after_minor"]) == expected


def test_quote_refuses_when_the_fee_exceeds_the_balance(sender):
    assert get_quote(sender, "card_transfer", 10_000)["refusal"]["code"] == "insufficient_balance"


def test_quote_refuses_when_card_is_frozen(sender):
    freeze_card(sender)

    assert get_quote(sender, "p2p_out", 100)["refusal"]["code"] == "card_frozen"


def test_quote_of_another_transaction_type_is_refused(sender):
    assert get_quote(sender, "bill", 100)["code"] == "validation_failed"
