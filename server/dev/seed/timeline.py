"""Runs actions in the past, in order."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime

import time_machine

from zumrud.extensions import limiter


@dataclass(frozen=True)
class Event:
    occurs_at: datetime
    action: Callable[[], object]


def run_events(events: Iterable[Event]) -> None:
    for event in sorted(events, key=lambda event: event.occurs_at):
        with time_machine.travel(event.occurs_at.timestamp()):
            event.action()
    # Redis counted months of requests as one minute's.
    limiter.reset()
