"""A full card number or CVV passes through the server, and is kept nowhere."""

import json
import logging
import re
from dataclasses import dataclass

import pytest
import redis
from celery.signals import task_prerun
from sqlalchemy import select

from tests.support.bank_cards import (
    CHALLENGE_CARD,
    CVV,
    NO_CHALLENGE_CARD,
    SLOW_PAYOUT_CARD,
    build_card,
    post_topup,
    post_transfer,
    run_poll,
)
from tests.support.builders import build_cardholder
from zumrud.database import db
from zumrud.topups.tasks import poll_topups
from zumrud.transfers.tasks import poll_card_transfers

# Random ids, tokens and times can hold a CVV's digits, so a CVV counts only as a whole word.
CVV_PATTERN = r"(?<![\w.:+/-]){cvv}(?![\w.:+/-]| ms)"


@dataclass
class CardData:
    numbers: list[str]
    cvvs: list[str]

    def find_exposed_values(self, text):
        number_patterns = [" ?".join(number) for number in self.numbers]
        cvv_patterns = [CVV_PATTERN.format(cvv=cvv) for cvv in self.cvvs]
        return re.findall("|".join(number_patterns + cvv_patterns), text)


@pytest.fixture
def task_calls():
    calls = []

    def record_call(sender, args, kwargs, **extra):
        calls.append((sender.name, args, kwargs))

    task_prerun.connect(record_call)
    yield calls
    task_prerun.disconnect(record_call)


@pytest.fixture
def card_data(sandbox, caplog, task_calls):
    """Run each flow that carries card data, with and without a provider failure."""
    caplog.set_level(logging.DEBUG)
    cardholder, friend = build_cardholder(balance_minor=100_000), build_cardholder()
    friend_card = sandbox.run("get_card_details", phone=friend.user.phone)
    save_options = {"save_card": True, "card_label": NO_CHALLENGE_CARD}
    approved_body = {"approval": cardholder.approval}

    responses = [
        post_topup(cardholder, card=build_card(NO_CHALLENGE_CARD), **save_options),
        post_topup(cardholder, card=build_card(CHALLENGE_CARD)),
        post_transfer(cardholder, 2_000, card_number=SLOW_PAYOUT_CARD, **save_options),
        post_transfer(cardholder, 2_000, card_number=CHALLENGE_CARD, note=CHALLENGE_CARD),
        post_transfer(cardholder, 2_000, card_number=friend_card["card_number"], save_card=True),
    ]
    own_card = cardholder.client.post("/card/reveal", approved_body).json
    assert [response.status_code for response in responses] == [201] * 5

    run_poll(poll_card_transfers.delay)
    run_poll(poll_topups.delay)
    sandbox.run("decide_challenge", transaction_id=responses[1].json["id"])
    sandbox.run("settle_payout", transaction_id=responses[2].json["id"])
    sandbox.run("set_fault", target="acquirer", mode="server_error")
    sandbox.run("set_fault", target="processor", mode="timeout_after_success")
    post_topup(cardholder)
    post_transfer(cardholder, 2_000, card_number=CHALLENGE_CARD)
    cardholder.client.post("/card/reveal", approved_body)

    numbers = [NO_CHALLENGE_CARD, CHALLENGE_CARD, SLOW_PAYOUT_CARD]
    own_numbers = [friend_card["card_number"], own_card["card_number"]]
    return CardData(numbers + own_numbers, [CVV, own_card["cvv"]])


def dump_database():
    rows = [
        tuple(row)
        for table in db.metadata.sorted_tables
        for row in db.session.execute(select(table))
    ]
    return json.dumps(rows, default=str)


def list_redis_keys(environment):
    with redis.Redis.from_url(environment.redis_url, decode_responses=True) as client:
        return list(client.scan_iter(f"{environment.redis_key_prefix}:*"))


def test_database_holds_no_card_data(card_data):
    assert card_data.find_exposed_values(dump_database()) == []


def test_logs_hold_no_card_data(card_data, caplog):
    log_text = "\n".join(map(logging.Formatter().format, caplog.get_records("setup")))

    assert "POST /card/reveal 200" in log_text
    assert card_data.find_exposed_values(log_text) == []


def test_task_arguments_hold_no_card_data(card_data, task_calls):
    assert task_calls != []
    assert card_data.find_exposed_values(repr(task_calls)) == []


def test_rate_limit_keys_hold_no_card_data(card_data, environment):
    keys = list_redis_keys(environment)

    assert keys != []
    assert card_data.find_exposed_values(" ".join(keys)) == []


@pytest.mark.parametrize("expiry", ["12/49", "01/20"], ids=["accepted", "refused"])
def test_response_holds_no_card_data(expiry):
    response = post_topup(build_cardholder(), card=build_card(CHALLENGE_CARD, expiry=expiry))

    assert CardData([CHALLENGE_CARD], [CVV]).find_exposed_values(response.text) == []
