"""The newest payment to each subscriber, by one index lookup however long the history is."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, ScalarSelect, Text, bindparam, case, func, select

from zumrud.database import db
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType

# The biller id and the subscriber number. A mobile number has no biller id, since it is portable.
# A donation has no number.
SubscriberKey = tuple[str | None, str | None]

subscribers = (
    func.unnest(bindparam("biller_ids", type_=ARRAY(Text)), bindparam("numbers", type_=ARRAY(Text)))
    .table_valued("biller_id", "number")
    .render_derived()
)


def select_last_payment_id(destination_condition: ColumnElement[bool]) -> ScalarSelect[UUID]:
    key_biller_id = case((Transaction.type == TransactionType.BILL, Transaction.biller_id))
    return (
        select(Transaction.id)
        .where(
            Transaction.user_id == bindparam("user_id"),
            destination_condition,
            Transaction.biller_id.is_not(None),
            key_biller_id.is_not_distinct_from(subscribers.c.biller_id),
            Transaction.status == TransactionStatus.COMPLETED,
        )
        .order_by(Transaction.created_at.desc())
        .limit(1)
        .correlate(subscribers)
        .scalar_subquery()
    )


# Two branches, because IS NOT DISTINCT FROM cannot use the index.
last_payment_id = case(
    (subscribers.c.number.is_(None), select_last_payment_id(Transaction.destination.is_(None))),
    else_=select_last_payment_id(Transaction.destination == subscribers.c.number),
)
SELECT_LAST_PAYMENTS = select(subscribers.c.biller_id, Transaction).join_from(
    subscribers, Transaction, Transaction.id == last_payment_id
)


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
