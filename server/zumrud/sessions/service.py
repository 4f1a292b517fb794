"""Creating, checking and revoking sessions."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select, update

from zumrud.clock import get_current_time
from zumrud.database import db, run_after_commit
from zumrud.extensions import socketio
from zumrud.sessions.errors import UnauthenticatedError
from zumrud.sessions.models import IDLE_TIMEOUT, RevocationReason, UserSession
from zumrud.users.models import User
from zumrud.users.service import lock_user

# Most requests skip the write, because the deadline moved less than this long ago.
IDLE_DEADLINE_RESOLUTION = timedelta(seconds=30)

SELECT_SESSION = select(UserSession).where(UserSession.id == bindparam("session_id"))
EXTEND_DEADLINE = (
    update(UserSession)
    # The second condition keeps a lock that committed after the request read the session.
    .where(UserSession.id == bindparam("session_id"), UserSession.unlocked_until.is_not(None))
    .values(unlocked_until=bindparam("deadline"))
    .execution_options(synchronize_session=False)
)


def create_session(user: User) -> UserSession:
    session = UserSession(user=user)
    db.session.add(session)
    db.session.flush()
    return session


def create_session_token(session: UserSession) -> str:
    token: str = create_access_token(identity=str(session.id))
    return token


# A token never expires, so its session id can be cached. Each request still reads the row.
@lru_cache(maxsize=10_000)
def decode_session_id(token: str) -> UUID:
    try:
        return UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise UnauthenticatedError from error


def authenticate_token(token: str) -> UserSession:
    session = db.session.scalar(SELECT_SESSION, {"session_id": decode_session_id(token)})
    if session is None:
        raise UnauthenticatedError
    if session.revocation_reason:
        raise UnauthenticatedError(reason=session.revocation_reason)
    return session


def lock_session_user(session: UserSession) -> User:
    """Lock and reload the session's user. Raise if the session was revoked during the wait."""
    user = lock_user(session.user_id)
    db.session.refresh(session, ["is_trusted", "revocation_reason", "socket_id"])
    if session.revocation_reason:
        raise UnauthenticatedError(reason=session.revocation_reason)
    return user


def mark_unlocked(session: UserSession) -> None:
    if session.socket_id and not session.is_trusted:
        run_after_commit(add_socket_to_room, session.socket_id, session.user_id)
    session.is_trusted = True
    session.unlocked_until = get_current_time() + IDLE_TIMEOUT


def extend_idle_deadline(session: UserSession) -> None:
    deadline = get_current_time() + IDLE_TIMEOUT
    if session.unlocked_until and deadline - session.unlocked_until > IDLE_DEADLINE_RESOLUTION:
        db.session.execute(EXTEND_DEADLINE, {"session_id": session.id, "deadline": deadline})
        db.session.commit()


def add_socket_to_room(socket_id: str, room_id: UUID) -> None:
    socketio.server.enter_room(socket_id, str(room_id), namespace="/")  # type: ignore[attr-defined]


def disconnect_socket(socket_id: str) -> None:
    socketio.server.disconnect(socket_id, namespace="/")  # type: ignore[attr-defined]


def attach_socket(session: UserSession, socket_id: str) -> None:
    """Record the session's only socket, so that revocation can disconnect it from any process."""
    db.session.refresh(session, with_for_update={"key_share": True, "of": UserSession})
    if session.revocation_reason:
        raise UnauthenticatedError(reason=session.revocation_reason)
    if session.socket_id:
        run_after_commit(disconnect_socket, session.socket_id)
    session.socket_id = socket_id
    db.session.commit()


def revoke_session(session: UserSession, reason: RevocationReason) -> None:
    session.revocation_reason = reason
    # The flush locks the row, so the reload sees a socket that connected a moment ago.
    db.session.flush()
    db.session.refresh(session, ["socket_id"])
    if session.socket_id:
        run_after_commit(disconnect_socket, session.socket_id)


def revoke_user_sessions(
    user_id: UUID, reason: RevocationReason, *, excluded_session: UserSession | None = None
) -> None:
    for session in list_active_sessions(user_id):
        if session is not excluded_session:
            revoke_session(session, reason)


def list_active_sessions(user_id: UUID) -> list[UserSession]:
    query = select(UserSession).filter_by(user_id=user_id, revocation_reason=None)
    return list(db.session.scalars(query))
