"""Reading the inbox."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select, tuple_, update

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.events import Topic, publish_change
from zumrud.notifications.models import Notification
from zumrud.users.models import User

PAGE_SIZE = 30

sort_key = tuple_(Notification.created_at, Notification.id)


def get_notification(user: User, notification_id: UUID) -> Notification:
    query = select(Notification).filter_by(user_id=user.id, id=notification_id)
    if notification := db.session.scalar(query):
        return notification
    raise NotFoundError


def list_notifications(user: User, cursor: UUID | None) -> dict[str, Any]:
    """Return the page that follows notification `cursor`, newest first."""
    query = (
        select(Notification)
        .filter_by(user_id=user.id)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        previous = get_notification(user, cursor)
        query = query.where(sort_key < (previous.created_at, previous.id))
    notifications = list(db.session.scalars(query))
    page = notifications[:PAGE_SIZE]
    return {
        "items": [
            notification.to_message(user.language)
            | {"created_at": notification.created_at, "is_read": bool(notification.read_at)}
            for notification in page
        ],
        "next_cursor": page[-1].id if len(notifications) > PAGE_SIZE else None,
    }


def count_unread_notifications(user: User) -> int:
    query = select(func.count()).select_from(Notification).filter_by(user_id=user.id, read_at=None)
    return db.session.scalars(query).one()


def mark_notifications_read(user: User, newest_id: UUID) -> None:
    """Mark `newest_id` and everything older, so that a later arrival stays unread."""
    newest = get_notification(user, newest_id)
    db.session.execute(
        update(Notification)
        .filter_by(user_id=user.id, read_at=None)
        .where(Notification.created_at <= newest.created_at)
        .values(read_at=get_current_time())
    )
    publish_change(user.id, Topic.ACCOUNT)
    db.session.commit()
