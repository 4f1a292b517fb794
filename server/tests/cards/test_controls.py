import pytest

from tests.support.builders import (
    PASSCODE_APPROVAL,
    WRONG_PASSCODE_APPROVAL,
    build_cardholder,
    freeze_card,
)
from tests.support.purchases import close_account_and_card
from zumrud.database import db
from zumrud.users.models import KycStatus

APPROVED_PATHS = ["/card/reveal", "/card/unfreeze", "/card/wallet/payload"]


@pytest.fixture
def cardholder():
    return build_cardholder()


def get_card(cardholder):
    return cardholder.client.get("/account").json["card"]


def post_approved(cardholder, path):
    return cardholder.client.post(path, {"approval": cardholder.approval})


def test_issuing_again_returns_the_same_card(cardholder):
    card = get_card(cardholder)

    assert cardholder.client.post("/card").json == card


def test_reveal_returns_the_processors_details(cardholder, sandbox):
    response = cardholder.client.post("/card/reveal", {"approval": PASSCODE_APPROVAL})

    assert response.json == sandbox.run("get_card_details", phone=cardholder.user.phone)


def test_revealed_details_are_not_cacheable(cardholder):
    assert post_approved(cardholder, "/card/reveal").headers["Cache-Control"] == "no-store"


def test_reveal_reports_a_processor_outage(cardholder, sandbox):
    sandbox.run("set_fault", target="processor", mode="server_error")

    assert post_approved(cardholder, "/card/reveal").json["code"] == "provider_unavailable"


@pytest.mark.parametrize("path", APPROVED_PATHS)
def test_control_needs_an_approval(cardholder, path):
    assert cardholder.client.post(path, {}).json["code"] == "validation_failed"


@pytest.mark.parametrize("path", APPROVED_PATHS)
def test_control_refuses_a_wrong_passcode(cardholder, path):
    response = cardholder.client.post(path, {"approval": WRONG_PASSCODE_APPROVAL})

    assert response.json["code"] == "wrong_passcode"


@pytest.mark.parametrize("path", APPROVED_PATHS)
def test_control_refuses_a_closed_card(cardholder, path):
    close_account_and_card(cardholder)

    assert post_approved(cardholder, path).json["code"] == "card_unavailable"


def test_freezing_needs_no_approval(cardholder):
    cardholder.client.post("/card/freeze")

    assert get_card(cardholder)["status"] == "frozen"


def test_freezing_works_while_the_processor_is_down(cardholder, sandbox):
    sandbox.run("set_fault", target="processor", mode="server_error")

    assert cardholder.client.post("/card/freeze").json["status"] == "frozen"


def test_unfreezing_activates_the_card(cardholder):
    freeze_card(cardholder)

    post_approved(cardholder, "/card/unfreeze")

    assert get_card(cardholder)["status"] == "active"


@pytest.mark.parametrize(
    ("changed_switch", "other_switch"),
    [("online_enabled", "contactless_enabled"), ("contactless_enabled", "online_enabled")],
)
def test_switch_changes_alone(cardholder, changed_switch, other_switch):
    cardholder.client.patch("/card", {changed_switch: False})

    card = get_card(cardholder)
    assert (card[changed_switch], card[other_switch]) == (False, True)


def test_status_cannot_be_changed_as_a_switch(cardholder):
    freeze_card(cardholder)

    response = cardholder.client.patch("/card", {"status": "active"})

    assert response.json["code"] == "validation_failed"


def test_wallet_payload_does_not_mark_the_card_as_added(cardholder):
    response = post_approved(cardholder, "/card/wallet/payload")

    assert response.json["payload"]
    assert get_card(cardholder)["wallet_added"] is False


def test_wallet_confirmation_marks_the_card_as_added(cardholder):
    cardholder.client.put("/card/wallet")

    assert get_card(cardholder)["wallet_added"] is True


def test_frozen_card_cannot_be_provisioned(cardholder):
    freeze_card(cardholder)

    assert post_approved(cardholder, "/card/wallet/payload").json["code"] == "card_frozen"


def test_withdrawn_verification_stops_provisioning(cardholder):
    cardholder.user.kyc_status = KycStatus.REJECTED
    db.session.commit()

    assert post_approved(cardholder, "/card/wallet/payload").json["code"] == "kyc_not_approved"
