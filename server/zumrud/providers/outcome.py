"""A provider's answer about one payment."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Self


class OutcomeStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REVERSED = "reversed"


@dataclass(frozen=True)
class PaymentOutcome:
    status: OutcomeStatus
    # A reason code, for a failed or reversed payment.
    reason: str | None = None

    @classmethod
    def from_json(cls, body: dict[str, Any]) -> Self:
        return cls(OutcomeStatus(body["status"]), body.get("reason"))
