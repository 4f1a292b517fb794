"""Requests that are built first and sent later, and their outcomes."""

from collections import Counter
from functools import partial


def prepare_transfer(sender, recipient, amount_minor):
    """Return a function that sends the transfer, every time under the same key."""
    body = sender.build_payment(amount_minor, recipient_id=str(recipient.user.id))
    return partial(sender.client.post, "/transfers", body)


def get_outcome(response):
    """Return the status of the created transaction, or the error code."""
    return response.json.get("status") or response.json["code"]


def count_outcomes(responses):
    return Counter(map(get_outcome, responses))
