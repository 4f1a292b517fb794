"""The payments that go through a provider, behind one interface."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import partial

from tests.support.bank_cards import NO_CHALLENGE_CARD, build_card, build_topup
from tests.support.payments import ELECTRICITY_BILL, MOBILE_NUMBER
from zumrud.payments.tasks import poll_payments
from zumrud.topups.tasks import poll_topups
from zumrud.transfers.tasks import poll_card_transfers

AMOUNT_MINOR = 1_000


@dataclass(frozen=True)
class ProviderPayment:
    name: str
    path: str
    build_body: Callable
    balance_change_minor: int
    poll_task: Callable
    provider: str
    # The sandbox collection that holds the provider's own records.
    collection_name: str
    webhook_path: str

    def prepare_request(self, cardholder):
        """Return a function that sends the payment, every time under the same key."""
        return partial(cardholder.client.post, self.path, self.build_body(cardholder))

    def create_pending(self, cardholder, sandbox):
        """Return the id of a payment that the provider processed, but whose answer was lost."""
        sandbox.run(
            "set_fault", target=self.provider, mode="timeout_after_success", path_contains="PUT"
        )
        response = self.prepare_request(cardholder)()
        sandbox.run("clear_faults")
        return response.json["id"]

    def count_provider_successes(self, sandbox):
        return len(sandbox.list_records(self.collection_name, status="succeeded"))


CARD_TOPUP = ProviderPayment(
    name="card_topup",
    path="/topups",
    build_body=lambda cardholder: build_topup(AMOUNT_MINOR, card=build_card(NO_CHALLENGE_CARD)),
    balance_change_minor=AMOUNT_MINOR,
    poll_task=poll_topups,
    provider="acquirer",
    collection_name="charges",
    webhook_path="/webhooks/acquirer/charges",
)
CARD_TRANSFER = ProviderPayment(
    name="card_transfer",
    path="/transfers",
    build_body=lambda cardholder: cardholder.build_payment(
        AMOUNT_MINOR, card_number=NO_CHALLENGE_CARD
    ),
    balance_change_minor=-AMOUNT_MINOR - 50,
    poll_task=poll_card_transfers,
    provider="acquirer",
    collection_name="payouts",
    webhook_path="/webhooks/acquirer/payouts",
)
MOBILE_TOPUP = ProviderPayment(
    name="mobile_topup",
    path="/payments",
    build_body=lambda cardholder: cardholder.build_payment(AMOUNT_MINOR, **MOBILE_NUMBER),
    balance_change_minor=-AMOUNT_MINOR,
    poll_task=poll_payments,
    provider="billers",
    collection_name="biller_payments",
    webhook_path="/webhooks/billers",
)
BILL = replace(
    MOBILE_TOPUP,
    name="bill",
    build_body=lambda cardholder: cardholder.build_payment(AMOUNT_MINOR, **ELECTRICITY_BILL),
)
DEBITS = [CARD_TRANSFER, MOBILE_TOPUP, BILL]
PROVIDER_PAYMENTS = [CARD_TOPUP, *DEBITS]


def get_payment_name(payment):
    return payment.name
