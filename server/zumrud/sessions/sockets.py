"""Socket.IO authentication. The client sends `{token}` as its auth payload."""

from flask import request
from flask_socketio import join_room

from zumrud.sessions.errors import UnauthenticatedError
from zumrud.sessions.models import SessionState
from zumrud.sessions.service import attach_socket, authenticate_token


def handle_connect(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token))
        join_room(str(session.id))
        # An SMS code alone must not receive the account's pushes.
        if session.is_trusted or session.state == SessionState.ONBOARDING:
            join_room(str(session.user_id))
        attach_socket(session, request.sid)  # type: ignore[attr-defined]
    except UnauthenticatedError:
        return False
    return True
