"""Top-ups and transfers through the API, with the sandbox acquirer's cards."""

from uuid import uuid4

import time_machine

from zumrud.clock import get_current_time
from zumrud.debits.settlement import POLL_DELAY

CHALLENGE_CARD = "4111111111111111"
NO_CHALLENGE_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
EMPTY_CARD = "4000000000009995"
SLOW_PAYOUT_CARD = "4000000000000077"
CVV = "7391"


def build_card(number=CHALLENGE_CARD, **fields):
    return {"number": number, "expiry": "12/49", "cvv": CVV} | fields


def build_topup(amount_minor=5_000, **fields):
    source = {} if "saved_card_id" in fields else {"card": build_card()}
    return {"idempotency_key": str(uuid4()), "amount_minor": amount_minor} | source | fields


def post_topup(cardholder, amount_minor=5_000, **fields):
    return cardholder.client.post("/topups", build_topup(amount_minor, **fields))


def post_transfer(sender, amount_minor, **fields):
    return sender.client.post("/transfers", sender.build_payment(amount_minor, **fields))


def pay_user(sender, recipient, amount_minor, **fields):
    return post_transfer(sender, amount_minor, recipient_id=str(recipient.user.id), **fields)


def save_topup_card(cardholder, **fields):
    """Top up 50 AZN from a card and save it. Return the saved card's id."""
    response = post_topup(cardholder, card=build_card(NO_CHALLENGE_CARD), save_card=True, **fields)
    return response.json["saved_card_id"]


def list_saved_cards(cardholder):
    return cardholder.client.get("/saved-cards").json


def fetch_status_and_reason(cardholder, transaction_id):
    transaction = cardholder.client.get(f"/transactions/{transaction_id}").json
    return transaction["status"], transaction["failure_reason"]


def run_poll(task, delay=POLL_DELAY):
    with time_machine.travel(get_current_time() + delay):
        task()
