from http import HTTPStatus
from typing import Any

from zumrud.errors import ApiError


class PaymentRefusedError(ApiError):
    """The base of business refusals, which stay refused under their idempotency key."""


class StoredRefusalError(ApiError):
    """Repeats the error body that the first request under an idempotency key got."""

    def __init__(self, body: dict[str, Any]) -> None:
        self.code = body["code"]
        self.message = body["message"]
        super().__init__(**body["details"])


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"
    message = "idempotency_key was already used with another type, amount or destination."
    status = HTTPStatus.CONFLICT
