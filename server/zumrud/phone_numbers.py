"""Azerbaijani mobile numbers."""

import re

from zumrud.identifiers import remove_separators

# The prefixes are those of libphonenumber's carrier data.
MOBILE_NUMBER_PATTERN = re.compile(
    r"(?:\+994|00994|994)?0?(?P<national_number>(?:10|50|51|55|60|70|77|99)[0-9]{7})"
)


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164 form, or None unless it is an Azerbaijani mobile number."""
    match = MOBILE_NUMBER_PATTERN.fullmatch(remove_separators(text))
    return f"+994{match['national_number']}" if match else None


def format_phone_number(phone: str) -> str:
    """Format an E.164 number as +994 50 123 45 67."""
    return f"{phone[:4]} {phone[4:6]} {phone[6:9]} {phone[9:11]} {phone[11:]}"


def mask_phone_number(phone: str) -> str:
    """Format an E.164 number as +994 50 ••• •• 67."""
    return f"{phone[:4]} {phone[4:6]} ••• •• {phone[11:]}"
