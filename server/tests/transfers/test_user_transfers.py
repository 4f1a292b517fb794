from functools import partial
from uuid import UUID, uuid4

import pytest

from dev.cardholders import credit_balance
from tests.support.bank_cards import CHALLENGE_CARD, pay_user, post_transfer
from tests.support.builders import WRONG_PASSCODE_APPROVAL, freeze_card
from tests.support.clients import run_in_parallel
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.ledger.service import close_account, lock_account
from zumrud.phone_change.service import change_phone


def build_body(sender, recipient, amount_minor):
    return sender.build_payment(amount_minor, recipient_id=str(recipient.user.id))


@pytest.mark.parametrize("amount_minor", [1, 10_000])
def test_transfer_moves_the_amount_with_no_fee(sender, recipient, amount_minor):
    pay_user(sender, recipient, amount_minor)

    assert (sender.get_balance(), recipient.get_balance()) == (10_000 - amount_minor, amount_minor)


def test_sender_sees_the_masked_name_and_number(sender, recipient):
    transaction = pay_user(sender, recipient, 100).json

    assert transaction["counterparty"] == "Rəşad H."
    assert transaction["destination"] == "+994 70 ••• •• 77"


def test_recipient_sees_the_masked_sender_and_the_note(sender, recipient):
    pay_user(sender, recipient, 100, note=" For the <b>tickets</b> ")

    [incoming] = recipient.client.get("/transactions").json["items"]
    assert (incoming["counterparty"], incoming["note"]) == ("Aysel M.", "For the <b>tickets</b>")


def test_recipient_is_notified(sender, recipient, sandbox):
    pay_user(sender, recipient, 2_500)

    [push] = sandbox.list_records("pushes", user_id=str(recipient.user.id))
    assert push["body"] == "Aysel M. sent you 25.00\u00a0₼"


def test_transfer_earns_no_bonuses(sender, recipient):
    transaction = pay_user(sender, recipient, 10_000).json

    assert (transaction["cashback_minor"], transaction["gb_earned_mb"]) == (0, 0)


def test_transfer_is_refused_above_the_balance(sender, recipient):
    assert pay_user(sender, recipient, 10_001).json["code"] == "insufficient_balance"


def test_transfer_is_refused_when_card_is_frozen(sender, recipient):
    freeze_card(sender)

    assert pay_user(sender, recipient, 100).json["code"] == "card_frozen"


def test_recipient_with_a_frozen_card_is_credited(sender, recipient):
    freeze_card(recipient)

    pay_user(sender, recipient, 100)

    assert recipient.get_balance() == 100


def test_transfer_to_oneself_is_refused(sender):
    assert pay_user(sender, sender, 100).json["code"] == "self_transfer"


def test_transfer_to_an_unknown_user_is_refused(sender):
    response = post_transfer(sender, 100, recipient_id=str(uuid4()))

    assert response.json["code"] == "recipient_not_found"


def test_account_that_closed_before_the_lock_is_not_credited(sender, recipient):
    close_account(lock_account(recipient.user.id))
    db.session.commit()

    assert pay_user(sender, recipient, 100).json["code"] == "recipient_not_found"


@pytest.mark.parametrize(
    "fields",
    [{"note": "x" * 141}, {"note": "a\x00"}, {"card_number": CHALLENGE_CARD}, {"approval": {}}],
)
def test_invalid_request_is_refused(sender, recipient, fields):
    assert pay_user(sender, recipient, 100, **fields).json["code"] == "validation_failed"


def test_request_without_a_destination_is_refused(sender):
    assert post_transfer(sender, 100).json["code"] == "validation_failed"


def test_wrong_passcode_does_not_consume_the_key(sender, recipient):
    body = build_body(sender, recipient, 100)
    refused = sender.client.post("/transfers", body | {"approval": WRONG_PASSCODE_APPROVAL})

    retried = sender.client.post("/transfers", body)

    assert (refused.json["code"], retried.json["status"]) == ("wrong_passcode", "completed")


def test_refusal_stays_refused_under_its_key(sender, recipient):
    body = build_body(sender, recipient, 20_000)
    sender.client.post("/transfers", body)
    credit_balance(sender.user, 10_000)

    assert sender.client.post("/transfers", body).json["code"] == "insufficient_balance"


def test_another_amount_under_the_same_key_is_refused(sender, recipient):
    body = build_body(sender, recipient, 100)
    sender.client.post("/transfers", body)

    response = sender.client.post("/transfers", body | {"amount_minor": 200})

    assert response.json["code"] == "idempotency_key_reused"


@pytest.mark.parametrize(
    ("changes", "status_code"),
    [({}, 201), ({"amount_minor": 200}, 422), ({"recipient_id": str(UUID(int=1))}, 422)],
)
def test_only_the_same_request_succeeds_again_after_the_recipient_leaves(
    sender, recipient, changes, status_code
):
    body = build_body(sender, recipient, 100)
    sender.client.post("/transfers", body)
    recipient.user.closed_at = get_current_time()
    db.session.commit()

    assert sender.client.post("/transfers", body | changes).status_code == status_code


def test_parallel_requests_under_one_key_debit_once(sender, recipient):
    send_request = partial(sender.client.post, "/transfers", build_body(sender, recipient, 100))

    first, second = run_in_parallel(send_request, send_request)

    assert (first.json["id"], recipient.get_balance()) == (second.json["id"], 100)


def test_parallel_transfers_cannot_overdraw(sender, recipient):
    bodies = [build_body(sender, recipient, 6_000) for _ in range(4)]

    run_in_parallel(*[partial(sender.client.post, "/transfers", body) for body in bodies])

    assert sender.get_balance() == 4_000


def test_opposite_transfers_do_not_deadlock(sender, recipient):
    credit_balance(recipient.user, 10_000)
    pairs = [(sender, recipient), (recipient, sender)] * 4

    responses = run_in_parallel(
        *[
            partial(payer.client.post, "/transfers", build_body(payer, payee, 1))
            for payer, payee in pairs
        ]
    )

    assert {response.status_code for response in responses} == {201}


def test_zumrud_card_number_makes_a_free_transfer_to_its_holder(sender, recipient, sandbox):
    card_number = sandbox.run("get_card_details", phone=recipient.user.phone)["card_number"]

    response = post_transfer(sender, 4_000, card_number=card_number)

    assert (response.json["type"], response.json["fee_minor"]) == ("p2p_out", 0)
    assert recipient.get_balance() == 4_000


def test_own_card_number_is_refused(sender, sandbox):
    card_number = sandbox.run("get_card_details", phone=sender.user.phone)["card_number"]

    assert post_transfer(sender, 100, card_number=card_number).json["code"] == "self_transfer"


def test_retry_returns_the_transfer_after_the_recipients_number_changes(sender, recipient):
    body = sender.build_payment(1_000, recipient_id=str(recipient.user.id))
    first = sender.client.post("/transfers", body)
    change_phone(recipient.user.phone, "+994995550100")

    assert sender.client.post("/transfers", body).json["id"] == first.json["id"]
