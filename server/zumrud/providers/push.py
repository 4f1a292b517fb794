"""Push delivery. There is no vendor: messages travel over our Socket.IO connection."""

from typing import Any
from uuid import UUID

from flask import current_app

from zumrud.extensions import socketio


class PushClient:
    def send_message(self, user_id: UUID, message: dict[str, Any]) -> None:
        socketio.emit("push", message, to=str(user_id))


def get_push_client() -> PushClient:
    push_client: PushClient = current_app.extensions["push_client"]
    return push_client
