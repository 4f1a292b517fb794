"""Settings that point every provider at the sandbox."""

import base64
import hashlib
from typing import Any

from pydantic_settings import BaseSettings, SettingsConfigDict

from zumrud.settings import Settings

SANDBOX_SECRET = base64.urlsafe_b64encode(hashlib.sha256(b"zumrud-sandbox").digest()).decode()
WEBHOOK_SECRET = base64.b64encode(b"zumrud-sandbox-webhooks").decode()
PROVIDER_NAMES = ("sms", "identity", "processor", "acquirer", "billers")


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_file="../.env", extra="ignore")

    database_url: str = "postgresql://localhost/zumrud_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "zumrud_dev"
    # A phone reaches the API and the 3-D Secure page over the local network.
    bind_address: str = "0.0.0.0"
    api_port: int = 8000
    sandbox_port: int = 8001
    s3_port: int = 8002
    smtp_port: int = 8003


def build_settings(environment: DevEnvironment) -> Settings:
    provider_values: dict[str, Any] = {
        name: {
            "url": f"http://127.0.0.1:{environment.sandbox_port}/{name}",
            "api_key": SANDBOX_SECRET,
            "webhook_secret": WEBHOOK_SECRET,
            "timeout_seconds": 5,
        }
        for name in PROVIDER_NAMES
    }
    return Settings(
        database_url=environment.database_url,
        redis_url=environment.redis_url,
        redis_key_prefix=environment.redis_key_prefix,
        public_url=f"http://127.0.0.1:{environment.api_port}",
        secret_key=SANDBOX_SECRET,
        jwt_secret_key=SANDBOX_SECRET,
        hash_pepper=SANDBOX_SECRET,
        encryption_key=SANDBOX_SECRET,
        s3_endpoint_url=f"http://127.0.0.1:{environment.s3_port}",
        s3_region="us-east-1",
        s3_bucket="zumrud-identity-photos",
        s3_access_key_id="sandbox",
        s3_secret_access_key=SANDBOX_SECRET,
        mail_server="127.0.0.1",
        mail_port=environment.smtp_port,
        mail_use_tls=False,
        mail_sender="server@zumrud.example",
        operations_email="operations@zumrud.example",
        support_email="support@zumrud.example",
        card_bin="40000012",
        terminals_webhook_secret=WEBHOOK_SECRET,
        **provider_values,
    )
