import pytest

from dev.cardholders import PASSCODE
from dev.sandbox.accounts import get_user_by_phone
from tests.support.auth import sign_in_by_sms
from tests.support.builders import PASSCODE_APPROVAL, WRONG_PASSCODE_APPROVAL, build_cardholder
from tests.support.cases import load_cases
from zumrud.auth.passcodes import find_passcode_weakness
from zumrud.database import db
from zumrud.sessions.service import authenticate_token
from zumrud.users.models import KycStatus

PHONE = "+994501234567"
NEW_PASSCODE = "905317"
CHANGE_BODY = {"current_passcode": PASSCODE, "new_passcode": NEW_PASSCODE}


@pytest.fixture
def cardholder():
    return build_cardholder(PHONE)


@pytest.fixture
def verified_client():
    """The client of the session that passed verification."""
    client = sign_in_by_sms(PHONE)
    session = authenticate_token(client.token)
    session.is_trusted = True
    session.user.kyc_status = KycStatus.APPROVED
    db.session.commit()
    return client


def set_passcode(client, passcode=PASSCODE):
    return client.post("/auth/passcode", {"passcode": passcode})


def unlock_session(client, **approval):
    return client.post("/auth/unlock", {"approval": approval})


@pytest.mark.parametrize(("passcode", "expected"), load_cases("passcodes"))
def test_passcode_weakness_is_named(passcode, expected):
    assert find_passcode_weakness(passcode) == expected


def test_first_passcode_unlocks_the_session(verified_client):
    assert set_passcode(verified_client).json["state"] == "unlocked"


def test_passcode_is_stored_as_argon2id(verified_client):
    set_passcode(verified_client)

    assert get_user_by_phone(PHONE).passcode_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_weak_first_passcode_is_refused_with_the_reason(verified_client):
    assert set_passcode(verified_client, "123456").json["details"] == {"weakness": "sequence"}


def test_first_passcode_needs_an_approved_identity():
    assert set_passcode(sign_in_by_sms(PHONE)).json["code"] == "identity_not_verified"


def test_first_passcode_from_another_session_needs_a_selfie(verified_client):
    assert set_passcode(sign_in_by_sms(PHONE)).json["code"] == "selfie_required"


def test_first_passcode_revokes_other_sessions(verified_client):
    other_client = sign_in_by_sms(PHONE)

    set_passcode(verified_client)

    assert other_client.get("/auth/session").status_code == 401


def test_set_up_cannot_replace_a_passcode(cardholder):
    assert set_passcode(cardholder.client, NEW_PASSCODE).json["code"] == "passcode_already_set"


@pytest.mark.parametrize(
    ("passcode", "expected_code"), [(NEW_PASSCODE, None), (PASSCODE, "wrong_passcode")]
)
def test_only_the_new_passcode_unlocks_after_a_change(cardholder, passcode, expected_code):
    cardholder.client.put("/auth/passcode", CHANGE_BODY)

    assert unlock_session(cardholder.client, passcode=passcode).json.get("code") == expected_code


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"current_passcode": "739104"}, "wrong_passcode"),
        ({"new_passcode": "121212"}, "weak_passcode"),
        ({"new_passcode": PASSCODE}, "passcode_unchanged"),
        ({"new_passcode": "90531"}, "validation_failed"),
    ],
)
def test_invalid_passcode_change_is_refused(cardholder, fields, expected_code):
    response = cardholder.client.put("/auth/passcode", CHANGE_BODY | fields)

    assert response.json["code"] == expected_code


def test_passcode_change_notifies_the_user(cardholder, sandbox):
    cardholder.client.put("/auth/passcode", CHANGE_BODY)

    assert len(sandbox.list_records("pushes", kind="passcode_changed")) == 1


def test_passcode_change_revokes_other_sessions(cardholder):
    other_client = sign_in_by_sms(PHONE)

    cardholder.client.put("/auth/passcode", CHANGE_BODY)

    assert other_client.get("/auth/session").json["details"] == {"reason": "passcode_reset"}


def test_issued_credential_unlocks_the_session(cardholder):
    client = cardholder.client
    approval = client.post("/auth/biometric-credential", {"approval": PASSCODE_APPROVAL}).json
    client.post("/auth/lock")

    assert unlock_session(client, **approval).json["state"] == "unlocked"


def test_issued_credential_replaces_the_previous_one(cardholder):
    cardholder.client.post("/auth/biometric-credential", {"approval": PASSCODE_APPROVAL})

    response = unlock_session(cardholder.client, **cardholder.approval)

    assert response.json["code"] == "invalid_biometric_credential"


def test_credential_is_not_issued_for_a_wrong_passcode(cardholder):
    body = {"approval": WRONG_PASSCODE_APPROVAL}

    response = cardholder.client.post("/auth/biometric-credential", body)

    assert response.json["code"] == "wrong_passcode"


def test_revoked_credential_is_refused(cardholder):
    cardholder.client.delete("/auth/biometric-credential")

    response = unlock_session(cardholder.client, **cardholder.approval)

    assert response.json["code"] == "invalid_biometric_credential"
