from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from zumrud.bonuses.accrual import get_current_bonus_month
from zumrud.bonuses.rates import CASHBACK_CAP_MINOR
from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.partners.models import Partner, SavedPartner
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType


def find_active_partner(merchant_id: str) -> Partner | None:
    return db.session.scalar(select(Partner).filter_by(merchant_id=merchant_id, is_active=True))


def get_partner(partner_id: UUID) -> Partner:
    if partner := db.session.get(Partner, partner_id):
        return partner
    raise NotFoundError


def build_partner_earnings(user_id: UUID, partner_id: UUID) -> dict[str, Any]:
    """Sum the user's cashback at a partner over all months, after refunds."""
    query = select(func.count(), func.coalesce(func.sum(Transaction.cashback_minor), 0)).where(
        Transaction.user_id == user_id,
        Transaction.partner_id == get_partner(partner_id).id,
        Transaction.type == TransactionType.PURCHASE,
        Transaction.status == TransactionStatus.COMPLETED,
    )
    purchase_count, earned_minor = db.session.execute(query).one()
    bonus_month = get_current_bonus_month(user_id)
    return {
        "purchase_count": purchase_count,
        "earned_minor": earned_minor,
        "cashback_left_minor": CASHBACK_CAP_MINOR - bonus_month.cashback_minor,
    }


def list_saved_partner_ids(user_id: UUID) -> list[UUID]:
    query = select(SavedPartner.partner_id).where(SavedPartner.user_id == user_id)
    return list(db.session.scalars(query.order_by(SavedPartner.created_at)))


def save_partner(user_id: UUID, partner_id: UUID) -> None:
    statement = insert(SavedPartner).values(user_id=user_id, partner_id=get_partner(partner_id).id)
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def unsave_partner(user_id: UUID, partner_id: UUID) -> None:
    db.session.execute(delete(SavedPartner).filter_by(user_id=user_id, partner_id=partner_id))
    db.session.commit()


def delete_saved_partners(user_id: UUID) -> None:
    db.session.execute(delete(SavedPartner).filter_by(user_id=user_id))
