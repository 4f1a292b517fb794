"""The card processor, which issues our cards and holds their numbers."""

from dataclasses import dataclass
from uuid import UUID

from zumrud.providers.client import ProviderClient


@dataclass(frozen=True)
class IssuedCard:
    token: str
    masked_pan: str
    expiry: str
    holder_name: str


class ProcessorClient(ProviderClient):
    settings_name = "processor"

    def issue_card(self, user_id: UUID, holder_name: str) -> IssuedCard:
        """Issue a card. A repeated call for `user_id` returns the same card."""
        body = self.send_request("PUT", f"/cardholders/{user_id}/card", {"name": holder_name})
        return IssuedCard(body["token"], body["masked_pan"], body["expiry"], body["holder_name"])
