"""The bill payment aggregator, which also reaches the mobile operators."""

from dataclasses import dataclass
from uuid import UUID

from zumrud.providers.client import ProviderClient
from zumrud.providers.outcome import PaymentOutcome


@dataclass(frozen=True)
class Subscriber:
    first_name: str
    last_name: str
    # Zero or negative when the subscriber owes nothing.
    due_minor: int


class BillersClient(ProviderClient):
    settings_name = "billers"

    def fetch_subscriber(self, biller_id: str, subscriber_no: str) -> Subscriber:
        request_body = {"biller_id": biller_id, "subscriber_no": subscriber_no}
        body = self.send_request("POST", "/lookups", request_body)
        return Subscriber(body["first_name"], body["last_name"], body["due_minor"])

    def send_payment(
        self, payment_id: UUID, biller_id: str, subscriber_no: str | None, amount_minor: int
    ) -> PaymentOutcome:
        """Pay a bill or top up a mobile line. A repeated call for `payment_id` pays once."""
        body = {
            "biller_id": biller_id,
            "subscriber_no": subscriber_no,
            "amount_minor": amount_minor,
        }
        return PaymentOutcome.from_json(self.send_request("PUT", f"/payments/{payment_id}", body))

    def fetch_payment(self, payment_id: UUID) -> PaymentOutcome | None:
        """Return None if the aggregator never saw `payment_id`."""
        body = self.send_request("GET", f"/payments/{payment_id}")
        return None if body is None else PaymentOutcome.from_json(body)

    def credit_data(self, credit_id: UUID, phone: str, data_mb: int) -> None:
        """Credit bonus data to a mobile line. A repeated call for `credit_id` credits once."""
        self.send_request("PUT", f"/data-credits/{credit_id}", {"phone": phone, "data_mb": data_mb})
