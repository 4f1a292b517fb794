"""A local S3 server. It keeps objects in memory."""

import httpx
from moto.server import ThreadedMotoServer

from zumrud.settings import Settings


def start_s3_server(settings: Settings, port: int) -> ThreadedMotoServer:
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=port, verbose=False)
    server.start()
    bucket_url = f"{settings.s3_endpoint_url}/{settings.s3_bucket}"
    httpx.put(bucket_url, timeout=60, trust_env=False).raise_for_status()
    return server
