from uuid import UUID

from sqlalchemy import delete, select

from zumrud.database import db
from zumrud.partners.models import Partner, SavedPartner


def find_active_partner(merchant_id: str) -> Partner | None:
    return db.session.scalar(select(Partner).filter_by(merchant_id=merchant_id, is_active=True))


def delete_saved_partners(user_id: UUID) -> None:
    db.session.execute(delete(SavedPartner).filter_by(user_id=user_id))
