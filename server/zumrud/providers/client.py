"""The HTTP behaviour that every provider client shares."""

import logging
from http import HTTPStatus
from typing import Any, ClassVar

import httpx
from flask import current_app

from zumrud.database import release_connection
from zumrud.errors import ApiError
from zumrud.settings import ProviderSettings, get_settings

logger = logging.getLogger(__name__)


class ProviderUnavailableError(ApiError):
    """The outcome is unknown: the provider may or may not have processed the request."""

    code = "provider_unavailable"
    message = "The provider timed out or failed."
    status = HTTPStatus.SERVICE_UNAVAILABLE


class ProviderRefusedError(ApiError):
    """The provider answered 422 with a reason code, so it did not process the request."""

    code = "provider_refused"
    message = "The provider refused the request."

    def __init__(self, reason: str) -> None:
        super().__init__(reason=reason)
        self.reason = reason


class ProviderClient:
    # The attribute of `Settings` that holds this provider's address and key.
    settings_name: ClassVar[str]

    def send_request(self, method: str, path: str, body: object = None) -> Any:
        """Return the JSON response, or None when a GET answers 404.

        The caller must hold no row lock and no uncommitted change.
        """
        # Otherwise the requests that wait for one slow provider would exhaust the pool.
        release_connection()
        settings: ProviderSettings = getattr(get_settings(), self.settings_name)
        http_client: httpx.Client = current_app.extensions["provider_http_client"]
        try:
            response = http_client.request(
                method,
                settings.url + path,
                json=body,
                headers={"Authorization": f"Bearer {settings.api_key.get_secret_value()}"},
                timeout=settings.timeout_seconds,
            )
            if method == "GET" and response.status_code == HTTPStatus.NOT_FOUND:
                return None
            if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
                raise ProviderRefusedError(response.json()["reason"])
            return response.raise_for_status().json()
        except (httpx.HTTPError, ValueError, KeyError) as error:
            logger.warning("Provider %s failed with %s", self.settings_name, type(error).__name__)
            raise ProviderUnavailableError(provider=self.settings_name) from None
