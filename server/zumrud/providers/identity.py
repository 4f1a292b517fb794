"""The identity provider, which checks documents and matches faces."""

from dataclasses import asdict, dataclass, field
from datetime import date
from enum import StrEnum
from typing import Any, Self
from uuid import UUID

from zumrud.providers.client import ProviderClient


class CheckStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


@dataclass(frozen=True)
class CheckResult:
    status: CheckStatus
    reason: str | None = None
    # The kinds of the photos that must be retaken.
    rejected_photos: tuple[str, ...] = ()
    # Whether another attempt is pointless.
    is_final: bool = False

    @classmethod
    def from_json(cls, body: dict[str, Any]) -> Self:
        return cls(
            CheckStatus(body["status"]),
            body.get("reason"),
            tuple(body.get("rejected_photos", ())),
            body.get("is_final", False),
        )


@dataclass(frozen=True)
class Applicant:
    id: UUID
    first_name: str
    last_name: str
    birth_date: date
    doc_type: str
    doc_number: str = field(repr=False)
    personal_code: str = field(repr=False)


class IdentityClient(ProviderClient):
    """A repeated call with the same `check_id` returns the first check."""

    settings_name = "identity"

    def start_verification(
        self, check_id: UUID, applicant: Applicant, photo_urls: dict[str, str]
    ) -> CheckResult:
        applicant_body = {name: str(value) for name, value in asdict(applicant).items()}
        body = {"type": "verification", "applicant": applicant_body, "photos": photo_urls}
        return CheckResult.from_json(self.send_request("PUT", f"/checks/{check_id}", body))

    def start_face_match(self, check_id: UUID, applicant_id: UUID, selfie_url: str) -> CheckResult:
        """Compare the selfie with the face that the provider approved for `applicant_id`."""
        body = {
            "type": "face_match",
            "applicant": {"id": str(applicant_id)},
            "photos": {"selfie": selfie_url},
        }
        return CheckResult.from_json(self.send_request("PUT", f"/checks/{check_id}", body))

    def fetch_result(self, check_id: UUID) -> CheckResult | None:
        """Return None if the provider never received `check_id`."""
        body = self.send_request("GET", f"/checks/{check_id}")
        return None if body is None else CheckResult.from_json(body)
