"""The base class of business errors and the one JSON shape of every error response."""

import logging
from http import HTTPStatus
from typing import Any

from flask import Flask
from marshmallow import Schema, fields
from redis import RedisError
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

ErrorResponse = tuple[dict[str, Any], int]

HTTP_ERROR_CODES = {
    404: "not_found",
    413: "request_too_large",
    422: "validation_failed",
    429: "rate_limited",
}


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable; the app translates it."})
    message = fields.String(required=True, metadata={"description": "For developers."})
    details = fields.Dict(keys=fields.String(), required=True)


class ApiError(Exception):
    """An expected failure. Keyword arguments become the response's `details`."""

    code: str
    message: str
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, **details: object) -> None:
        super().__init__(self.message)
        self.details = details

    def to_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "details": self.details}


class NotFoundError(ApiError):
    code = "not_found"
    message = "The resource does not exist or belongs to another user."
    status = HTTPStatus.NOT_FOUND


def handle_api_error(error: ApiError) -> ErrorResponse:
    return error.to_body(), error.status


def handle_http_error(error: HTTPException) -> ErrorResponse:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    # webargs reports {location: {field: [message]}} in `data`.
    details = getattr(error, "data", {}).get("messages", {})
    code = HTTP_ERROR_CODES.get(status, "bad_request")
    return {"code": code, "message": error.description, "details": details}, status


def handle_redis_error(error: RedisError) -> ErrorResponse:
    """A route whose rate limit cannot be counted is refused, never left unlimited."""
    logger.error("Redis is unavailable: %s", error)
    body = {"code": "provider_unavailable", "message": "Redis is unavailable.", "details": {}}
    return body, HTTPStatus.SERVICE_UNAVAILABLE


def handle_unexpected_error(error: Exception) -> ErrorResponse:
    logger.error("Unhandled exception", exc_info=error)
    body = {"code": "internal_error", "message": "The server failed.", "details": {}}
    return body, HTTPStatus.INTERNAL_SERVER_ERROR


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RedisError, handle_redis_error)
    app.register_error_handler(Exception, handle_unexpected_error)
