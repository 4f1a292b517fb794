"""Passcode hashing."""

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from zumrud.crypto import calculate_digest

password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_passcode(passcode: str) -> str:
    return password_hasher.hash(calculate_digest(passcode))


def matches_passcode_hash(passcode: str, passcode_hash: str) -> bool:
    try:
        return password_hasher.verify(passcode_hash, calculate_digest(passcode))
    except VerifyMismatchError:
        return False
