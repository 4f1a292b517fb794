"""Another user's id answers 404, wherever a route takes one."""

import json
from string import Template
from uuid import uuid4

import pytest

from tests.support.bank_cards import NO_CHALLENGE_CARD, build_topup, post_transfer, save_topup_card
from tests.support.builders import PASSCODE_APPROVAL, build_cardholder
from tests.support.operations import list_operations
from tests.support.payments import import_sample_billers, save_payee, set_autopay
from tests.support.tickets import build_message, open_ticket, reply_as_agent

# Partners are a shared catalog, and a recipient is another user by design.
SHARED_ID_FIELDS = {"partner_id", "recipient_id"}
APPROVED = {"approval": PASSCODE_APPROVAL}
PAYMENT = {"idempotency_key": str(uuid4()), "amount_minor": 100}

# A method, a path and a body. `{name}` and `$name` stand for an id of the owner's.
REQUESTS = [
    ("GET", "/notifications?cursor=$notification_id", None),
    ("POST", "/notifications/read", {"newest_id": "$notification_id"}),
    ("GET", "/payees/{payee_id}", None),
    ("PATCH", "/payees/{payee_id}", {"nickname": "Flat"}),
    ("DELETE", "/payees/{payee_id}", None),
    ("PUT", "/payees/{payee_id}/autopay", APPROVED | {"day": 6, "max_minor": 100}),
    ("DELETE", "/payees/{payee_id}/autopay", None),
    ("POST", "/payees/{payee_id}/autopay/pause", None),
    ("PATCH", "/saved-cards/{saved_card_id}", {"label": "Salary"}),
    ("DELETE", "/saved-cards/{saved_card_id}", None),
    ("POST", "/support/tickets", build_message(transaction_id="$transaction_id")),
    ("GET", "/support/tickets/{ticket_id}", None),
    ("POST", "/support/tickets/{ticket_id}/messages", build_message()),
    ("POST", "/support/tickets/{ticket_id}/read", {"newest_id": "$message_id"}),
    ("POST", "/topups", PAYMENT | {"saved_card_id": "$saved_card_id"}),
    ("GET", "/topups/{transaction_id}", None),
    ("POST", "/topups/{transaction_id}/cancel", None),
    ("GET", "/transactions?cursor=$transaction_id", None),
    ("GET", "/transactions/{transaction_id}", None),
    ("GET", "/transactions/by-key/{idempotency_key}", None),
    ("POST", "/transfers", PAYMENT | APPROVED | {"saved_card_id": "$destination_card_id"}),
]


def create_owned_objects(owner):
    import_sample_billers()
    topup = build_topup()
    ticket = open_ticket(owner.client)
    reply_as_agent(ticket)
    payee_id = save_payee(owner).json["id"]
    set_autopay(owner, payee_id)
    transfer = post_transfer(owner, 100, card_number=NO_CHALLENGE_CARD, save_card=True)
    return {
        "destination_card_id": transfer.json["saved_card_id"],
        "idempotency_key": topup["idempotency_key"],
        "message_id": ticket["messages"][0]["id"],
        "notification_id": owner.client.get("/notifications").json["items"][0]["id"],
        "payee_id": payee_id,
        "saved_card_id": save_topup_card(owner),
        "ticket_id": ticket["id"],
        "transaction_id": owner.client.post("/topups", topup).json["id"],
    }


def send_request(cardholder, method, path, body, ids):
    filled_path = Template(path).substitute(ids).format_map(ids)
    filled_body = json.loads(Template(json.dumps(body)).substitute(ids))
    return cardholder.client.request(method, filled_path, json=filled_body)


@pytest.mark.parametrize(
    ("method", "path", "body"), REQUESTS, ids=[f"{method} {path}" for method, path, _ in REQUESTS]
)
def test_id_works_only_for_its_owner(method, path, body):
    owner = build_cardholder(balance_minor=10_000)
    other_user = build_cardholder(balance_minor=10_000)
    ids = create_owned_objects(owner)

    other_response = send_request(other_user, method, path, body, ids)
    owner_response = send_request(owner, method, path, body, ids)

    assert other_response.status_code == 404
    assert owner_response.status_code < 300


def test_every_route_that_takes_an_id_is_listed():
    operations = list_operations("any_session", "onboarding", "unlocked")

    expected = {
        str(operation) for operation in operations if operation.id_fields - SHARED_ID_FIELDS
    }

    assert {f"{method} {path.partition('?')[0]}" for method, path, _ in REQUESTS} == expected
