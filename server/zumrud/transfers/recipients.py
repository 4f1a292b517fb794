"""Finding the user whom a transfer goes to."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import func, literal_column, select

from zumrud.cards.service import find_card_by_number
from zumrud.database import db
from zumrud.localization import Language
from zumrud.phone_numbers import mask_phone_number
from zumrud.search import build_search_key
from zumrud.transactions.lookups import select_recent_payments
from zumrud.transactions.models import TransactionType
from zumrud.transfers.errors import RecipientNotFoundError, SelfTransferError
from zumrud.users.models import NAME_WORDS_SQL, KycStatus, User, mask_name

MAX_SEARCH_RESULT_COUNT = 10
RECENT_RECIPIENT_COUNT = 10
# Three typed characters can make a shorter key: "Sha" becomes "sa".
MIN_SEARCH_KEY_LENGTH = 2

SELECT_RECIPIENTS = select(
    User.id, User.first_name, User.last_name, User.phone, User.language
).filter_by(kyc_status=KycStatus.APPROVED, closed_at=None)


class Recipient(NamedTuple):
    """A row of SELECT_RECIPIENTS."""

    id: UUID
    first_name: str
    last_name: str
    phone: str
    language: Language

    @property
    def masked_name(self) -> str:
        return mask_name(self.first_name, self.last_name)

    @property
    def masked_phone(self) -> str:
        return mask_phone_number(self.phone)


def require_recipient(sender: User, row: Sequence[Any] | None) -> Recipient:
    """Return `row` if `sender` can pay it. Unknown, closed and unverified users have no row."""
    if row is None:
        raise RecipientNotFoundError
    recipient = Recipient._make(row)
    if recipient.id == sender.id:
        raise SelfTransferError
    return recipient


def get_recipient(sender: User, recipient_id: UUID) -> Recipient:
    query = SELECT_RECIPIENTS.filter_by(id=recipient_id)
    return require_recipient(sender, db.session.execute(query).first())


def get_recipient_by_phone(sender: User, phone: str) -> Recipient:
    query = SELECT_RECIPIENTS.filter_by(phone=phone)
    return require_recipient(sender, db.session.execute(query).first())


def find_recipient_by_card(sender: User, card_number: str) -> Recipient | None:
    """Return the holder of a Zumrud card, or None for another bank's card."""
    card = find_card_by_number(card_number)
    return get_recipient(sender, card.user_id) if card else None


def search_recipients(sender: User, name: str) -> list[Recipient]:
    """List findable users for whom each word of `name` begins one of their names."""
    words = build_search_key(name).split()
    if max(map(len, words), default=0) < MIN_SEARCH_KEY_LENGTH:
        return []
    # A search key has only letters and digits, so no word can be a tsquery operator.
    prefixes = func.to_tsquery("simple", " & ".join(f"{word}:*" for word in words))
    query = (
        SELECT_RECIPIENTS.where(
            User.findable,
            User.id != sender.id,
            literal_column(NAME_WORDS_SQL).bool_op("@@")(prefixes),
        )
        .order_by(User.name_search_key, User.id)
        .limit(MAX_SEARCH_RESULT_COUNT)
    )
    return [Recipient._make(row) for row in db.session.execute(query)]


def list_recent_recipients(sender: User) -> list[Recipient]:
    transfers = select_recent_payments(sender.id, TransactionType.P2P_OUT)
    query = (
        SELECT_RECIPIENTS.join(transfers, transfers.c.counterparty_user_id == User.id)
        .group_by(User.id)
        .order_by(func.max(transfers.c.created_at).desc())
        .limit(RECENT_RECIPIENT_COUNT)
    )
    return [Recipient._make(row) for row in db.session.execute(query)]
