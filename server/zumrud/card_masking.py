"""Masks card numbers that users type into free text, before it is stored."""

import re

from zumrud.card_numbers import mask_card_number, passes_luhn_check

MIN_DIGIT_COUNT = 13
COMMON_DIGIT_COUNT = 16
MAX_DIGIT_COUNT = 19
DIGIT_GROUP_PATTERN = re.compile(r"\d+")
# Spaces, dashes, direction marks and punctuation that people type between groups of digits.
SEPARATOR_PATTERN = re.compile(r"[\s.,_/\-\u200b-\u2015\u202a-\u202e]{1,5}")


def mask_card_numbers(text: str) -> str:
    for first_group in DIGIT_GROUP_PATTERN.finditer(text):
        if groups := find_card_groups(text, first_group.start()):
            digits = "".join(group[0] for group in groups)
            # A longer run continues with the expiry and the CVV.
            card_number = digits if len(digits) <= MAX_DIGIT_COUNT else digits[:COMMON_DIGIT_COUNT]
            prefix, suffix = text[: first_group.start()], text[groups[-1].end() :]
            return prefix + mask_card_number(card_number) + mask_card_numbers(suffix)
    return text


def find_card_groups(text: str, start_index: int) -> list[re.Match[str]]:
    """Return the digit groups of a card number that begins at `start_index`, or none."""
    groups: list[re.Match[str]] = []
    for group in DIGIT_GROUP_PATTERN.finditer(text, start_index):
        if groups and not SEPARATOR_PATTERN.fullmatch(text, groups[-1].end(), group.start()):
            break
        groups.append(group)
        if is_card_number([group[0] for group in groups]):
            return groups
        if len(groups) == MAX_DIGIT_COUNT:
            break
    return []


def is_card_number(groups: list[str]) -> bool:
    """A number in a card's usual layout counts even when a typo fails the Luhn check."""
    digits = "".join(groups)
    group_lengths = [len(group) for group in groups]
    if group_lengths == [4, 4, 4, 4] or group_lengths[0] >= COMMON_DIGIT_COUNT:
        return True
    return MIN_DIGIT_COUNT <= len(digits) <= MAX_DIGIT_COUNT and passes_luhn_check(digits)
