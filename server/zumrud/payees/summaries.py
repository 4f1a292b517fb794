"""A payee with its last payment and last autopay outcome, which are read from their own rows."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from zumrud.database import db
from zumrud.payees.last_payments import SubscriberKey, find_last_payments
from zumrud.payees.models import AutopayRun, Payee
from zumrud.transactions.models import Transaction


@dataclass(frozen=True)
class PayeeSummary:
    payee: Payee
    last_payment: Transaction | None
    last_autopay: AutopayRun | None


def summarize_payees(user_id: UUID, payees: list[Payee]) -> list[PayeeSummary]:
    payment_by_key = find_last_payments(user_id, [get_subscriber_key(payee) for payee in payees])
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


def find_last_runs(payees: list[Payee]) -> dict[UUID, AutopayRun]:
    query = (
        select(AutopayRun)
        .where(AutopayRun.payee_id.in_([payee.id for payee in payees]))
        .ext(distinct_on(AutopayRun.payee_id))
        .order_by(AutopayRun.payee_id, AutopayRun.month.desc())
    )
    return {run.payee_id: run for run in db.session.scalars(query)}
