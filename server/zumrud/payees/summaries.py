"""A payee with its last payment and last autopay outcome, which are read from their own rows."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import distinct_on

from zumrud.database import db
from zumrud.payees.models import AutopayRun, Payee
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

# The biller id and the subscriber number. A mobile number has no biller id, since it is portable.
SubscriberKey = tuple[str | None, str | None]


@dataclass(frozen=True)
class PayeeSummary:
    payee: Payee
    last_payment: Transaction | None
    last_autopay: AutopayRun | None


def summarize_payees(user_id: UUID, payees: list[Payee]) -> list[PayeeSummary]:
    payment_by_key = find_last_payments(user_id)
    run_by_payee_id = find_last_runs(payees)
    return [
        PayeeSummary(
            payee, payment_by_key.get(get_subscriber_key(payee)), run_by_payee_id.get(payee.id)
        )
        for payee in payees
    ]


def summarize_payee(payee: Payee) -> PayeeSummary:
    return summarize_payees(payee.user_id, [payee])[0]


def get_subscriber_key(payee: Payee) -> SubscriberKey:
    return (None if payee.biller.is_operator else payee.biller_id, payee.subscriber_no)


def find_last_payments(user_id: UUID) -> dict[SubscriberKey, Transaction]:
    """Return the user's newest completed payment to each bill and mobile number."""
    biller_id = case((Transaction.type == TransactionType.BILL, Transaction.biller_id))
    query = (
        select(biller_id, Transaction)
        .where(
            Transaction.user_id == user_id,
            Transaction.type.in_([TransactionType.BILL, TransactionType.MOBILE]),
            Transaction.status == TransactionStatus.COMPLETED,
        )
        .ext(distinct_on(biller_id, Transaction.destination))
        .order_by(biller_id, Transaction.destination, Transaction.created_at.desc())
    )
    return {(key, payment.destination): payment for key, payment in db.session.execute(query)}


def find_last_runs(payees: list[Payee]) -> dict[UUID, AutopayRun]:
    query = (
        select(AutopayRun)
        .where(AutopayRun.payee_id.in_([payee.id for payee in payees]))
        .ext(distinct_on(AutopayRun.payee_id))
        .order_by(AutopayRun.payee_id, AutopayRun.month.desc())
    )
    return {run.payee_id: run for run in db.session.scalars(query)}
