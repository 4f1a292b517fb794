"""Each invariant is one query that returns the ids that violate it."""

from sqlalchemy import Select, and_, case, func, or_, select

from zumrud.bonuses.models import BonusMonth
from zumrud.database import db
from zumrud.ledger.models import Account, LedgerEntry, SystemAccount
from zumrud.transactions.models import (
    CREDIT_TYPES,
    Transaction,
    TransactionStatus,
    TransactionType,
)

MAX_REPORTED_ID_COUNT = 20

entry_sum = func.coalesce(func.sum(LedgerEntry.amount_minor), 0)

# A refunded purchase keeps its debit, because the refund is a transaction of its own.
holds_debit = or_(
    Transaction.status.in_([TransactionStatus.PENDING, TransactionStatus.COMPLETED]),
    and_(
        Transaction.status == TransactionStatus.REVERSED,
        Transaction.type == TransactionType.PURCHASE,
    ),
)
expected_balance_change = (
    case(
        (
            Transaction.type.in_(CREDIT_TYPES),
            case(
                (Transaction.status == TransactionStatus.COMPLETED, Transaction.amount_minor),
                else_=0,
            ),
        ),
        (holds_debit, -Transaction.amount_minor - Transaction.fee_minor),
        else_=0,
    )
    - Transaction.cashback_debited_minor
)
is_user_side = or_(
    LedgerEntry.account_id.is_not(None), LedgerEntry.system_account == SystemAccount.SUSPENSE
)

VIOLATION_QUERIES: dict[str, Select[object]] = {
    "Posting does not sum to zero": (
        select(LedgerEntry.posting_id).group_by(LedgerEntry.posting_id).having(entry_sum != 0)
    ),
    "Account balance differs from the sum of its entries": (
        select(Account.id)
        .outerjoin(LedgerEntry, LedgerEntry.account_id == Account.id)
        .group_by(Account.id)
        .having(entry_sum != Account.balance_minor)
    ),
    "Closed account has a balance": (
        select(Account.id).where(Account.closed_at.is_not(None), Account.balance_minor != 0)
    ),
    "Transaction's entries differ from its status and amount": (
        select(Transaction.id)
        .outerjoin(LedgerEntry, and_(LedgerEntry.transaction_id == Transaction.id, is_user_side))
        .group_by(Transaction.id)
        .having(entry_sum != expected_balance_change)
    ),
    "User's bonus month differs from the sum of its transactions": (
        select(BonusMonth.user_id)
        .outerjoin(
            Transaction,
            and_(
                Transaction.user_id == BonusMonth.user_id,
                Transaction.bonus_month == BonusMonth.month,
            ),
        )
        .group_by(BonusMonth.user_id, BonusMonth.month)
        .having(func.coalesce(func.sum(Transaction.cashback_minor), 0) != BonusMonth.cashback_minor)
    ),
}


def find_violations() -> list[str]:
    return [
        f"{description}: {row_id}"
        for description, query in VIOLATION_QUERIES.items()
        for row_id in db.session.scalars(query.limit(MAX_REPORTED_ID_COUNT))
    ]
