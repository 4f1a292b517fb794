from contextvars import Context

import pytest

from tests.support.auth import sign_in_by_sms
from tests.support.bank_cards import pay_user
from tests.support.builders import PASSCODE_APPROVAL, build_cardholder, generate_phone
from zumrud.events import Topic, emit_change
from zumrud.extensions import socketio

UNLOCK_BODY = {"approval": PASSCODE_APPROVAL}


@pytest.fixture
def cardholder():
    return build_cardholder()


@pytest.fixture
def connect_socket(app):
    return lambda auth: Context().run(socketio.test_client, app, auth=auth)


def list_event_names(socket):
    return [event["name"] for event in socket.queue]


@pytest.mark.parametrize("auth", [None, {}, {"token": "text"}, {"token": 7}, ["token"]])
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_socket_of_a_revoked_session_is_refused(cardholder, connect_socket):
    cardholder.client.delete("/auth/session")

    assert not connect_socket({"token": cardholder.client.token}).is_connected()


def test_socket_receives_its_users_events(cardholder, connect_socket):
    socket = connect_socket({"token": cardholder.client.token})

    emit_change(cardholder.user.id, (Topic.ACCOUNT,))

    assert list_event_names(socket) == ["changed"]


def test_transfer_sends_a_change_to_both_users(connect_socket):
    sender, recipient = build_cardholder(balance_minor=100), build_cardholder()
    sockets = [connect_socket({"token": party.client.token}) for party in (sender, recipient)]

    pay_user(sender, recipient, 100)

    assert [list_event_names(socket).count("changed") for socket in sockets] == [1, 1]


def test_socket_receives_no_other_users_events(cardholder, connect_socket):
    socket = connect_socket({"token": build_cardholder().client.token})

    emit_change(cardholder.user.id, (Topic.ACCOUNT,))

    assert list_event_names(socket) == []


def test_socket_of_a_new_user_receives_events(connect_socket):
    client = sign_in_by_sms(generate_phone())
    socket = connect_socket({"token": client.token})

    emit_change(client.get("/auth/session").json["user_id"], (Topic.KYC,))

    assert list_event_names(socket) == ["changed"]


def test_sms_code_alone_receives_no_account_events(cardholder, connect_socket):
    socket = connect_socket({"token": sign_in_by_sms(cardholder.user.phone).token})

    emit_change(cardholder.user.id, (Topic.ACCOUNT,))

    assert list_event_names(socket) == []


def test_open_socket_receives_account_events_after_the_first_unlock(cardholder, connect_socket):
    client = sign_in_by_sms(cardholder.user.phone)
    socket = connect_socket({"token": client.token})
    client.post("/auth/unlock", UNLOCK_BODY)

    emit_change(cardholder.user.id, (Topic.ACCOUNT,))

    assert list_event_names(socket) == ["changed"]


def test_sign_out_disconnects_the_socket(cardholder, connect_socket):
    socket = connect_socket({"token": cardholder.client.token})

    cardholder.client.delete("/auth/session")

    assert not socket.is_connected()


def test_old_phone_gets_the_push_before_it_is_disconnected(cardholder, connect_socket):
    socket = connect_socket({"token": cardholder.client.token})

    sign_in_by_sms(cardholder.user.phone).post("/auth/unlock", UNLOCK_BODY)

    assert (list_event_names(socket), socket.is_connected()) == (["push"], False)


def test_second_socket_of_a_session_replaces_the_first(cardholder, connect_socket):
    first_socket = connect_socket({"token": cardholder.client.token})

    second_socket = connect_socket({"token": cardholder.client.token})

    assert (first_socket.is_connected(), second_socket.is_connected()) == (False, True)
