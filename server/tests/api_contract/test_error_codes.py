import json
from pathlib import Path

import pytest

from zumrud.errors import HTTP_ERROR_CODES, ApiError
from zumrud.localization import Language

LOCALES_DIRECTORY = Path(__file__).parents[3] / "src" / "locales"
GENERAL_CODES = {"bad_request", "internal_error", *HTTP_ERROR_CODES.values()}
UNSHOWN_CODES = {
    # Answers to providers' webhooks.
    "amount_out_of_range",
    "invalid_webhook",
    "purchase_card_mismatch",
    "receipt_id_reused",
    "unknown_card",
    # Raised by a staff command.
    "phone_in_use",
    # The app turns it into the resend timer.
    "sms_code_cooldown",
}


def list_error_codes(error_class=ApiError):
    own_codes = {error_class.code} if hasattr(error_class, "code") else set()
    return own_codes.union(*map(list_error_codes, error_class.__subclasses__()))


def list_translated_codes(language):
    paths = (LOCALES_DIRECTORY / language).glob("*.json")
    namespaces = [json.loads(path.read_text("utf-8")) for path in paths]
    # A purchase's decline reaches the app only as the failure_reason of a transaction.
    sections = [
        texts.get(name, {}) for texts in namespaces for name in ("errors", "failureReasons")
    ]
    # Every language has the plural form "one".
    return {key.removesuffix("_one") for section in sections for key in section}


@pytest.mark.parametrize("language", Language)
def test_every_error_code_has_a_translation(language):
    app_codes = (list_error_codes() | GENERAL_CODES) - UNSHOWN_CODES

    assert sorted(app_codes - list_translated_codes(language)) == []
