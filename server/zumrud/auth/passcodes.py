"""Passcode strength and hashing."""

import re
from enum import StrEnum

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from zumrud.auth.errors import WeakPasscodeError
from zumrud.crypto import calculate_digest

# A keypad shows 0 after 9, so 567890 is a sequence too.
ASCENDING_DIGITS = "01234567890"
REPEATED_BLOCK_PATTERN = re.compile(r"(.{1,3})\1+")

password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


class Weakness(StrEnum):
    REPEAT = "repeat"
    SEQUENCE = "sequence"


def find_passcode_weakness(passcode: str) -> Weakness | None:
    if passcode in ASCENDING_DIGITS or passcode[::-1] in ASCENDING_DIGITS:
        return Weakness.SEQUENCE
    if REPEATED_BLOCK_PATTERN.fullmatch(passcode):
        return Weakness.REPEAT
    return None


def check_passcode_strength(passcode: str) -> None:
    if weakness := find_passcode_weakness(passcode):
        raise WeakPasscodeError(weakness=weakness)


def hash_passcode(passcode: str) -> str:
    return password_hasher.hash(calculate_digest(passcode))


def matches_passcode_hash(passcode: str, passcode_hash: str) -> bool:
    try:
        return password_hasher.verify(passcode_hash, calculate_digest(passcode))
    except VerifyMismatchError:
        return False
