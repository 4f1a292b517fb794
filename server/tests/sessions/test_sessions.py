from datetime import timedelta
from uuid import uuid4

import pytest
from flask_jwt_extended import create_access_token
from sqlalchemy import update

from tests.support.auth import create_client, sign_in_by_sms
from tests.support.builders import build_cardholder
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.sessions.models import UserSession
from zumrud.sessions.service import authenticate_token, extend_idle_deadline


@pytest.fixture
def cardholder(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return build_cardholder()


@pytest.mark.parametrize("token", [None, "text", "a.b.c", "é"])
def test_malformed_token_is_unauthenticated(token):
    assert create_client(token).get("/auth/session").json["code"] == "unauthenticated"


def test_token_of_an_unknown_session_is_unauthenticated():
    client = create_client(create_access_token(identity=str(uuid4())))

    assert client.get("/auth/session").json["code"] == "unauthenticated"


def test_lock_takes_effect_at_once(cardholder):
    cardholder.client.post("/auth/lock")

    assert cardholder.client.get("/account").json["code"] == "session_locked"


@pytest.mark.parametrize(("idle_seconds", "expected_status"), [(899, 200), (900, 403)])
def test_session_locks_after_fifteen_idle_minutes(
    cardholder, time_machine, idle_seconds, expected_status
):
    time_machine.shift(idle_seconds)

    assert cardholder.client.get("/account").status_code == expected_status


def test_request_extends_the_idle_deadline(cardholder, time_machine):
    time_machine.shift(timedelta(minutes=10))
    cardholder.client.get("/account")
    time_machine.shift(timedelta(minutes=10))

    assert cardholder.client.get("/account").status_code == 200


def test_request_that_overlaps_a_lock_does_not_unlock_the_session(cardholder, time_machine):
    time_machine.shift(timedelta(minutes=1))
    stale_session = authenticate_token(cardholder.client.token)
    with db.engine.begin() as connection:
        connection.execute(update(UserSession).values(unlocked_until=None))

    extend_idle_deadline(stale_session)

    assert cardholder.client.get("/account").status_code == 403


@pytest.mark.parametrize("path", ["/account", "/auth/session", "/profile", "/transactions"])
def test_account_data_is_not_stored_in_http_caches(cardholder, path):
    assert cardholder.client.get(path).headers["Cache-Control"] == "no-store"


def test_sign_out_takes_effect_at_once(cardholder):
    cardholder.client.delete("/auth/session")

    assert cardholder.client.get("/account").json["details"] == {"reason": "signed_out"}


def test_sign_out_revokes_the_biometric_credential(cardholder):
    cardholder.client.delete("/auth/session")

    assert not cardholder.user.biometric_enabled


def test_sign_out_of_an_untrusted_session_keeps_the_biometric_credential(cardholder):
    sign_in_by_sms(cardholder.user.phone).delete("/auth/session")

    assert cardholder.user.biometric_enabled
