"""Keyed hashing and column encryption."""

import hmac

from cryptography.fernet import Fernet
from sqlalchemy import Dialect, Text, TypeDecorator

from zumrud.settings import get_settings


def calculate_digest(value: str) -> str:
    """Return the HMAC-SHA256 of `value` under the server's pepper."""
    pepper = get_settings().hash_pepper.get_secret_value()
    return hmac.new(pepper.encode(), value.encode(), "sha256").hexdigest()


def create_cipher() -> Fernet:
    return Fernet(get_settings().encryption_key.get_secret_value())


class EncryptedText(TypeDecorator[str]):
    """A text column that is encrypted at rest. It cannot be searched; store a digest for that."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else create_cipher().encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else create_cipher().decrypt(value).decode()
