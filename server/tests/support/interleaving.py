"""Stops a request at a chosen commit, to force an interleaving or to simulate a crash."""

from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from itertools import count
from threading import Event
from time import monotonic, sleep
from unittest.mock import patch

import pytest
from flask import current_app
from sqlalchemy import text

from zumrud.database import db

TIMEOUT_SECONDS = 20
COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


class SimulatedCrash(BaseException):
    """Like the end of the process, it passes every `except Exception`."""


def raise_crash():
    raise SimulatedCrash


@contextmanager
def intercept_commit(commit_number, before=lambda: None, after=lambda: None):
    """Call `before` and `after` around one commit. Only commits that publish a change count."""
    commit, commit_numbers = db.session.commit, count(1)

    def run_commit():
        if not db.session.info.get("commit_callbacks") or next(commit_numbers) != commit_number:
            return commit()
        before()
        commit()
        return after()

    with patch.object(db.session, "commit", run_commit):
        yield


@contextmanager
def expect_crash(commit_number, moment):
    """End the block's work `moment` ("before" or "after") a commit, as a killed process would."""
    with pytest.raises(SimulatedCrash), intercept_commit(commit_number, **{moment: raise_crash}):
        yield
    db.session.rollback()


def wait_until_blocked(request: Future):
    """Return once `request` has finished, or a database connection waits for a lock."""
    deadline = monotonic() + TIMEOUT_SECONDS
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while not request.done() and not connection.scalar(COUNT_LOCK_WAITS):
            assert monotonic() < deadline, "the request neither finished nor waited for a lock"
            sleep(0.005)


def run_interleaved(first, second):
    """Hold `first` just before its commit until `second` finishes or blocks. Return the results."""
    is_held, is_released = Event(), Event()

    def hold_commit():
        is_held.set()
        assert is_released.wait(TIMEOUT_SECONDS)

    with intercept_commit(1, before=hold_commit), ThreadPoolExecutor(2) as executor:
        first_result = executor.submit(bind_app_context(first))
        assert is_held.wait(TIMEOUT_SECONDS), "the first function did not reach a commit"
        second_result = executor.submit(bind_app_context(second))
        wait_until_blocked(second_result)
        is_released.set()
    db.session.expire_all()
    return first_result.result(), second_result.result()


def bind_app_context(function):
    """Return `function` with an application context, and so a database session, of its own."""
    app = current_app._get_current_object()

    def call_function():
        with app.app_context():
            return function()

    return call_function
