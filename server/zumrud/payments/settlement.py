"""Sends bills and mobile top-ups to the aggregator, and applies its answers."""

from uuid import UUID

from zumrud.billers.service import get_biller
from zumrud.database import db
from zumrud.debits.settlement import poll_debit, settle_debit, submit_debit
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.payees.service import find_payee
from zumrud.providers.billers import BillersClient
from zumrud.providers.outcome import PaymentOutcome
from zumrud.transactions.lookups import (
    get_provider_transaction,
)
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

PAYMENT_TYPES = (TransactionType.BILL, TransactionType.MOBILE)


class BillersGateway:
    def send_payment(self, transaction: Transaction) -> PaymentOutcome:
        return BillersClient().send_payment(
            transaction.id,
            get_biller_id(transaction),
            transaction.destination,
            transaction.amount_minor,
        )

    def fetch_outcome(self, transaction: Transaction) -> PaymentOutcome | None:
        return BillersClient().fetch_payment(transaction.id)


def get_biller_id(transaction: Transaction) -> str:
    if transaction.biller_id is None:
        raise ValueError(f"transaction {transaction.id} of type {transaction.type} has no biller")
    return transaction.biller_id


def submit_payment(transaction: Transaction) -> Transaction:
    submit_debit(transaction, BillersGateway())
    update_payee(transaction)
    return transaction


def poll_payment(payment_id: UUID) -> None:
    transaction = get_provider_transaction(payment_id, *PAYMENT_TYPES)
    if transaction.status == TransactionStatus.PENDING:
        poll_debit(transaction, BillersGateway())
        update_payee(transaction)


def settle_payment(payment_id: UUID, outcome: PaymentOutcome) -> None:
    transaction = get_provider_transaction(payment_id, *PAYMENT_TYPES)
    previous_status = transaction.status
    settle_debit(transaction, outcome)
    if transaction.status != previous_status:
        update_payee(transaction)


def update_payee(transaction: Transaction) -> None:
    """Refresh the app's payees, and move a saved number to the operator that accepted it."""
    if transaction.status == TransactionStatus.PENDING:
        return
    if (
        transaction.type == TransactionType.MOBILE
        and transaction.status == TransactionStatus.COMPLETED
    ):
        operator = get_biller(get_biller_id(transaction))
        lock_account(transaction.user_id)
        if payee := find_payee(transaction.user_id, operator, transaction.destination):
            payee.biller = operator
    publish_change(transaction.user_id, Topic.PAYEES)
    db.session.commit()
