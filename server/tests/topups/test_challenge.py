from datetime import timedelta
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from tests.support.bank_cards import (
    NO_CHALLENGE_CARD,
    build_card,
    build_topup,
    fetch_status_and_reason,
    post_topup,
    run_poll,
    save_topup_card,
)
from tests.support.builders import build_cardholder
from tests.support.clients import send_isolated_request
from zumrud.settings import get_settings
from zumrud.topups.settlement import CHALLENGE_TIMEOUT
from zumrud.topups.tasks import poll_topups

WEBHOOK_PATH = "/webhooks/acquirer/charges"
PHONE_HEADERS = {"Host": "laptop.test:8000"}


def get_challenge_url(cardholder, transaction_id):
    return urlsplit(cardholder.client.get(f"/topups/{transaction_id}").json["challenge_url"])


def test_approval_on_the_bank_page_credits_the_balance(cardholder, pending_id, apps):
    path = get_challenge_url(cardholder, pending_id).path

    send_isolated_request(apps.sandbox, "POST", path, data={"decision": "approve"})

    assert cardholder.get_balance() == 5_000


def test_bank_page_shows_the_amount(cardholder, pending_id, apps):
    path = get_challenge_url(cardholder, pending_id).path

    assert "50.00\u00a0₼" in send_isolated_request(apps.sandbox, "GET", path).text


def test_return_url_ignores_the_host_header(cardholder, sandbox):
    cardholder.client.request("POST", "/topups", json=build_topup(), headers=PHONE_HEADERS)

    [charge] = sandbox.list_records("charges")
    assert charge["return_url"] == f"{get_settings().public_url}/topups/return"


def test_sandbox_bank_page_has_the_host_by_which_the_phone_reached_the_api(cardholder, pending_id):
    response = cardholder.client.request("GET", f"/topups/{pending_id}", headers=PHONE_HEADERS)

    assert urlsplit(response.json["challenge_url"]).hostname == "laptop.test"


def test_sandbox_bank_page_returns_to_the_host_of_the_phone(pending_id, apps):
    response = send_isolated_request(
        apps.sandbox,
        "POST",
        f"/3ds/{pending_id}",
        data={"decision": "approve"},
        headers=PHONE_HEADERS,
    )

    assert urlsplit(response.location).hostname == "laptop.test"


def test_declined_challenge_fails_the_topup(cardholder, pending_id, sandbox):
    sandbox.run("decide_challenge", transaction_id=pending_id, decision="decline")

    assert fetch_status_and_reason(cardholder, pending_id) == ("failed", "challenge_failed")


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_redirect_alone_credits_nothing(cardholder, pending_id, anonymous_client, method):
    response = anonymous_client.request(method, f"/topups/return?id={pending_id}&status=succeeded")

    assert (response.status_code, cardholder.get_balance()) == (200, 0)


def test_repeated_webhook_credits_and_notifies_once(cardholder, pending_id, sandbox):
    sandbox.run("decide_challenge", transaction_id=pending_id)

    sandbox.run("decide_challenge", transaction_id=pending_id)

    [push] = sandbox.list_records("pushes")
    assert (push["kind"], cardholder.get_balance()) == ("topup_completed", 5_000)


@pytest.mark.parametrize("status", ["pending", "failed"])
def test_late_webhook_does_not_undo_a_success(
    cardholder, pending_id, sandbox, anonymous_client, status
):
    sandbox.run("decide_challenge", transaction_id=pending_id)

    anonymous_client.post_webhook(WEBHOOK_PATH, {"id": pending_id, "status": status})

    assert fetch_status_and_reason(cardholder, pending_id) == ("completed", None)


def test_unsigned_webhook_is_refused(pending_id, anonymous_client):
    response = anonymous_client.post(WEBHOOK_PATH, {"id": pending_id, "status": "succeeded"})

    assert response.status_code == 401


def test_webhook_for_an_unknown_charge_is_not_found(anonymous_client):
    response = anonymous_client.post_webhook(WEBHOOK_PATH, {"id": str(uuid4()), "status": "failed"})

    assert response.status_code == 404


