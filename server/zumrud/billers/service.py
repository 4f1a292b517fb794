import re
from dataclasses import dataclass

from sqlalchemy import select

from zumrud.billers.errors import (
    BillerInactiveError,
    BillerUnavailableError,
    InvalidSubscriberNoError,
    UnknownSubscriberError,
)
from zumrud.billers.models import Biller, BillerMode
from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.identifiers import normalize_identifier
from zumrud.phone_numbers import normalize_phone_number
from zumrud.providers.billers import BillersClient
from zumrud.providers.client import ProviderRefusedError, ProviderUnavailableError

BILLER_ID_PATTERN = re.compile(r"[a-z0-9][a-z0-9_-]{0,39}\Z")


@dataclass(frozen=True)
class Bill:
    subscriber_no: str
    # Masked: Aysel M.
    holder_name: str
    # None for a prepaid biller.
    due_minor: int | None


def list_billers() -> list[Biller]:
    query = select(Biller).filter_by(is_active=True).order_by(Biller.sort_index, Biller.id)
    return list(db.session.scalars(query))


def get_biller(biller_id: str) -> Biller:
    if BILLER_ID_PATTERN.match(biller_id) and (biller := db.session.get(Biller, biller_id)):
        return biller
    raise NotFoundError


def check_biller_active(biller: Biller) -> None:
    if not biller.is_active:
        raise BillerInactiveError


def matches_identifier_pattern(identifier: str, pattern: str) -> bool:
    return re.fullmatch(pattern, identifier, re.ASCII) is not None


def normalize_subscriber_no(biller: Biller, text: str | None) -> str | None:
    """Return the stored form of `text`: E.164 for an operator, and None for a donation."""
    if biller.mode == BillerMode.DONATION:
        return None
    if biller.is_operator and (phone := normalize_phone_number(text or "")):
        return phone
    identifier = normalize_identifier(text or "")
    pattern = biller.identifier_pattern
    if identifier and pattern and matches_identifier_pattern(identifier, pattern):
        return identifier
    raise InvalidSubscriberNoError


def look_up_bill(biller_id: str, text: str) -> Bill:
    biller = get_biller(biller_id)
    subscriber_no = normalize_subscriber_no(biller, text)
    # An operator's lookup would reveal who owns any phone number.
    if subscriber_no is None or biller.is_operator:
        raise NotFoundError
    return fetch_bill(biller, subscriber_no)


def fetch_bill(biller: Biller, subscriber_no: str) -> Bill:
    """Ask the biller, or raise a `PaymentRefusedError`. No row may be locked."""
    check_biller_active(biller)
    try:
        subscriber = BillersClient().fetch_subscriber(biller.id, subscriber_no)
    except ProviderUnavailableError as error:
        raise BillerUnavailableError from error
    except ProviderRefusedError as error:
        if error.reason == UnknownSubscriberError.code:
            raise UnknownSubscriberError from error
        raise BillerUnavailableError from error
    initial = f"{subscriber.last_name[0]}." if subscriber.last_name else ""
    return Bill(
        subscriber_no=subscriber_no,
        holder_name=f"{subscriber.first_name} {initial}".strip(),
        due_minor=max(0, subscriber.due_minor) if biller.has_amount_due else None,
    )
