"""Keeps card numbers that users type into free text out of the database."""

import re

from zumrud.card_numbers import mask_card_number, passes_luhn_check

# A lookahead, so that a number is also found after other digits, as in "5 4111 1111 1111 1111".
DIGIT_RUN_PATTERN = re.compile(r"(?<![0-9])(?=((?:[0-9][\s.\-]{0,3}){12,18}[0-9]))")
DIGIT_GROUP_PATTERN = re.compile(r"[0-9]+")
MIN_CARD_NUMBER_LENGTH = 13


def list_card_numbers(text: str) -> list[tuple[str, str]]:
    """List the spelling and the digits of each run of digit groups that passes the Luhn check."""
    card_numbers = []
    for digit_run in DIGIT_RUN_PATTERN.findall(text):
        digits = ""
        for group in DIGIT_GROUP_PATTERN.finditer(digit_run):
            digits += group[0]
            if len(digits) >= MIN_CARD_NUMBER_LENGTH and passes_luhn_check(digits):
                card_numbers.append((digit_run[: group.end()], digits))
    return card_numbers


def mask_card_numbers(text: str) -> str:
    for spelling, digits in list_card_numbers(text):
        text = text.replace(spelling, mask_card_number(digits))
    return text
