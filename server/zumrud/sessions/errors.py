from http import HTTPStatus

from zumrud.errors import ApiError


class UnauthenticatedError(ApiError):
    """`details.reason` is the revocation reason, when the session was revoked."""

    code = "unauthenticated"
    message = "The bearer token is missing, invalid or revoked."
    status = HTTPStatus.UNAUTHORIZED


class SessionLockedError(ApiError):
    code = "session_locked"
    message = "The session is locked. Call POST /auth/unlock."
    status = HTTPStatus.FORBIDDEN


class OnboardingIncompleteError(ApiError):
    code = "onboarding_incomplete"
    message = "The route needs a user who has set a passcode."
    status = HTTPStatus.FORBIDDEN
