"""The acquirer. A card's number selects its behaviour; a token keeps only that and a digest."""

from typing import Literal
from uuid import UUID, uuid4

from flask import abort, request, url_for

from dev.sandbox.controls import register_control, register_table
from dev.sandbox.providers import create_provider_blueprint, refuse_request, send_webhook
from dev.sandbox.store import Collection, Record
from zumrud.card_numbers import mask_card_number
from zumrud.crypto import calculate_digest

# Any other valid number asks for 3-D Secure, and receives a payout at once.
BEHAVIOUR_BY_CARD_NUMBER = {
    "4242424242424242": "no_challenge",
    "4000000000000002": "card_declined",
    "4000000000009995": "card_insufficient_funds",
    "4000000000000077": "slow_payout",
}
MAX_FRICTIONLESS_AMOUNT_MINOR = 50_000
SUCCEEDED: Record = {"status": "succeeded", "reason": None}
PENDING: Record = {"status": "pending", "reason": None}

blueprint = create_provider_blueprint("acquirer")
card_tokens = Collection("card_tokens")
charges = Collection("charges")
# The first write wins, which decides a race between an approval and a cancellation.
charge_outcomes = Collection("charge_outcomes")
payouts = Collection("payouts")
register_table("Bank cards", charges, "id", "masked_pan", "amount_minor", "status", "reason")
register_table("Bank cards", payouts, "id", "masked_pan", "amount_minor", "status", "reason")


def build_failure(reason: str) -> Record:
    return {"status": "failed", "reason": reason}


def get_requested_card() -> Record:
    return card_tokens.get(request.get_json()["token"]) or refuse_request("card_declined")


@blueprint.post("/tokens")
def tokenize_card() -> Record:
    number = request.get_json()["number"]
    card = {
        "token": f"tok_{uuid4().hex}",
        "fingerprint": calculate_digest(number),
        "masked_pan": mask_card_number(number),
        "behaviour": BEHAVIOUR_BY_CARD_NUMBER.get(number, "challenge"),
    }
    return card_tokens.put(card["token"], card)


@blueprint.put("/charges/<uuid:charge_id>")
def create_charge(charge_id: UUID) -> Record:
    body, card = request.get_json(), get_requested_card()
    charge = body | {"id": str(charge_id), "masked_pan": card["masked_pan"]}
    is_frictionless = (
        body["is_card_on_file"] and body["amount_minor"] <= MAX_FRICTIONLESS_AMOUNT_MINOR
    )
    if card["behaviour"] in ("card_declined", "card_insufficient_funds"):
        charge |= build_failure(card["behaviour"])
    elif card["behaviour"] == "no_challenge" or is_frictionless:
        charge |= SUCCEEDED
    else:
        url = url_for("three_d_secure.show_challenge", charge_id=charge_id, _external=True)
        charge |= PENDING | {"challenge_url": url}
    return charges.put_if_absent(charge["id"], charge)


@blueprint.get("/charges/<uuid:charge_id>")
def get_charge(charge_id: UUID) -> Record:
    return charges.get(str(charge_id)) or abort(404)


@blueprint.post("/charges/<uuid:charge_id>/cancel")
def cancel_charge(charge_id: UUID) -> Record:
    charge = charges.put_if_absent(str(charge_id), {"id": str(charge_id)} | PENDING)
    return finalize_charge(charge, build_failure(request.get_json()["reason"]))


def finalize_charge(charge: Record, outcome: Record) -> Record:
    if charge["status"] != "pending":
        return charge
    first_outcome = charge_outcomes.put_if_absent(charge["id"], outcome)
    return charges.put(charge["id"], charge | first_outcome | {"challenge_url": None})


def send_event(path: str, payment: Record) -> None:
    send_webhook(path, {name: payment[name] for name in ("id", "status", "reason")})


@register_control("Bank cards")
def decide_challenge(
    transaction_id: UUID,
    decision: Literal["approve", "decline"] = "approve",
    skip_webhook: bool = False,
) -> None:
    """Answer a top-up's 3-D Secure check, as the buttons of the bank's page do."""
    charge = charges.get(str(transaction_id))
    if charge is None:
        raise ValueError(f"no charge has id {transaction_id}")
    outcome = SUCCEEDED if decision == "approve" else build_failure("challenge_failed")
    final_charge = finalize_charge(charge, outcome)
    if not skip_webhook:
        send_event("/webhooks/acquirer/charges", final_charge)


@blueprint.put("/payouts/<uuid:payout_id>")
def create_payout(payout_id: UUID) -> Record:
    card = get_requested_card()
    outcome_by_behaviour = {"card_declined": build_failure("card_declined"), "slow_payout": PENDING}
    payout = request.get_json() | {"id": str(payout_id), "masked_pan": card["masked_pan"]}
    outcome = outcome_by_behaviour.get(card["behaviour"], SUCCEEDED)
    return payouts.put_if_absent(payout["id"], payout | outcome)


@blueprint.get("/payouts/<uuid:payout_id>")
def get_payout(payout_id: UUID) -> Record:
    return payouts.get(str(payout_id)) or abort(404)


@register_control("Bank cards")
def settle_payout(
    transaction_id: UUID,
    status: Literal["succeeded", "failed", "reversed"] = "succeeded",
    skip_webhook: bool = False,
) -> None:
    """Decide or reverse a card transfer. One to 4000 0000 0000 0077 stays pending until then."""
    payout = payouts.get(str(transaction_id))
    if payout is None:
        raise ValueError(f"no payout has id {transaction_id}")
    payout |= {"status": status, "reason": None if status == "succeeded" else "card_declined"}
    payouts.put(payout["id"], payout)
    if not skip_webhook:
        send_event("/webhooks/acquirer/payouts", payout)
