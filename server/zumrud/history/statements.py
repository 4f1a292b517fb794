"""The monthly statement. Its rows are ledger entries, so a return lands in its own month."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from zumrud.cards.service import find_card
from zumrud.clock import get_current_time, get_local_date, get_month_bounds
from zumrud.database import db
from zumrud.history.errors import StatementTooLargeError
from zumrud.ledger.models import Account, LedgerEntry
from zumrud.ledger.service import get_account
from zumrud.transactions.models import Transaction
from zumrud.users.models import User

# About 200 pages, which a phone can still render.
MAX_ROW_COUNT = 5_000


@dataclass(frozen=True)
class StatementRow:
    transaction: Transaction
    posted_at: datetime
    # Signed, with the fee.
    amount_minor: int
    balance_minor: int

    @property
    def is_return(self) -> bool:
        return self.amount_minor > 0 and not self.transaction.is_credit


@dataclass(frozen=True)
class Statement:
    month: str
    start_date: date
    # Inclusive. Today, while the month is running.
    end_date: date
    holder_name: str
    masked_pan: str | None
    issued_at: datetime
    opening_balance_minor: int
    rows: list[StatementRow]

    @property
    def credits_minor(self) -> int:
        return sum(row.amount_minor for row in self.rows if row.amount_minor > 0)

    @property
    def debits_minor(self) -> int:
        return -sum(row.amount_minor for row in self.rows if row.amount_minor < 0)

    @property
    def closing_balance_minor(self) -> int:
        return self.opening_balance_minor + self.credits_minor - self.debits_minor


def build_statement(user: User, month: str) -> Statement:
    start, end = get_month_bounds(month)
    account_id = get_account(user.id).id
    opening_balance_minor = calculate_balance_at(account_id, start)
    card = find_card(user.id)
    now = get_current_time()
    return Statement(
        month=month,
        start_date=start.date(),
        end_date=get_local_date(now if start <= now < end else end - timedelta(days=1)),
        holder_name=user.full_name,
        masked_pan=card.masked_pan if card else None,
        issued_at=now,
        opening_balance_minor=opening_balance_minor,
        rows=list_rows(account_id, start, end, opening_balance_minor),
    )


def calculate_balance_at(account_id: UUID, moment: datetime) -> int:
    # Counting back from the balance reads only the entries since `moment`. One SQL statement
    # reads both from the same snapshot.
    change_since_moment = (
        select(func.coalesce(func.sum(LedgerEntry.amount_minor), 0))
        .where(LedgerEntry.account_id == account_id, LedgerEntry.created_at >= moment)
        .scalar_subquery()
    )
    query = select(Account.balance_minor - change_since_moment).where(Account.id == account_id)
    return int(db.session.scalars(query).one())


def list_rows(
    account_id: UUID, start: datetime, end: datetime, opening_balance_minor: int
) -> list[StatementRow]:
    query = (
        select(Transaction, LedgerEntry.created_at, LedgerEntry.amount_minor)
        .join(LedgerEntry, LedgerEntry.transaction_id == Transaction.id)
        .where(
            LedgerEntry.account_id == account_id,
            LedgerEntry.created_at >= start,
            LedgerEntry.created_at < end,
        )
        .order_by(LedgerEntry.created_at, LedgerEntry.id)
        .limit(MAX_ROW_COUNT + 1)
    )
    rows = []
    balance_minor = opening_balance_minor
    for transaction, posted_at, amount_minor in db.session.execute(query):
        balance_minor += amount_minor
        rows.append(StatementRow(transaction, posted_at, amount_minor, balance_minor))
    if len(rows) > MAX_ROW_COUNT:
        raise StatementTooLargeError(max_row_count=MAX_ROW_COUNT)
    return rows
