"""Sending notifications. Each domain declares its templates in its own `messages.py`."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from zumrud.clock import get_current_time
from zumrud.database import db, run_after_commit
from zumrud.localization import Language, LocalizedText
from zumrud.notifications.models import Notification, Target, Tone
from zumrud.providers.push import get_push_client
from zumrud.users.models import User


@dataclass(frozen=True)
class NotificationTemplate:
    kind: str
    tone: Tone
    target: Target
    title: LocalizedText
    body: LocalizedText


def notify_user(
    user_id: UUID,
    template: NotificationTemplate,
    target_id: UUID | None = None,
    **parameters: object,
) -> None:
    """Store a notification, and push it after the commit. A closed account gets none."""
    user = db.session.get_one(User, user_id)
    if user.closed_at:
        return
    notification = build_notification(user_id, template, target_id, **parameters)
    db.session.add(notification)
    push_notification(notification, user.language)


def build_notification(
    user_id: UUID, template: NotificationTemplate, target_id: UUID | None, **parameters: object
) -> Notification:
    return Notification(
        id=uuid4(),
        user_id=user_id,
        kind=template.kind,
        tone=template.tone,
        target=template.target,
        target_id=target_id,
        texts={
            language: {
                "title": template.title.render(language, **parameters),
                "body": template.body.render(language, **parameters),
            }
            for language in Language
        },
        created_at=get_current_time(),
    )


def push_notification(notification: Notification, language: Language) -> None:
    """Push `notification` after the commit."""
    message = notification.to_message(language)
    run_after_commit(get_push_client().send_message, notification.user_id, message)
