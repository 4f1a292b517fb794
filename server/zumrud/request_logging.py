"""Log lines with a request id. Bodies, headers and query strings are never logged."""

import logging
import secrets
import time

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger(__name__)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(
        level=logging.INFO,
        format="%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s",
        handlers=[handler],
    )
    # httpx logs full URLs, which can contain subscriber numbers.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info(
        "%s %s %d %.0f ms", request.method, request.url_rule, response.status_code, duration_ms
    )
    response.headers["X-Request-Id"] = g.request_id
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
