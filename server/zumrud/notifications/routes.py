from typing import Any

from zumrud.notifications import inbox
from zumrud.notifications.schemas import (
    NotificationPageSchema,
    NotificationQuerySchema,
    ReadMarkSchema,
)
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user

blueprint = ApiBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.arguments(NotificationQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, Any]) -> dict[str, Any]:
    return inbox.list_notifications(get_current_user(), query["cursor"])


@blueprint.post("/notifications/read")
@blueprint.arguments(ReadMarkSchema)
@blueprint.response(204)
def mark_notifications_read(body: dict[str, Any]) -> None:
    inbox.mark_notifications_read(get_current_user(), body["newest_id"])
