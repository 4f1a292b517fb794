"""A month's totals, over the same transactions that the list shows for that month."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, func, or_, select

from zumrud.database import db
from zumrud.history.filters import GROUP_BY_TYPE, TypeGroup, build_month_condition
from zumrud.transactions.models import (
    CREDIT_TYPES,
    MerchantCategory,
    Transaction,
    TransactionStatus,
    TransactionType,
)

has_changed_balance = or_(
    Transaction.status == TransactionStatus.COMPLETED,
    and_(Transaction.status == TransactionStatus.PENDING, Transaction.type.not_in(CREDIT_TYPES)),
    # A refunded purchase stays spent, because its refund counts as received.
    and_(
        Transaction.status == TransactionStatus.REVERSED,
        Transaction.type == TransactionType.PURCHASE,
    ),
)


@dataclass(frozen=True)
class CategorySpend:
    """`type_group` and `merchant_category` are the list filters that select the category."""

    type_group: TypeGroup
    merchant_category: MerchantCategory | None
    amount_minor: int


@dataclass(frozen=True)
class MonthSummary:
    month: str
    spent_minor: int
    received_minor: int
    categories: list[CategorySpend]


def build_month_summary(user_id: UUID, month: str) -> MonthSummary:
    total = func.sum(Transaction.amount_minor + Transaction.fee_minor)
    query = (
        select(Transaction.type, Transaction.merchant_category, total)
        .where(Transaction.user_id == user_id, build_month_condition(month), has_changed_balance)
        .group_by(Transaction.type, Transaction.merchant_category)
        .order_by(Transaction.type, Transaction.merchant_category)
    )
    received_minor = 0
    spent_by_category: Counter[tuple[TypeGroup, MerchantCategory | None]] = Counter()
    for transaction_type, merchant_category, total_minor in db.session.execute(query):
        if transaction_type in CREDIT_TYPES:
            received_minor += int(total_minor)
        elif transaction_type == TransactionType.PURCHASE:
            spent_by_category[TypeGroup.PURCHASES, merchant_category] += int(total_minor)
        else:
            spent_by_category[GROUP_BY_TYPE[transaction_type], None] += int(total_minor)

    categories = [
        CategorySpend(type_group, merchant_category, amount_minor)
        for (type_group, merchant_category), amount_minor in spent_by_category.most_common()
    ]
    return MonthSummary(month, spent_by_category.total(), received_minor, categories)
