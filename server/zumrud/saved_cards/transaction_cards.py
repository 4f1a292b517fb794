"""The card that a top-up or a card transfer uses, from the request until it is saved."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from zumrud.card_numbers import mask_card_number
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.providers.acquirer import AcquirerClient, CardToken, TypedCard
from zumrud.saved_cards.errors import SavedCardNotFoundError
from zumrud.saved_cards.models import CardPurpose, SavedCard, TransactionCard
from zumrud.transactions.models import Transaction, TransactionStatus


@dataclass(frozen=True, kw_only=True)
class CardChoice:
    """A typed card, or else a saved one."""

    details: TypedCard | None = None
    saved_card_id: UUID | None = None
    save_card: bool = False
    label: str | None = None


def resolve_card(user_id: UUID, purpose: CardPurpose, choice: CardChoice) -> TransactionCard:
    """Return an unsaved row with the card's token. It calls the acquirer, so hold no lock."""
    card: CardToken | SavedCard | None
    if choice.details:
        card = AcquirerClient().tokenize_card(choice.details)
    else:
        card = db.session.scalar(
            select(SavedCard).filter_by(user_id=user_id, purpose=purpose, id=choice.saved_card_id)
        )
    if card is None:
        raise SavedCardNotFoundError
    return TransactionCard(
        token=card.token,
        fingerprint=card.fingerprint,
        masked_pan=card.masked_pan,
        is_save_requested=choice.save_card and choice.details is not None,
        label=choice.label,
    )


def matches_card(transaction: Transaction, choice: CardChoice) -> bool:
    """Compare by the masked number or the saved card's id, which needs no acquirer."""
    if choice.details:
        return transaction.destination == mask_card_number(choice.details.number)
    return transaction.saved_card_id == choice.saved_card_id


def attach_card(transaction: Transaction, card: TransactionCard) -> None:
    card.transaction_id = transaction.id
    # The card references a transaction that may not be inserted yet.
    db.session.flush()
    db.session.add(card)


def get_card_token(transaction: Transaction) -> str:
    return db.session.get_one(TransactionCard, transaction.id).token


def save_requested_card(transaction: Transaction, purpose: CardPurpose) -> None:
    """Save the card of a completed `transaction` if the user asked. The account must be locked."""
    card = db.session.get(TransactionCard, transaction.id, populate_existing=True)
    if not (card and card.is_save_requested and transaction.status == TransactionStatus.COMPLETED):
        return
    identity = {"user_id": transaction.user_id, "purpose": purpose, "fingerprint": card.fingerprint}
    saved_card = db.session.scalar(select(SavedCard).filter_by(**identity)) or SavedCard(
        id=uuid4(), masked_pan=card.masked_pan, **identity
    )
    # A renewed card keeps its number, and the new token has its new expiry.
    saved_card.token = card.token
    saved_card.label = card.label or saved_card.label
    db.session.add(saved_card)
    card.is_save_requested = False
    transaction.saved_card_id = saved_card.id
    publish_change(transaction.user_id, Topic.SAVED_CARDS, Topic.TRANSACTIONS)
