"""Schemathesis generates valid and invalid requests, which go to the API in process."""

import json
from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from dev.cardholders import create_unlocked_token
from dev.sandbox.providers import build_webhook_headers
from tests.support.builders import build_cardholder
from tests.support.kyc import s3_server  # noqa: F401
from tests.support.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.support.payments import import_sample_billers
from zumrud.extensions import limiter

EXAMPLE_COUNT = 15
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def build_request_options(case, cardholder):
    """Add a session, an approval and a signature, so that the input reaches the service."""
    # Some routes end or lock the session.
    headers = {"Authorization": f"Bearer {create_unlocked_token(cardholder.user)}"}
    options = {"method": case.method, "query_string": case.query, "headers": headers}
    if case.media_type == "application/json" and not isinstance(case.body, bytes):
        has_approval = isinstance(case.body, dict) and "approval" in case.body
        body = json.dumps(
            case.body | {"approval": cardholder.approval} if has_approval else case.body
        )
        return options | {"data": body, "headers": headers | build_webhook_headers(body)}
    if isinstance(case.body, bytes):
        return options | {"data": case.body, "content_type": case.media_type}
    return options


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_generated_requests_get_documented_responses(app, operation):
    import_sample_billers()
    cardholder = build_cardholder(balance_minor=1_000_000)
    definition = schema[operation.path][operation.method]
    cases = st.one_of([definition.as_strategy(generation_mode=mode) for mode in GenerationMode])

    @given(cases)
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        limiter.reset()
        options = build_request_options(case, cardholder)
        response = Context().run(app.test_client().open, case.formatted_path, **options)
        case.validate_response(response, checks=CHECKS)

    check_case()
