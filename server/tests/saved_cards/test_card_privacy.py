import logging

import pytest
from celery.signals import task_prerun

from dev.sandbox.store import records
from tests.support.bank_cards import (
    CVV,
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


@pytest.fixture
def task_calls():
    calls = []

    def record_call(args, kwargs, **signal_values):
        calls.append((args, kwargs))

    task_prerun.connect(record_call)
    yield calls
    task_prerun.disconnect(record_call)


def dump_database():
    tables = [*db.metadata.sorted_tables, records]
    return [db.session.execute(table.select()).all() for table in tables]


def use_card_everywhere(sandbox):
    """Pay from and to one card through an outage, the polls and a webhook. Return the responses."""
    cardholder = build_cardholder(balance_minor=10_000)
    options = {"save_card": True, "card_label": SLOW_PAYOUT_CARD}
    sandbox.run("set_fault", target="acquirer", mode="timeout_after_success", path_contains="PUT")
    topup = post_topup(cardholder, card=build_card(SLOW_PAYOUT_CARD), **options).json
    transfer = post_transfer(
        cardholder, 100, card_number=SLOW_PAYOUT_CARD, note=f"to {SLOW_PAYOUT_CARD}", **options
    ).json
    run_poll(poll_topups)
    run_poll(poll_card_transfers)
    sandbox.run("decide_challenge", transaction_id=topup["id"])
    sandbox.run("settle_payout", transaction_id=transfer["id"])
    refusal = post_topup(cardholder, card=build_card(SLOW_PAYOUT_CARD, expiry="01/20")).json
    return [topup, transfer, refusal]


# The CVV is quoted, because its digits also occur by chance in ids.
@pytest.mark.parametrize("secret", [SLOW_PAYOUT_CARD, f"'{CVV}'", f'"{CVV}"'])
def test_card_data_reaches_no_table_log_task_or_response(sandbox, caplog, task_calls, secret):
    caplog.set_level(logging.DEBUG)

    responses = use_card_everywhere(sandbox)

    assert len(task_calls) == 2
    assert secret not in str([dump_database(), caplog.text, task_calls, responses])
