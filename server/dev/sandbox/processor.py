"""The card processor. It derives card numbers from the user id, so it stores none."""

from uuid import UUID

from flask import request

from dev.sandbox.providers import create_provider_blueprint
from dev.sandbox.store import Collection, Record
from zumrud.card_numbers import mask_card_number, passes_luhn_check
from zumrud.clock import get_current_time

ISSUER_PREFIX = "40000012"
CARD_VALIDITY_YEARS = 4
EMBOSSED_SPELLING = str.maketrans(
    {"Ə": "A", "İ": "I", "Ğ": "GH", "Ş": "SH", "Ç": "CH", "Ö": "O", "Ü": "U"}
)

blueprint = create_provider_blueprint("processor")
issued_cards = Collection("issued_cards")


def derive_card_number(user_id: UUID) -> str:
    payload = f"{ISSUER_PREFIX}{user_id.int % 10**7:07}"
    return next(payload + digit for digit in "0123456789" if passes_luhn_check(payload + digit))


@blueprint.put("/cardholders/<uuid:user_id>/card")
def issue_card(user_id: UUID) -> Record:
    now = get_current_time()
    token = f"card_{user_id.hex}"
    card = {
        "token": token,
        "user_id": str(user_id),
        "masked_pan": mask_card_number(derive_card_number(user_id)),
        "expiry": f"{now.month:02}/{(now.year + CARD_VALIDITY_YEARS) % 100}",
        "holder_name": request.get_json()["name"].upper().translate(EMBOSSED_SPELLING),
    }
    return issued_cards.put_if_absent(token, card)
