from typing import Any

from sqlalchemy import select

from zumrud.bonuses.accrual import get_current_bonus_month
from zumrud.bonuses.rates import CASHBACK_CAP_MINOR, DATA_CAP_MB
from zumrud.cards.service import find_card
from zumrud.database import db
from zumrud.ledger.service import get_account
from zumrud.notifications.inbox import count_unread_notifications
from zumrud.transactions.models import Transaction
from zumrud.users.models import User

RECENT_TRANSACTION_COUNT = 5


def build_account_summary(user: User) -> dict[str, Any]:
    account = get_account(user.id)
    bonus_month = get_current_bonus_month(user.id)
    recent_transactions = db.session.scalars(
        select(Transaction)
        .filter_by(user_id=user.id)
        .order_by(Transaction.created_at.desc(), Transaction.id.desc())
        .limit(RECENT_TRANSACTION_COUNT)
    )
    return {
        "balance_minor": account.balance_minor,
        "currency": account.currency,
        "holder": user,
        "card": find_card(user.id),
        "bonuses": {
            "month": bonus_month.month,
            "cashback_minor": bonus_month.cashback_minor,
            "cashback_cap_minor": CASHBACK_CAP_MINOR,
            "gb_mb": bonus_month.gb_mb,
            "gb_cap_mb": DATA_CAP_MB,
        },
        "recent_transactions": recent_transactions.all(),
        "unread_notification_count": count_unread_notifications(user),
    }
