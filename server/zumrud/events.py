"""Live updates. A `changed` event names topics and carries no data; the app then refetches."""

from enum import StrEnum
from uuid import UUID

from zumrud.database import run_after_commit
from zumrud.extensions import socketio


class Topic(StrEnum):
    """Each value is the first element of a query key in the app."""

    ACCOUNT = "account"
    BONUSES = "bonuses"
    KYC = "kyc"
    NOTIFICATIONS = "notifications"
    PAYEES = "payees"
    PROFILE = "profile"
    RECOVERY = "recovery"
    SAVED_CARDS = "savedCards"
    SESSION = "session"
    SUPPORT = "support"
    TRANSACTIONS = "transactions"


def emit_change(room_ids: UUID | list[UUID], topics: tuple[Topic, ...]) -> None:
    rooms = list(map(str, room_ids)) if isinstance(room_ids, list) else str(room_ids)
    socketio.emit("changed", {"topics": topics}, to=rooms)  # type: ignore[arg-type]


def publish_change(room_ids: UUID | list[UUID], *topics: Topic) -> None:
    """After the commit, send `topics` to one room or several. A room is a user or a session."""
    run_after_commit(emit_change, room_ids, topics)
