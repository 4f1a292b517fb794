"""The lookup that precedes a debit. It runs before the lock; its refusal is raised under it."""

from dataclasses import dataclass

from zumrud.billers.models import Biller
from zumrud.billers.service import fetch_bill
from zumrud.transactions.errors import PaymentRefusedError


@dataclass(frozen=True)
class DueLookup:
    due_minor: int | None = None
    refusal: PaymentRefusedError | None = None


def look_up_due(biller: Biller, subscriber_no: str | None) -> DueLookup:
    if not (biller.has_amount_due and subscriber_no):
        return DueLookup()
    try:
        return DueLookup(due_minor=fetch_bill(biller, subscriber_no).due_minor)
    except PaymentRefusedError as error:
        return DueLookup(refusal=error)
