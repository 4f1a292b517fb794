import pytest

from tests.support.auth import sign_in_by_sms
from tests.support.builders import build_cardholder, generate_phone
from tests.support.tickets import open_ticket, reply_as_agent


@pytest.fixture
def client():
    return build_cardholder().client


def test_profile_masks_the_document_number(client):
    assert client.get("/profile").json["masked_doc_number"] == "••••••567"


def test_profile_masks_the_personal_code():
    cardholder = build_cardholder()

    masked_code = cardholder.client.get("/profile").json["masked_personal_code"]

    assert masked_code == f"••••{cardholder.user.personal_code[4:]}"


def test_changing_one_preference_keeps_the_other(client):
    client.patch("/profile", {"findable": True})

    assert client.patch("/profile", {"language": "ru"}).json == {"language": "ru", "findable": True}


def test_new_language_is_used_for_pushes(client, sandbox):
    client.patch("/profile", {"language": "az"})

    reply_as_agent(open_ticket(client))

    assert sandbox.list_records("pushes")[0]["title"] == "Dəstək xidməti cavab verdi"


@pytest.mark.parametrize("body", [{"language": "tr"}, {"findable": None}, {"phone": "501234567"}])
def test_invalid_change_is_refused(client, body):
    assert client.patch("/profile", body).json["code"] == "validation_failed"


def test_new_user_can_set_the_language_and_is_not_findable():
    response = sign_in_by_sms(generate_phone()).patch("/profile", {"language": "ru"})

    assert response.json == {"language": "ru", "findable": False}


def test_new_user_cannot_become_findable():
    response = sign_in_by_sms(generate_phone()).patch("/profile", {"findable": True})

    assert response.json["code"] == "onboarding_incomplete"
