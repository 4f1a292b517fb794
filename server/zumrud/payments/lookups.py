"""The lookup that precedes a debit. It runs before the lock; its refusal is raised under it."""

from dataclasses import dataclass
from datetime import datetime

from zumrud.billers.models import Biller
from zumrud.billers.service import fetch_bill
from zumrud.clock import get_current_time
from zumrud.transactions.errors import PaymentRefusedError


@dataclass(frozen=True)
class DueLookup:
    started_at: datetime
    # None if the biller has no amount due, or it is unknown.
    due_minor: int | None = None
    refusal: PaymentRefusedError | None = None


def look_up_due(biller: Biller, subscriber_no: str | None) -> DueLookup:
    started_at = get_current_time()
    if not (biller.has_amount_due and subscriber_no):
        return DueLookup(started_at)
    try:
        return DueLookup(started_at, due_minor=fetch_bill(biller, subscriber_no).due_minor)
    except PaymentRefusedError as error:
        return DueLookup(started_at, refusal=error)
