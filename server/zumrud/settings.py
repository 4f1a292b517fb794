"""Server settings, read from environment variables. No secret has a default."""

from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# Paths are appended to it, so a trailing slash is dropped.
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class ProviderSettings(BaseModel):
    """One provider's variables, such as SMS_URL and SMS_API_KEY."""

    url: BaseUrl
    api_key: SecretStr
    timeout_seconds: float = 10


class WebhookProviderSettings(ProviderSettings):
    """The variables of a provider that also sends webhooks."""

    webhook_secret: SecretStr


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="_", env_nested_max_split=1, hide_input_in_errors=True
    )

    database_url: str
    redis_url: str
    # Separates deployments that share one Redis, whose pub/sub ignores the database number.
    redis_key_prefix: str = "zumrud"
    # The address at which phones and providers reach this API.
    public_url: BaseUrl
    trusted_proxy_count: int = Field(default=0, ge=0)

    secret_key: SecretStr = Field(min_length=32)
    jwt_secret_key: SecretStr = Field(min_length=32)
    hash_pepper: SecretStr = Field(min_length=32)
    # A Fernet key.
    encryption_key: SecretStr = Field(min_length=44, max_length=44)

    s3_endpoint_url: str
    s3_region: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_sender: str
    operations_email: str
    support_email: str

    # The leading digits of every card that we issue.
    card_bin: str = Field(pattern=r"^[0-9]{6,8}$")

    sms: ProviderSettings
    identity: WebhookProviderSettings
    processor: WebhookProviderSettings
    acquirer: WebhookProviderSettings
    billers: WebhookProviderSettings
    terminals_webhook_secret: SecretStr


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
