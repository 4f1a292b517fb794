import pytest

from tests.support.auth import send_wrong_passcodes, sign_in_by_sms
from tests.support.builders import build_cardholder, build_completed_debit, generate_phone
from tests.support.tickets import (
    fetch_ticket,
    list_ticket_ids,
    open_ticket,
    reply_as_agent,
    send_message,
)
from zumrud.extensions import socketio


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=10_000)


@pytest.fixture
def sms_client(cardholder):
    return sign_in_by_sms(cardholder.user.phone)


def test_user_without_a_passcode_reaches_support():
    client = sign_in_by_sms(generate_phone())

    ticket = open_ticket(client)

    assert list_ticket_ids(client) == [ticket["id"]]


def test_sign_up_does_not_see_the_threads_of_the_numbers_earlier_sign_up():
    phone = generate_phone()
    open_ticket(sign_in_by_sms(phone))

    assert list_ticket_ids(sign_in_by_sms(phone)) == []


def test_locked_out_user_reaches_support(cardholder):
    send_wrong_passcodes(cardholder.client, 5)

    ticket = open_ticket(cardholder.client)

    assert list_ticket_ids(cardholder.client) == [ticket["id"]]


def test_locked_session_does_not_see_the_thread_it_opened_while_unlocked(cardholder):
    ticket = open_ticket(cardholder.client)

    cardholder.client.post("/auth/lock")

    assert list_ticket_ids(cardholder.client) == []
    assert fetch_ticket(cardholder.client, ticket)["code"] == "not_found"


def test_locked_session_does_not_see_another_locked_sessions_thread(cardholder, sms_client):
    cardholder.client.post("/auth/lock")

    open_ticket(cardholder.client)

    assert list_ticket_ids(sms_client) == []


def test_locked_session_cannot_write_in_the_holders_thread(cardholder, sms_client):
    ticket = open_ticket(cardholder.client)

    assert send_message(sms_client, ticket).status_code == 404


def test_holder_sees_a_thread_that_a_locked_session_opened(cardholder, sms_client):
    ticket = open_ticket(sms_client)

    assert list_ticket_ids(cardholder.client) == [ticket["id"]]


def test_holders_message_hides_the_thread_from_the_locked_session(cardholder, sms_client):
    ticket = open_ticket(sms_client)

    send_message(cardholder.client, ticket, "That was not me.")

    assert list_ticket_ids(sms_client) == []


def test_locked_session_cannot_attach_a_transaction(cardholder, sms_client):
    transaction = build_completed_debit(cardholder, 500)

    assert open_ticket(sms_client, transaction_id=str(transaction.id))["code"] == "not_found"


def test_locked_session_does_not_use_up_the_holders_limit(cardholder, sms_client):
    refused_body = [open_ticket(sms_client) for _ in range(11)][-1]

    ticket = open_ticket(cardholder.client)

    assert (refused_body["code"], ticket["status"]) == ("rate_limited", "open")


def test_locked_session_hears_of_a_reply_to_its_thread(app, sms_client):
    ticket = open_ticket(sms_client)
    socket = socketio.test_client(app, auth={"token": sms_client.token})

    reply_as_agent(ticket)

    assert [event["args"] for event in socket.get_received()] == [[{"topics": ["support"]}]]


def test_locked_session_hears_nothing_of_the_holders_thread(app, cardholder, sms_client):
    ticket = open_ticket(cardholder.client)
    socket = socketio.test_client(app, auth={"token": sms_client.token})

    reply_as_agent(ticket)

    assert socket.get_received() == []
