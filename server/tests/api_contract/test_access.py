"""Opening a route to more sessions takes a change to a list here."""

import pytest

from tests.support.auth import create_client, sign_in_by_sms
from tests.support.builders import build_cardholder, generate_phone
from tests.support.operations import OPERATIONS, WEBHOOKS, list_operations

PUBLIC_ROUTES = {
    "GET /health",
    "GET /terms",
    "GET /topups/return",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /topups/return",
}
ANY_SESSION_ROUTES = {
    "DELETE /auth/session",
    "GET /auth/session",
    "GET /recovery",
    "GET /support/tickets",
    "GET /support/tickets/{ticket_id}",
    "POST /auth/lock",
    "POST /auth/session/verify",
    "POST /auth/unlock",
    "POST /recovery/passcode",
    "POST /support/tickets",
    "POST /support/tickets/{ticket_id}/messages",
    "POST /support/tickets/{ticket_id}/read",
    "PUT /recovery/selfie",
}
ONBOARDING_ROUTES = {
    "GET /kyc/status",
    "PATCH /profile",
    "POST /auth/passcode",
    "POST /kyc",
    "PUT /kyc/details",
    "PUT /kyc/photos/{kind}",
}
UNDOCUMENTED_BLUEPRINTS = {"console", "pages"}


def collect_error_codes(client, operations):
    """Group the operations by error code, so that a failure names each route that differs."""
    routes_by_code = {}
    for operation in operations:
        body = operation.send_request(client).get_json(silent=True)
        code = body.get("code") if isinstance(body, dict) else None
        routes_by_code.setdefault(code, []).append(str(operation))
    return routes_by_code


def assert_all_refused(client, operations, expected_code):
    expected = {expected_code: [str(operation) for operation in operations]}
    assert collect_error_codes(client, operations) == expected


@pytest.mark.parametrize(
    ("access", "expected_routes"),
    [
        ("public", PUBLIC_ROUTES | set(map(str, WEBHOOKS))),
        ("any_session", ANY_SESSION_ROUTES),
        ("onboarding", ONBOARDING_ROUTES),
    ],
)
def test_only_listed_routes_accept_less_than_an_unlocked_session(access, expected_routes):
    assert set(map(str, list_operations(access))) == expected_routes


def test_every_route_is_in_the_openapi_file(app):
    route_count = sum(
        len(rule.methods - {"HEAD", "OPTIONS"})
        for rule in app.url_map.iter_rules()
        if rule.endpoint.partition(".")[0] not in UNDOCUMENTED_BLUEPRINTS
    )

    assert route_count == len(OPERATIONS)


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_every_private_route_refuses_a_missing_or_invalid_token(token):
    operations = list_operations("any_session", "onboarding", "unlocked")

    assert_all_refused(create_client(token), operations, "unauthenticated")


def test_every_private_route_refuses_a_revoked_session():
    client = build_cardholder().client
    operations = list_operations("any_session", "onboarding", "unlocked")

    client.delete("/auth/session")

    assert_all_refused(client, operations, "unauthenticated")


def test_every_account_route_refuses_a_locked_session():
    client = build_cardholder().client

    client.post("/auth/lock")

    assert_all_refused(client, list_operations("onboarding", "unlocked"), "session_locked")


def test_every_account_route_refuses_an_sms_code_alone():
    client = sign_in_by_sms(build_cardholder().user.phone)

    assert_all_refused(client, list_operations("onboarding", "unlocked"), "session_locked")


def test_every_account_route_refuses_a_user_without_a_passcode():
    client = sign_in_by_sms(generate_phone())

    assert_all_refused(client, list_operations("unlocked"), "onboarding_incomplete")


def test_every_webhook_refuses_an_unsigned_request():
    assert_all_refused(build_cardholder().client, WEBHOOKS, "invalid_webhook")
