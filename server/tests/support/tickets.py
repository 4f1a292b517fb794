"""Steps of a support conversation."""

from uuid import UUID, uuid4

from zumrud.support import queue


def build_message(text="Where is my cashback?", **fields):
    return {"idempotency_key": str(uuid4()), "text": text} | fields


def open_ticket(client, text="Where is my cashback?", **fields):
    return client.post("/support/tickets", build_message(text, **fields)).json


def send_message(client, ticket, text="Any news?"):
    return client.post(f"/support/tickets/{ticket['id']}/messages", build_message(text))


def fetch_ticket(client, ticket):
    return client.get(f"/support/tickets/{ticket['id']}").json


def list_ticket_ids(client):
    return [ticket["id"] for ticket in client.get("/support/tickets").json["items"]]


def reply_as_agent(ticket, text="It arrives on the 1st."):
    queue.reply_to_ticket(UUID(ticket["id"]), "Leyla", uuid4(), text)


def close_as_agent(ticket):
    assert queue.close_ticket(UUID(ticket["id"]), len(ticket["messages"]))
