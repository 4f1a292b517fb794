"""The card processor. It derives card numbers from the user id, so it stores none."""

import secrets
from uuid import UUID

from flask import request

from dev.sandbox.accounts import get_user_by_phone
from dev.sandbox.controls import Phone, get_api_app, register_control, register_table
from dev.sandbox.providers import create_provider_blueprint, refuse_request
from dev.sandbox.store import Collection, Record
from zumrud.card_numbers import mask_card_number, passes_luhn_check
from zumrud.clock import get_current_time
from zumrud.settings import get_settings

CARD_VALIDITY_YEARS = 4
# Above every HTTP status code, so that a test can search the logs for a CVV.
FIRST_CVV = 701
EMBOSSED_SPELLING = str.maketrans(
    {"Ə": "A", "İ": "I", "Ğ": "GH", "Ş": "SH", "Ç": "CH", "Ö": "O", "Ü": "U"}
)

blueprint = create_provider_blueprint("processor")
issued_cards = Collection("issued_cards")
register_table("Cards", issued_cards, "holder_name", "masked_pan", "expiry", "status")


def derive_card_number(user_id: UUID) -> str:
    payload = f"{get_settings().card_bin}{user_id.int % 10**7:07}"
    return next(payload + digit for digit in "0123456789" if passes_luhn_check(payload + digit))


def derive_card_details(card: Record) -> Record:
    user_id = UUID(card["user_id"])
    return {
        "card_number": derive_card_number(user_id),
        "cvv": str(FIRST_CVV + user_id.time_low % 299),
        "expiry": card["expiry"],
    }


def get_card_by_phone(phone: str) -> Record:
    with get_api_app().app_context():
        user_id = get_user_by_phone(phone).id
    if cards := issued_cards.find(user_id=str(user_id)):
        return cards[0]
    raise ValueError(f"the user with phone {phone} has no card")


def get_card_by_token(token: str) -> Record:
    return issued_cards.get(token) or refuse_request("unknown_card")


@blueprint.put("/cardholders/<uuid:user_id>/card")
def issue_card(user_id: UUID) -> Record:
    now = get_current_time()
    token = f"card_{user_id.hex}"
    card = {
        "token": token,
        "user_id": str(user_id),
        "status": "active",
        "masked_pan": mask_card_number(derive_card_number(user_id)),
        "expiry": f"{now.month:02}/{(now.year + CARD_VALIDITY_YEARS) % 100}",
        "holder_name": request.get_json()["name"].upper().translate(EMBOSSED_SPELLING),
    }
    return issued_cards.put_if_absent(token, card)


@blueprint.post("/card-lookups")
def find_card_token() -> Record:
    card_number = request.get_json()["card_number"]
    tokens = (
        card["token"]
        for card in issued_cards.find(masked_pan=mask_card_number(card_number))
        if derive_card_number(UUID(card["user_id"])) == card_number
    )
    return {"token": next(tokens, None)}


@blueprint.post("/cards/<token>/reveal")
def reveal_card(token: str) -> Record:
    return derive_card_details(get_card_by_token(token))


@blueprint.post("/cards/<token>/wallet-payloads")
def create_wallet_payload(token: str) -> Record:
    if get_card_by_token(token)["status"] == "closed":
        refuse_request("card_closed")
    return {"payload": secrets.token_urlsafe(48)}


@blueprint.put("/cards/<token>/closure")
def close_card(token: str) -> Record:
    return issued_cards.put(token, get_card_by_token(token) | {"status": "closed"})


@register_control("Cards")
def get_card_details(phone: Phone) -> Record:
    """Read the number, CVV and expiry of a user's Zumrud card."""
    return derive_card_details(get_card_by_phone(phone))
