"""The private S3 bucket that holds identity photos."""

import logging
from functools import cache
from typing import TYPE_CHECKING

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from zumrud.providers.client import ProviderUnavailableError
from zumrud.settings import get_settings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

logger = logging.getLogger(__name__)

DOWNLOAD_URL_LIFETIME_SECONDS = 15 * 60
S3_CONFIG = Config(
    signature_version="s3v4", connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 2}
)


@cache
def create_s3_client(endpoint_url: str, region: str, key_id: str, secret_key: str) -> "S3Client":
    session = boto3.Session(key_id, secret_key, region_name=region)
    return session.client("s3", endpoint_url=endpoint_url, config=S3_CONFIG)


class StorageClient:
    def __init__(self) -> None:
        settings = get_settings()
        self.bucket = settings.s3_bucket
        self.s3 = create_s3_client(
            settings.s3_endpoint_url,
            settings.s3_region,
            settings.s3_access_key_id,
            settings.s3_secret_access_key.get_secret_value(),
        )

    def upload_photo(self, key: str, jpeg: bytes) -> None:
        try:
            self.s3.put_object(
                Bucket=self.bucket,
                Key=key,
                Body=jpeg,
                ContentType="image/jpeg",
                ServerSideEncryption="AES256",
            )
        except (BotoCoreError, ClientError) as error:
            logger.warning("Uploading %s failed with %s", key, type(error).__name__)
            raise ProviderUnavailableError(provider="storage") from None

    def create_download_url(self, key: str) -> str:
        return self.s3.generate_presigned_url(
            "get_object", {"Bucket": self.bucket, "Key": key}, DOWNLOAD_URL_LIFETIME_SECONDS
        )

    def delete_photo(self, key: str) -> None:
        """Delete the object. A missing `key` is not an error."""
        self.s3.delete_object(Bucket=self.bucket, Key=key)
