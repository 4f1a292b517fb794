"""Finding the user whom a transfer goes to."""

from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, select

from zumrud.cards.service import find_card_by_number
from zumrud.database import db
from zumrud.phone_numbers import mask_phone_number
from zumrud.search import build_search_key
from zumrud.transactions.lookups import select_recent_payments
from zumrud.transactions.models import TransactionType
from zumrud.transfers.errors import RecipientNotFoundError, SelfTransferError
from zumrud.users.models import NAME_WORDS_SQL, KycStatus, User

MAX_SEARCH_RESULT_COUNT = 10
RECENT_RECIPIENT_COUNT = 10
# Three typed characters can make a shorter key: "Sha" becomes "sa".
MIN_SEARCH_KEY_LENGTH = 2

SELECT_USER = select(User).filter_by(id=bindparam("user_id"))
SELECT_RECIPIENTS = select(User).filter_by(kyc_status=KycStatus.APPROVED, closed_at=None)


def require_recipient(sender: User, user: User | None) -> User:
    """Return `user` if `sender` can pay them. Unknown, closed and unverified get one answer."""
    if user is None or user.closed_at or user.kyc_status != KycStatus.APPROVED:
        raise RecipientNotFoundError
    if user.id == sender.id:
        raise SelfTransferError
    return user


def get_recipient(sender: User, recipient_id: UUID) -> User:
    return require_recipient(sender, db.session.scalar(SELECT_USER, {"user_id": recipient_id}))


def get_recipient_by_phone(sender: User, phone: str) -> User:
    return require_recipient(sender, db.session.scalar(select(User).filter_by(phone=phone)))


def find_recipient_by_card(sender: User, card_number: str) -> User | None:
    """Return the holder of a Zumrud card, or None for another bank's card."""
    card = find_card_by_number(card_number)
    return get_recipient(sender, card.user_id) if card else None


def get_masked_phone(recipient: User) -> str:
    return mask_phone_number(recipient.phone or "")


def search_recipients(sender: User, name: str) -> list[User]:
    """List findable users for whom each word of `name` begins one of their names."""
    words = build_search_key(name).split()
    if max(map(len, words), default=0) < MIN_SEARCH_KEY_LENGTH:
        return []
    # A search key has only letters and digits, so no word can be a tsquery operator.
    prefixes = func.to_tsquery("simple", " & ".join(f"{word}:*" for word in words))
    query = SELECT_RECIPIENTS.where(
        User.findable,
        User.id != sender.id,
        literal_column(NAME_WORDS_SQL).bool_op("@@")(prefixes),
    )
    ordered_query = query.order_by(User.name_search_key, User.id)
    return list(db.session.scalars(ordered_query.limit(MAX_SEARCH_RESULT_COUNT)))


def list_recent_recipients(sender: User) -> list[User]:
    transfers = select_recent_payments(sender.id, TransactionType.P2P_OUT)
    query = (
        SELECT_RECIPIENTS.join(transfers, transfers.c.counterparty_user_id == User.id)
        .group_by(User.id)
        .order_by(func.max(transfers.c.created_at).desc())
    )
    return list(db.session.scalars(query.limit(RECENT_RECIPIENT_COUNT)))
