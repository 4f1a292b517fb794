"""Pays each finished month's cashback once, and queues its bonus data for delivery."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select, tuple_

from zumrud.bonuses import messages
from zumrud.bonuses.accrual import get_bonus_month
from zumrud.bonuses.models import BonusMonth, BonusMonthStatus, DataDeliveryStatus
from zumrud.clock import get_current_time, get_month
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.ledger.models import Account, SystemAccount
from zumrud.ledger.service import LockedAccount, lock_account
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transactions.service import complete_credit

BATCH_SIZE = 500


def iterate_due_months() -> Iterator[tuple[UUID, str]]:
    """Yield the user id and month of each unpaid past month. A closed account forfeits them."""
    query = (
        select(BonusMonth.month, BonusMonth.user_id)
        .join(Account, Account.user_id == BonusMonth.user_id)
        .where(
            BonusMonth.status == BonusMonthStatus.ACCRUING,
            BonusMonth.month < get_month(get_current_time()),
            Account.closed_at.is_(None),
        )
        .order_by(BonusMonth.month, BonusMonth.user_id)
        .limit(BATCH_SIZE)
    )
    batch_query = query
    while rows := db.session.execute(batch_query).all():
        yield from ((row.user_id, row.month) for row in rows)
        # A month whose payout failed is still due, so the next batch starts after the last key.
        batch_query = query.where(tuple_(BonusMonth.month, BonusMonth.user_id) > tuple(rows[-1]))


def pay_bonus_month(user_id: UUID, month: str) -> None:
    account = lock_account(user_id)
    bonus_month = get_bonus_month(user_id, month)
    if bonus_month.status == BonusMonthStatus.ACCRUING and not account.is_closed:
        if bonus_month.cashback_minor:
            credit_cashback(account, bonus_month)
        if bonus_month.gb_mb:
            bonus_month.data_status = DataDeliveryStatus.PENDING
        bonus_month.status = BonusMonthStatus.PAID
        publish_change(user_id, Topic.BONUSES)
    db.session.commit()


def credit_cashback(account: LockedAccount, bonus_month: BonusMonth) -> None:
    transaction = Transaction(
        user_id=account.user_id,
        type=TransactionType.CASHBACK,
        amount_minor=bonus_month.cashback_minor,
        counterparty="Zumrud",
        bonus_month=bonus_month.month,
    )
    complete_credit(account, transaction, SystemAccount.CASHBACK)
    bonus_month.payout_transaction_id = transaction.id
    amount = Money(transaction.amount_minor)
    notify_user(account.user_id, messages.CASHBACK_PAID, transaction.id, amount=amount)
