"""The blueprint class of the API. A route needs an unlocked session unless it says otherwise."""

from collections.abc import Callable
from enum import StrEnum
from functools import wraps
from typing import Any

from flask import Response, g, request
from flask_smorest import Blueprint
from marshmallow import Schema

from zumrud.request_parsing import RequestParser
from zumrud.sessions.errors import OnboardingIncompleteError, SessionLockedError
from zumrud.sessions.models import SessionState, UserSession
from zumrud.sessions.service import authenticate_token, extend_idle_deadline
from zumrud.users.models import User

View = Callable[..., Any]


class Access(StrEnum):
    # No session. A webhook checks its signature instead.
    PUBLIC = "public"
    # Any session, also a locked one.
    ANY_SESSION = "any_session"
    # An unlocked session, or one whose user has no passcode yet.
    ONBOARDING = "onboarding"
    UNLOCKED = "unlocked"


def get_current_session() -> UserSession:
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def get_rate_limit_key() -> str:
    """The `key_func` of a per-user limit, whose decorator goes below the route's."""
    return str(get_current_session().user_id)


def authorize_request(access: Access) -> None:
    session = authenticate_token(request.headers.get("Authorization", "").removeprefix("Bearer "))
    state = session.state
    if state == SessionState.LOCKED and access != Access.ANY_SESSION:
        raise SessionLockedError
    if state == SessionState.ONBOARDING and access == Access.UNLOCKED:
        raise OnboardingIncompleteError
    if state == SessionState.UNLOCKED:
        extend_idle_deadline(session)
    g.user_session = session


def forbid_caching(response: Response) -> Response:
    """Keep account data out of the phone's HTTP cache. Only the shared catalogs have an ETag."""
    if "ETag" not in response.headers:
        response.headers["Cache-Control"] = "no-store"
    return response


class ApiBlueprint(Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = RequestParser()

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.after_request(forbid_caching)

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        # All requests share one instance. Given the class, webargs would build one for each.
        return super().arguments(schema(), **options)

    def route(
        self, rule: str, *, access: Access = Access.UNLOCKED, **options: Any
    ) -> Callable[[View], View]:
        register_view: Callable[[View], View] = super().route(rule, **options)

        def decorate_view(view: View) -> View:
            @wraps(view)
            def call_authorized_view(*args: Any, **kwargs: Any) -> Any:
                if access != Access.PUBLIC:
                    authorize_request(access)
                return view(*args, **kwargs)

            security: list[object] = [] if access == Access.PUBLIC else [{"session": []}]
            document = self.doc(
                operationId=view.__name__, security=security, **{"x-access": access.value}
            )
            return register_view(document(call_authorized_view))

        return decorate_view
