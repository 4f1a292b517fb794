"""The acquirer's side of a transfer to another bank's card."""

from uuid import UUID

from zumrud.database import db
from zumrud.debits.settlement import poll_debit, settle_debit, submit_debit
from zumrud.providers.acquirer import AcquirerClient
from zumrud.providers.outcome import PaymentOutcome
from zumrud.saved_cards.models import CardPurpose
from zumrud.saved_cards.transaction_cards import get_card_token, save_requested_card
from zumrud.transactions.lookups import (
    get_provider_transaction,
)
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transactions.service import lock_transaction


class PayoutGateway:
    def send_payment(self, transaction: Transaction) -> PaymentOutcome:
        token = get_card_token(transaction)
        return AcquirerClient().create_payout(transaction.id, token, transaction.amount_minor)

    def fetch_outcome(self, transaction: Transaction) -> PaymentOutcome | None:
        return AcquirerClient().fetch_payout(transaction.id)


def submit_payout(transaction: Transaction) -> None:
    submit_debit(transaction, PayoutGateway())
    save_destination_card(transaction)


def poll_payout(transaction: Transaction) -> None:
    poll_debit(transaction, PayoutGateway())
    save_destination_card(transaction)


def settle_payout(transaction_id: UUID, outcome: PaymentOutcome) -> None:
    transaction = get_provider_transaction(transaction_id, TransactionType.CARD_TRANSFER)
    settle_debit(transaction, outcome)
    save_destination_card(transaction)


def save_destination_card(transaction: Transaction) -> None:
    lock_transaction(transaction)
    save_requested_card(transaction, CardPurpose.TRANSFER_DEST)
    db.session.commit()
