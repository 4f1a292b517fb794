"""Signature checks for provider callbacks (Standard Webhooks).

Providers repeat and reorder deliveries, so each handler decides from stored state.
"""

from http import HTTPStatus

from flask import request
from pydantic import SecretStr
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from zumrud.errors import ApiError


class InvalidWebhookError(ApiError):
    code = "invalid_webhook"
    message = "The webhook signature is missing, wrong or older than 5 minutes."
    status = HTTPStatus.UNAUTHORIZED


def verify_webhook_signature(secret: SecretStr) -> None:
    try:
        Webhook(secret.get_secret_value()).verify(request.get_data(), dict(request.headers))
    except (WebhookVerificationError, ValueError) as error:
        raise InvalidWebhookError from error
