from tests.support.kyc import s3_server  # noqa: F401
