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


def emit_change(room_id: UUID, topics: tuple[Topic, ...]) -> None:
    socketio.emit("changed", {"topics": topics}, to=str(room_id))


def publish_change(room_id: UUID, *topics: Topic) -> None:
    """After the commit, send `topics` to `room_id`: a user id or a session id."""
    run_after_commit(emit_change, room_id, topics)
