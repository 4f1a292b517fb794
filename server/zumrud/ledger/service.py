"""Account locks and postings.

A user's account lock also guards their card status, transactions and bonus months.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select, update

from zumrud.clock import get_current_time
from zumrud.database import Model, db
from zumrud.ledger.models import Account, SystemAccount
from zumrud.ledger.statements import LOCK_ACCOUNTS, write_posting


@dataclass
class LockedAccount:
    """An account whose row stays locked until the database transaction ends."""

    id: UUID
    user_id: UUID
    balance_minor: int
    is_closed: bool


@dataclass(frozen=True)
class Entry:
    transaction_id: UUID
    account: LockedAccount | SystemAccount
    amount_minor: int


def open_account(user_id: UUID) -> None:
    db.session.add(Account(user_id=user_id))


def get_account(user_id: UUID) -> Account:
    query = select(Account).filter_by(user_id=user_id).execution_options(populate_existing=True)
    return db.session.scalars(query).one()


def lock_accounts(*user_ids: UUID) -> dict[UUID, LockedAccount]:
    """Lock the users' accounts in id order, and return them by user id. Unknown ids are skipped."""
    return {
        row.user_id: LockedAccount(row.id, row.user_id, row.balance_minor, bool(row.closed_at))
        for row in db.session.execute(LOCK_ACCOUNTS, {"user_ids": user_ids})
    }


def lock_account(user_id: UUID) -> LockedAccount:
    return lock_accounts(user_id)[user_id]


def close_account(account: LockedAccount) -> None:
    statement = update(Account).filter_by(id=account.id).values(closed_at=get_current_time())
    db.session.execute(statement)
    account.is_closed = True


def post_entries(*entries: Entry, new_records: Iterable[Model] = ()) -> None:
    """Write one posting and update the balances. Entries with a zero amount are left out.

    The same statement inserts `new_records`, which is faster than a flush. They get no column
    defaults and stay outside the session, so a later change to one of them is not saved.
    """
    total_minor = sum(entry.amount_minor for entry in entries)
    if total_minor != 0:
        raise ValueError(f"entries must sum to 0, but sum to {total_minor}")
    nonzero_entries = [entry for entry in entries if entry.amount_minor != 0]

    posting = {"posting_id": uuid4(), "created_at": get_current_time()}
    rows = [posting | build_entry_row(entry) for entry in nonzero_entries]
    # The entries reference transactions that may not be inserted yet.
    db.session.flush()
    write_posting(rows, new_records)

    for entry in nonzero_entries:
        if isinstance(entry.account, LockedAccount):
            entry.account.balance_minor += entry.amount_minor


def build_entry_row(entry: Entry) -> dict[str, object]:
    account = entry.account
    return {
        "transaction_id": entry.transaction_id,
        "account_id": account.id if isinstance(account, LockedAccount) else None,
        "system_account": account if isinstance(account, SystemAccount) else None,
        "amount_minor": entry.amount_minor,
    }
