"""The payments that go through a provider, behind one interface."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from tests.support.bank_cards import NO_CHALLENGE_CARD, build_card, build_topup
from zumrud.topups.tasks import poll_topups
from zumrud.transfers.tasks import poll_card_transfers

AMOUNT_MINOR = 1_000


@dataclass(frozen=True)
class ProviderPayment:
    path: str
    build_body: Callable
    balance_change_minor: int
    poll_task: Callable
    # The sandbox collection that holds the provider's own records.
    collection_name: str
    webhook_path: str

    def prepare_request(self, cardholder):
        """Return a function that sends the payment, every time under the same key."""
        return partial(cardholder.client.post, self.path, self.build_body(cardholder))

    def count_provider_successes(self, sandbox):
        return len(sandbox.list_records(self.collection_name, status="succeeded"))


CARD_TOPUP = ProviderPayment(
    path="/topups",
    build_body=lambda cardholder: build_topup(AMOUNT_MINOR, card=build_card(NO_CHALLENGE_CARD)),
    balance_change_minor=AMOUNT_MINOR,
    poll_task=poll_topups,
    collection_name="charges",
    webhook_path="/webhooks/acquirer/charges",
)
CARD_TRANSFER = ProviderPayment(
    path="/transfers",
    build_body=lambda cardholder: cardholder.build_payment(
        AMOUNT_MINOR, card_number=NO_CHALLENGE_CARD
    ),
    balance_change_minor=-AMOUNT_MINOR - 50,
    poll_task=poll_card_transfers,
    collection_name="payouts",
    webhook_path="/webhooks/acquirer/payouts",
)
DEBITS = [CARD_TRANSFER]
PROVIDER_PAYMENTS = [CARD_TOPUP, *DEBITS]


def get_payment_name(payment):
    return payment.path.strip("/")
