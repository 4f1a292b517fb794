import pytest

from tests.support.bank_cards import (
    CHALLENGE_CARD,
    DECLINED_CARD,
    SLOW_PAYOUT_CARD,
    fetch_status_and_reason,
    list_saved_cards,
    post_transfer,
    run_poll,
)
from tests.support.builders import freeze_card
from zumrud.transfers.tasks import poll_card_transfer, poll_card_transfers


def pay_card(sender, amount_minor=4_000, card_number=CHALLENGE_CARD, **fields):
    return post_transfer(sender, amount_minor, card_number=card_number, **fields)


def test_transfer_debits_the_amount_and_the_fee(sender):
    response = pay_card(sender, card_number="4111 1111 1111 1111")

    assert (response.json["status"], sender.get_balance()) == ("completed", 5_950)


def test_card_receives_the_amount_without_the_fee(sender, sandbox):
    pay_card(sender)

    assert [payout["amount_minor"] for payout in sandbox.list_records("payouts")] == [4_000]


@pytest.mark.parametrize(("amount_minor", "status_code"), [(9_901, 201), (9_902, 422)])
def test_balance_must_cover_the_fee(sender, amount_minor, status_code):
    assert pay_card(sender, amount_minor).status_code == status_code


def test_frozen_card_sends_no_payout(sender, sandbox):
    freeze_card(sender)

    response = pay_card(sender)

    assert (response.json["code"], sandbox.list_records("payouts")) == ("card_frozen", [])


def test_number_that_fails_the_luhn_check_is_refused(sender):
    response = pay_card(sender, card_number="4111111111111112")

    assert "card_number" in response.json["details"]["json"]


def test_declined_payout_returns_the_amount_and_the_fee(sender):
    response = pay_card(sender, card_number=DECLINED_CARD)

    assert (response.json["failure_reason"], sender.get_balance()) == ("card_declined", 10_000)


def test_tokenization_outage_debits_nothing(sender, sandbox):
    sandbox.run("set_fault", target="acquirer", mode="server_error")

    assert (pay_card(sender).status_code, sender.get_balance()) == (503, 10_000)


@pytest.mark.parametrize("mode", ["server_error", "timeout_after_success"])
def test_payout_with_an_unknown_outcome_stays_pending(sender, sandbox, mode):
    sandbox.run("set_fault", target="acquirer", mode=mode, path_contains="/payouts")
    transaction_id = pay_card(sender).json["id"]

    run_poll(poll_card_transfers)

    assert (fetch_status_and_reason(sender, transaction_id), sender.get_balance()) == (
        ("pending", None),
        5_950,
    )


@pytest.mark.parametrize("mode", ["server_error", "timeout_after_success"])
def test_poll_completes_one_payout_under_the_same_id(sender, sandbox, mode):
    sandbox.run("set_fault", target="acquirer", mode=mode, path_contains="/payouts")
    transaction_id = pay_card(sender).json["id"]
    sandbox.run("clear_faults")

    run_poll(poll_card_transfers)

    assert fetch_status_and_reason(sender, transaction_id) == ("completed", None)
    assert [payout["id"] for payout in sandbox.list_records("payouts")] == [transaction_id]


def test_queued_poll_does_not_send_a_refunded_payout(sender, sandbox):
    sandbox.run("set_fault", target="acquirer", mode="refusal", path_contains="/payouts")
    transaction_id = pay_card(sender).json["id"]
    sandbox.run("clear_faults")

    poll_card_transfer(transaction_id)

    assert sandbox.list_records("payouts") == []


@pytest.mark.parametrize(("status", "balance_minor"), [("succeeded", 5_950), ("failed", 10_000)])
def test_webhook_settles_a_pending_payout(sender, sandbox, status, balance_minor):
    transaction_id = pay_card(sender, card_number=SLOW_PAYOUT_CARD).json["id"]

    sandbox.run("settle_payout", transaction_id=transaction_id, status=status)

    assert (len(sandbox.list_records("pushes")), sender.get_balance()) == (1, balance_minor)


def test_reversed_payout_returns_the_amount_and_the_fee(sender, sandbox):
    transaction_id = pay_card(sender).json["id"]

    sandbox.run("settle_payout", transaction_id=transaction_id, status="reversed")

    assert sender.get_balance() == 10_000


def test_unsigned_webhook_is_refused(sender, anonymous_client):
    event = {"id": pay_card(sender).json["id"], "status": "reversed"}

    assert anonymous_client.post("/webhooks/acquirer/payouts", event).status_code == 401


def test_repeated_request_pays_out_once(sender, sandbox):
    body = sender.build_payment(4_000, card_number=CHALLENGE_CARD)
    sender.client.post("/transfers", body)

    sender.client.post("/transfers", body)

    assert (len(sandbox.list_records("payouts")), sender.get_balance()) == (1, 5_950)


def test_retry_returns_the_transfer_after_its_saved_card_is_deleted(sender):
    saved_card_id = pay_card(sender, save_card=True).json["saved_card_id"]
    body = sender.build_payment(1_000, saved_card_id=saved_card_id)
    first = sender.client.post("/transfers", body)
    sender.client.delete(f"/saved-cards/{saved_card_id}")

    assert sender.client.post("/transfers", body).json["id"] == first.json["id"]


@pytest.mark.parametrize("mode", ["refusal", "server_error"])
def test_retry_returns_the_transfer_although_tokenization_fails(sender, sandbox, mode):
    body = sender.build_payment(1_000, card_number=CHALLENGE_CARD)
    first = sender.client.post("/transfers", body)
    sandbox.run("set_fault", target="acquirer", mode=mode)

    assert sender.client.post("/transfers", body).json["id"] == first.json["id"]


def test_saved_card_is_paid_without_its_number(sender):
    saved_card_id = pay_card(sender, save_card=True).json["saved_card_id"]

    response = post_transfer(sender, 1_000, saved_card_id=saved_card_id)

    assert (response.json["status"], response.json["destination"]) == ("completed", "•••• 1111")


@pytest.mark.parametrize(("status", "card_count"), [("succeeded", 1), ("failed", 0)])
def test_card_is_saved_only_when_the_payout_succeeds(sender, sandbox, status, card_count):
    transaction_id = pay_card(sender, card_number=SLOW_PAYOUT_CARD, save_card=True).json["id"]

    sandbox.run("settle_payout", transaction_id=transaction_id, status=status)

    assert len(list_saved_cards(sender)) == card_count


def test_pending_payout_survives_the_deletion_of_its_saved_card(sender, sandbox):
    saved_card_id = pay_card(sender, save_card=True).json["saved_card_id"]
    sandbox.run("set_fault", target="acquirer", mode="server_error")
    transaction_id = post_transfer(sender, 1_000, saved_card_id=saved_card_id).json["id"]
    sender.client.delete(f"/saved-cards/{saved_card_id}")
    sandbox.run("clear_faults")

    run_poll(poll_card_transfers)

    assert fetch_status_and_reason(sender, transaction_id) == ("completed", None)


def test_sixteenth_typed_card_in_a_minute_is_rate_limited(sender):
    responses = [pay_card(sender, 1) for _ in range(16)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]
