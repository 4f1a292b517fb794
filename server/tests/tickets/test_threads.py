from functools import partial

import pytest

from tests.support.builders import build_cardholder, build_completed_debit
from tests.support.clients import run_in_parallel
from tests.support.tickets import (
    build_message,
    close_as_agent,
    fetch_ticket,
    list_ticket_ids,
    open_ticket,
    reply_as_agent,
    send_message,
)
from zumrud.localization import Language
from zumrud.support import service


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=10_000)


@pytest.fixture
def client(cardholder):
    return cardholder.client


@pytest.fixture
def ticket(client):
    return open_ticket(client)


def test_new_ticket_is_open_with_its_first_message(client):
    ticket = open_ticket(client, "  Salam!\nKartım işləmir. ")

    assert ticket["status"] == "open"
    assert [message["text"] for message in ticket["messages"]] == ["Salam!\nKartım işləmir."]


def test_new_ticket_mails_support_a_link(client, sent_mails):
    ticket = open_ticket(client)

    [mail] = sent_mails
    assert mail.recipients == ["support@zumrud.example"]
    assert mail.body.endswith(f"/console/tickets/{ticket['id']}")


def test_ticket_mail_omits_the_text(client, sent_mails):
    open_ticket(client, "My secret")

    [mail] = sent_mails
    assert "secret" not in mail.subject + mail.body


def test_ticket_sent_in_parallel_under_one_key_is_created_once(client, sent_mails):
    send_request = partial(client.post, "/support/tickets", build_message())

    responses = run_in_parallel(*[send_request] * 4)

    assert {response.json["id"] for response in responses} == set(list_ticket_ids(client))
    assert len(sent_mails) == 1


def test_resent_message_is_stored_once(client, ticket):
    path, message = f"/support/tickets/{ticket['id']}/messages", build_message()
    client.post(path, message)

    response = client.post(path, message)

    assert len(response.json["messages"]) == 2


def test_reply_answers_the_ticket(client, ticket):
    reply_as_agent(ticket)

    [item] = client.get("/support/tickets").json["items"]
    assert (item["status"], item["unread_count"]) == ("answered", 1)


def test_reply_is_pushed_in_the_users_language_without_its_text(sandbox):
    ticket = open_ticket(build_cardholder(language=Language.RU).client)

    reply_as_agent(ticket)

    [push] = sandbox.list_records("pushes")
    assert push["body"] == "Откройте чат, чтобы прочитать ответ."
    assert (push["target"], push["target_id"]) == ("ticket", ticket["id"])


def test_reply_newer_than_the_read_mark_stays_unread(client, ticket):
    reply_as_agent(ticket)
    seen_id = fetch_ticket(client, ticket)["messages"][-1]["id"]
    reply_as_agent(ticket)

    client.post(f"/support/tickets/{ticket['id']}/read", {"newest_id": seen_id})

    assert fetch_ticket(client, ticket)["unread_count"] == 1


def test_repeated_read_mark_counts_once(client, ticket):
    reply_as_agent(ticket)
    read_mark = {"newest_id": fetch_ticket(client, ticket)["messages"][-1]["id"]}
    client.post(f"/support/tickets/{ticket['id']}/read", read_mark)

    client.post(f"/support/tickets/{ticket['id']}/read", read_mark)

    assert fetch_ticket(client, ticket)["unread_count"] == 0


def test_message_reopens_a_closed_ticket_and_mails_support(client, ticket, sent_mails):
    close_as_agent(ticket)

    response = send_message(client, ticket)

    assert response.json["status"] == "open"
    assert sent_mails[-1].subject.startswith("Reopened")


def test_list_starts_with_the_latest_activity(client, ticket):
    newer_ticket = open_ticket(client)

    reply_as_agent(ticket)

    assert list_ticket_ids(client) == [ticket["id"], newer_ticket["id"]]


def test_ticket_carries_the_transaction_it_asks_about(cardholder):
    transaction = build_completed_debit(cardholder, 500)

    ticket = open_ticket(cardholder.client, transaction_id=str(transaction.id))

    assert ticket["transaction"]["reference"] == transaction.reference


def test_another_users_transaction_cannot_be_attached(cardholder):
    transaction = build_completed_debit(cardholder, 500)

    error = open_ticket(build_cardholder().client, transaction_id=str(transaction.id))

    assert error["code"] == "not_found"


def test_card_number_is_masked_before_it_is_stored(client):
    ticket = open_ticket(client, "My card 4242 4242 4242 4242 fails")

    stored_ticket = fetch_ticket(client, ticket)
    assert stored_ticket["messages"][0]["text"] == "My card •••• 4242 fails"
    assert stored_ticket["subject"] == stored_ticket["preview"] == "My card •••• 4242 fails"


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("ə" * 2_000, 201), ("ə" * 2_001, 422), (" \n", 422), ("a\x00", 422)],
    ids=["longest", "too long", "blank", "NUL"],
)
def test_message_text_is_validated(client, ticket, text, expected_status):
    assert send_message(client, ticket, text).status_code == expected_status


def test_eleventh_ticket_in_an_hour_is_refused(client):
    bodies = [open_ticket(client) for _ in range(11)]

    assert [body.get("code") for body in bodies[-2:]] == [None, "rate_limited"]


def test_twenty_first_message_in_a_minute_is_refused(client, ticket):
    responses = [send_message(client, ticket) for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


def test_full_ticket_refuses_a_message(client, ticket, monkeypatch):
    monkeypatch.setattr(service, "MAX_MESSAGE_COUNT", 1)

    assert send_message(client, ticket).json["code"] == "ticket_full"
