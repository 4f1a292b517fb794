"""Marshmallow fields for request values that several domains accept."""

import re
import unicodedata
from typing import Any

from marshmallow import fields, validate

from zumrud.card_numbers import normalize_card_number
from zumrud.phone_numbers import normalize_phone_number

MAX_AMOUNT_MINOR = 100_000_000
# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
INVALID_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class Text(fields.String):
    """Trimmed, NFC-normalized text that PostgreSQL can store."""

    def __init__(self, *, max_length: int, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if INVALID_CHARACTER_PATTERN.search(text):
            raise self.make_error("invalid_utf8")
        return unicodedata.normalize("NFC", text).strip()


class AmountMinor(fields.Integer):
    """A positive whole number of qəpik."""

    def __init__(self, *, minimum: int = 1, maximum: int = MAX_AMOUNT_MINOR, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(minimum, maximum), **kwargs)


class SixDigitCode(fields.String):
    """A passcode or an SMS code."""

    def __init__(self, **kwargs: Any) -> None:
        is_six_digits = validate.Regexp(r"^[0-9]{6}$", error="Must be six ASCII digits.")
        super().__init__(validate=[is_six_digits, validate.Length(equal=6)], **kwargs)


class Month(fields.String):
    """A month as YYYY-MM."""

    def __init__(self, **kwargs: Any) -> None:
        is_month = validate.Regexp(r"^20[0-9]{2}-(0[1-9]|1[0-2])$", error="Must be YYYY-MM.")
        super().__init__(validate=[is_month, validate.Length(equal=7)], **kwargs)


class PhoneNumber(fields.String):
    """An Azerbaijani mobile number in any common spelling, loaded as E.164."""

    default_error_messages = {"invalid": "Not an Azerbaijani mobile number."}  # noqa: RUF012

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        phone = normalize_phone_number(super()._deserialize(value, attr, data, **kwargs))
        if phone is None:
            raise self.make_error("invalid")
        return phone


class CardNumber(fields.String):
    """A card number with optional spaces or hyphens, loaded as digits."""

    default_error_messages = {"invalid": "Not a valid card number."}  # noqa: RUF012

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        card_number = normalize_card_number(super()._deserialize(value, attr, data, **kwargs))
        if card_number is None:
            raise self.make_error("invalid")
        return card_number