def test_reading_a_topup_finds_an_approval_without_a_webhook(cardholder, pending_id, sandbox):
    sandbox.run("decide_challenge", transaction_id=pending_id, skip_webhook=True)

    topup = cardholder.client.get(f"/topups/{pending_id}").json

    assert (topup["transaction"]["status"], topup["challenge_url"]) == ("completed", None)


def test_poll_finds_an_approval_without_a_webhook(cardholder, pending_id, sandbox):
    sandbox.run("decide_challenge", transaction_id=pending_id, skip_webhook=True)

    run_poll(poll_topups)

    assert cardholder.get_balance() == 5_000


@pytest.mark.parametrize(
    ("delay", "outcome"),
    [
        (CHALLENGE_TIMEOUT - timedelta(minutes=1), ("pending", None)),
        (CHALLENGE_TIMEOUT, ("failed", "challenge_expired")),
    ],
)
def test_abandoned_challenge_expires(cardholder, pending_id, delay, outcome):
    run_poll(poll_topups, delay)

    assert fetch_status_and_reason(cardholder, pending_id) == outcome


def test_challenge_does_not_expire_during_an_acquirer_outage(cardholder, pending_id, sandbox):
    sandbox.run("set_fault", target="acquirer", mode="server_error")

    run_poll(poll_topups, CHALLENGE_TIMEOUT)

    assert fetch_status_and_reason(cardholder, pending_id) == ("pending", None)


@pytest.mark.parametrize(
    ("mode", "outcome"),
    [
        ("timeout_after_success", ("completed", None)),
        ("server_error", ("failed", "provider_unavailable")),
    ],
)
def test_poll_resolves_a_charge_with_an_unknown_outcome(cardholder, sandbox, mode, outcome):
    sandbox.run("set_fault", target="acquirer", mode=mode, path_contains="PUT")
    transaction_id = post_topup(cardholder, card=build_card(NO_CHALLENGE_CARD)).json["id"]

    run_poll(poll_topups)

    assert fetch_status_and_reason(cardholder, transaction_id) == outcome


def test_challenge_is_recovered_after_a_timeout(cardholder, sandbox):
    sandbox.run("set_fault", target="acquirer", mode="timeout_after_success", path_contains="PUT")

    transaction_id = post_topup(cardholder).json["id"]

    assert get_challenge_url(cardholder, transaction_id).path == f"/3ds/{transaction_id}"


def test_cancelled_topup_cannot_be_approved(cardholder, pending_id, sandbox):
    cardholder.client.post(f"/topups/{pending_id}/cancel")

    sandbox.run("decide_challenge", transaction_id=pending_id)

    assert fetch_status_and_reason(cardholder, pending_id) == ("failed", "topup_cancelled")


def test_cancelling_after_approval_completes_the_topup(cardholder, pending_id, sandbox):
    sandbox.run("decide_challenge", transaction_id=pending_id, skip_webhook=True)

    response = cardholder.client.post(f"/topups/{pending_id}/cancel")

    assert (response.json["status"], cardholder.get_balance()) == ("completed", 5_000)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
def test_another_users_topup_is_not_found(pending_id, method, suffix):
    response = build_cardholder().client.request(method, f"/topups/{pending_id}{suffix}")

    assert response.status_code == 404


def test_options_offer_the_unfinished_topup(cardholder, pending_id):
    assert cardholder.client.get("/topups/options").json["unfinished_topup"]["id"] == pending_id


def test_options_omit_a_finished_topup(cardholder, pending_id):
    cardholder.client.post(f"/topups/{pending_id}/cancel")

    assert cardholder.client.get("/topups/options").json["unfinished_topup"] is None


def test_options_name_the_last_used_saved_card(cardholder):
    saved_card_id = save_topup_card(cardholder)

    assert cardholder.client.get("/topups/options").json["last_saved_card_id"] == saved_card_id
