"""Push delivery that also keeps each message for the control page."""

from typing import Any
from uuid import UUID

from dev.sandbox.controls import register_table
from dev.sandbox.store import Collection
from zumrud.providers.push import PushClient

pushes = Collection("pushes")
register_table("Messages", pushes, "kind", "title", "body", "user_id")


class SandboxPushClient(PushClient):
    def send_message(self, user_id: UUID, message: dict[str, Any]) -> None:
        pushes.put(message["id"], message | {"user_id": str(user_id)})
        super().send_message(user_id, message)
