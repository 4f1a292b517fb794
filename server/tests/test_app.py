import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tests.support.builders import build_cardholder
from zumrud.app import MAX_REQUEST_BYTES
from zumrud.database import db


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_health_route_needs_no_session(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_unknown_route_has_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json["code"] == "not_found"
    assert set(response.json) == {"code", "message", "details"}


def test_response_has_a_request_id(anonymous_client):
    assert len(anonymous_client.get("/health").headers["X-Request-Id"]) == 16


def test_validation_error_names_the_field():
    response = build_cardholder().client.post("/auth/unlock", {"approval": {"passcode": "12"}})

    assert response.json["code"] == "validation_failed"
    assert "passcode" in response.json["details"]["json"]["approval"]


def test_oversized_request_is_refused():
    response = build_cardholder().client.post("/auth/unlock", {"text": "x" * MAX_REQUEST_BYTES})

    assert response.json["code"] == "request_too_large"


@pytest.mark.parametrize(
    "body", ["{", "[" * 20_000, "9" * 5_000, b"\xff"], ids=["cut", "nested", "integer", "bytes"]
)
def test_malformed_json_is_a_bad_request(body):
    client = build_cardholder().client

    response = client.request("POST", "/auth/unlock", data=body, content_type="application/json")

    assert response.json["code"] == "bad_request"
