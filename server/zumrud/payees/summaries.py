"""A payee with its last payment and last autopay outcome, which are read from their own rows."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from zumrud.database import db
from zumrud.payees.models import AutopayRun, Payee
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

# The biller id and the subscriber number. A mobile number has no biller id, since it is portable.
SubscriberKey = tuple[str | None, str | None]

subscribers = (
    func.unnest(bindparam("biller_ids", type_=ARRAY(Text)), bindparam("numbers", type_=ARRAY(Text)))
    .table_valued("biller_id", "number")
    .render_derived()
)
key_biller_id = case((Transaction.type == TransactionType.BILL, Transaction.biller_id))
# One index lookup per subscriber, however long the history is.
last_payment_id = (
    select(Transaction.id)
    .where(
        Transaction.user_id == bindparam("user_id"),
        Transaction.destination == subscribers.c.number,
        Transaction.biller_id.is_not(None),
        key_biller_id.is_not_distinct_from(subscribers.c.biller_id),
        Transaction.status == TransactionStatus.COMPLETED,
    )
    .order_by(Transaction.created_at.desc())
    .limit(1)
    .correlate(subscribers)
    .scalar_subquery()
)
SELECT_LAST_PAYMENTS = select(subscribers.c.biller_id, Transaction).join_from(
    subscribers, Transaction, Transaction.id == last_payment_id
)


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


def find_last_payments(
    user_id: UUID, keys: list[SubscriberKey]
) -> dict[SubscriberKey, Transaction]:
    """Return the user's newest completed payment to each of `keys` that has one."""
    parameters = {
        "user_id": user_id,
        "biller_ids": [biller_id for biller_id, _ in keys],
        "numbers": [number for _, number in keys],
    }
    rows = db.session.execute(SELECT_LAST_PAYMENTS, parameters)
    return {(biller_id, payment.destination): payment for biller_id, payment in rows}


def find_last_runs(payees: list[Payee]) -> dict[UUID, AutopayRun]:
    query = (
        select(AutopayRun)
        .where(AutopayRun.payee_id.in_([payee.id for payee in payees]))
        .ext(distinct_on(AutopayRun.payee_id))
        .order_by(AutopayRun.payee_id, AutopayRun.month.desc())
    )
    return {run.payee_id: run for run in db.session.scalars(query)}
