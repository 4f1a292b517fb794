"""Document and subscriber numbers, as people type them."""

import unicodedata

# Unicode categories of spaces, dashes, brackets and direction marks.
SEPARATOR_CATEGORIES = {"Zs", "Pd", "Ps", "Pe", "Cf"}
# A Cyrillic keyboard gives these look-alikes, and an Azerbaijani one gives İ for i.
LATIN_BY_LOOK_ALIKE = str.maketrans("АВСЕНКМОРТХУİ", "ABCEHKMOPTXYI")


def is_separator(character: str) -> bool:
    return character in ".\t\r\n" or unicodedata.category(character) in SEPARATOR_CATEGORIES


def remove_separators(text: str) -> str:
    return "".join(character for character in text if not is_separator(character))


def normalize_identifier(text: str) -> str:
    """Turn "10-ab 123" into 10AB123."""
    return remove_separators(text).upper().translate(LATIN_BY_LOOK_ALIKE)
