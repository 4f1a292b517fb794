from sqlalchemy import select

from zumrud.database import db
from zumrud.notifications.models import Notification


def list_notification_kinds(user):
    """Return the kinds in the user's inbox, oldest first."""
    query = select(Notification.kind).filter_by(user_id=user.id).order_by(Notification.created_at)
    return list(db.session.scalars(query))
