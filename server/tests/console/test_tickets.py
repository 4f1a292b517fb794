from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.auth import sign_in_by_sms
from tests.support.builders import build_cardholder, build_completed_debit, generate_phone
from tests.support.tickets import fetch_ticket, open_ticket, reply_as_agent, send_message
from zumrud.clock import get_current_time


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=128_450)


@pytest.fixture
def ticket(cardholder):
    return open_ticket(cardholder.client)


def get_ticket_path(ticket):
    return f"/console/tickets/{ticket['id']}"


def test_follow_up_keeps_the_longest_waiting_ticket_first(agent_browser, cardholder, ticket):
    newer_ticket = open_ticket(cardholder.client)
    send_message(cardholder.client, ticket)

    page = agent_browser.get("/console/").text

    assert page.index(ticket["reference"]) < page.index(newer_ticket["reference"])


@pytest.mark.usefixtures("ticket")
def test_queue_shows_the_waiting_time(agent_browser):
    with time_machine.travel(get_current_time() + timedelta(hours=2, minutes=5)):
        page = agent_browser.get("/console/").text

    assert "Waiting 2 h 5 min" in page


@pytest.mark.parametrize(("status", "is_listed"), [("open", False), ("answered", True)])
def test_queue_filters_by_status(agent_browser, ticket, status, is_listed):
    reply_as_agent(ticket)

    assert (ticket["id"] in agent_browser.get(f"/console/?status={status}").text) == is_listed


@pytest.mark.parametrize("query", ["status=unknown", "page=-1", "page=x", f"page={10**30}"])
def test_queue_ignores_a_bad_query(agent_browser, query):
    assert agent_browser.get(f"/console/?{query}").status_code == 200


def test_reply_reaches_the_user_under_the_agents_name(agent_browser, cardholder, ticket):
    agent_browser.submit_form(get_ticket_path(ticket), text="Salam!\r\nBaxırıq.")

    reply = fetch_ticket(cardholder.client, ticket)["messages"][-1]
    assert (reply["agent_name"], reply["text"]) == ("Leyla", "Salam!\nBaxırıq.")


def test_reply_submitted_twice_is_sent_once(agent_browser, cardholder, ticket):
    fields = agent_browser.read_hidden_fields(get_ticket_path(ticket)) | {"text": "Salam!"}
    agent_browser.post(get_ticket_path(ticket), **fields)

    agent_browser.post(get_ticket_path(ticket), **fields)

    assert len(fetch_ticket(cardholder.client, ticket)["messages"]) == 2


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [(" ", "Write a reply first."), ("x" * 2_001, "up to 2000 characters")],
    ids=["blank", "too long"],
)
def test_bad_reply_is_explained(agent_browser, ticket, text, expected_error):
    assert expected_error in agent_browser.submit_form(get_ticket_path(ticket), text=text).text


def test_reply_without_a_csrf_token_is_kept_but_not_sent(agent_browser, cardholder, ticket):
    response = agent_browser.post(get_ticket_path(ticket), text="Salam!", idempotency_key=uuid4())

    assert "Salam!</textarea>" in response.text
    assert fetch_ticket(cardholder.client, ticket)["status"] == "open"


def test_agent_closes_a_ticket(agent_browser, cardholder, ticket):
    fields = agent_browser.read_hidden_fields(get_ticket_path(ticket))

    agent_browser.post(f"{get_ticket_path(ticket)}/closure", **fields)

    assert fetch_ticket(cardholder.client, ticket)["status"] == "closed"


def test_closing_without_a_csrf_token_is_refused(agent_browser, ticket):
    response = agent_browser.post(f"{get_ticket_path(ticket)}/closure", seen_message_count=1)

    assert response.status_code == 400


def test_unseen_message_prevents_closing(agent_browser, cardholder, ticket):
    fields = agent_browser.read_hidden_fields(get_ticket_path(ticket))
    send_message(cardholder.client, ticket)

    response = agent_browser.post(f"{get_ticket_path(ticket)}/closure", **fields)

    assert "the ticket was not closed" in response.text


@pytest.mark.parametrize("path_template", ["/console/", "/console/tickets/{id}"])
def test_markup_in_a_message_is_escaped(agent_browser, cardholder, path_template):
    ticket = open_ticket(cardholder.client, "<b>{{ 7 * 7 }}</b>")

    page = agent_browser.get(path_template.format_map(ticket)).text

    assert "&lt;b&gt;{{ 7 * 7 }}&lt;/b&gt;" in page


@pytest.mark.parametrize("path_template", ["/console/", "/console/tickets/{id}"])
def test_thread_of_a_locked_session_is_marked(agent_browser, cardholder, path_template):
    ticket = open_ticket(sign_in_by_sms(cardholder.user.phone))

    assert "Unconfirmed holder" in agent_browser.get(path_template.format_map(ticket)).text


def test_thread_of_a_user_without_a_name_is_shown(agent_browser):
    ticket = open_ticket(sign_in_by_sms(generate_phone()))

    assert "New user" in agent_browser.get(get_ticket_path(ticket)).text


def test_thread_shows_the_attached_transaction(agent_browser, cardholder):
    transaction = build_completed_debit(cardholder, 500)
    ticket = open_ticket(cardholder.client, transaction_id=str(transaction.id))

    assert transaction.reference in agent_browser.get(get_ticket_path(ticket)).text


@pytest.mark.parametrize("private_value", ["1,284.50", "Məmmədova", "AA1234567"])
def test_thread_shows_no_account_data(agent_browser, ticket, private_value):
    assert private_value not in agent_browser.get(get_ticket_path(ticket)).text


def test_unknown_ticket_shows_an_error_page(agent_browser):
    response = agent_browser.get(f"/console/tickets/{uuid4()}")

    assert (response.status_code, response.mimetype) == (404, "text/html")
