"""Payment card numbers (PANs)."""

import re


def passes_luhn_check(digits: str) -> bool:
    values = [int(digit) for digit in reversed(digits)]
    doubled_values = [sum(divmod(value * 2, 10)) for value in values[1::2]]
    return (sum(values[0::2]) + sum(doubled_values)) % 10 == 0


def normalize_card_number(text: str) -> str | None:
    """Return the digits of `text`, or None unless they are a valid card number."""
    digits = re.sub(r"[\s\-\u200e\u200f\u202a-\u202e]", "", text)
    return digits if re.fullmatch(r"[0-9]{13,19}", digits) and passes_luhn_check(digits) else None


def mask_card_number(card_number: str) -> str:
    return f"•••• {card_number[-4:]}"
