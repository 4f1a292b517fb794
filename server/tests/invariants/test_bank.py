"""Concurrent transfers between a few users neither create nor lose money."""

from collections import Counter
from functools import partial
from random import Random
from threading import Event

import pytest
from sqlalchemy import select

from tests.support.builders import build_cardholder
from tests.support.clients import run_in_parallel
from tests.support.interleaving import bind_app_context
from tests.support.outcomes import count_outcomes, prepare_transfer
from zumrud.database import db
from zumrud.ledger.models import Account

USER_COUNT = 4
OPENING_BALANCE_MINOR = 1_000
WRITER_COUNT = 6
READER_COUNT = 2
TRANSFERS_PER_WRITER = 25
MIN_COMPLETED_COUNT = 50


@pytest.fixture
def cardholders():
    return [build_cardholder(balance_minor=OPENING_BALANCE_MINOR) for _ in range(USER_COUNT)]


def prepare_random_transfers(cardholders, seed):
    random = Random(seed)
    return [
        prepare_transfer(*random.sample(cardholders, 2), random.randint(1, OPENING_BALANCE_MINOR))
        for _ in range(TRANSFERS_PER_WRITER)
    ]


def send_concurrently(batches):
    """Send each batch in its own thread. Count the outcomes by status or error code."""
    senders = [partial(send_in_order, batch) for batch in batches]
    return sum(run_in_parallel(*senders), Counter())


def send_in_order(transfers):
    return count_outcomes([send_transfer() for send_transfer in transfers])


def run_bank(cardholders):
    """Return the outcome counts of random transfers, and the balances that readers saw."""
    batches = [prepare_random_transfers(cardholders, seed) for seed in range(WRITER_COUNT)]
    is_finished = Event()

    def write_transfers():
        try:
            return send_concurrently(batches)
        finally:
            is_finished.set()

    def read_balances():
        snapshots = set()
        while not is_finished.wait(0.002):
            snapshots.add(tuple(db.session.scalars(select(Account.balance_minor))))
        return snapshots

    readers = [bind_app_context(read_balances)] * READER_COUNT
    outcomes, *snapshot_sets = run_in_parallel(write_transfers, *readers)
    return outcomes, set().union(*snapshot_sets)


def test_random_transfers_keep_the_total_and_overdraw_no_account(cardholders):
    outcomes, snapshots = run_bank(cardholders)

    assert {sum(balances) for balances in snapshots} == {USER_COUNT * OPENING_BALANCE_MINOR}
    assert min(min(balances) for balances in snapshots) >= 0
    assert set(outcomes) == {"completed", "insufficient_balance"}
    assert outcomes["completed"] >= MIN_COMPLETED_COUNT


def test_opposite_transfers_do_not_deadlock(cardholders):
    first, second, *_ = cardholders
    directions = [(first, second), (second, first)] * 3
    batches = [[prepare_transfer(*direction, 1) for _ in range(10)] for direction in directions]

    assert send_concurrently(batches) == {"completed": 60}
