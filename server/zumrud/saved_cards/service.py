from uuid import UUID

from sqlalchemy import delete, select

from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.saved_cards.models import SavedCard, TransactionCard
from zumrud.transactions.models import Transaction


def list_saved_cards(user_id: UUID) -> list[SavedCard]:
    query = select(SavedCard).filter_by(user_id=user_id).order_by(SavedCard.created_at.desc())
    return list(db.session.scalars(query))


def get_saved_card(user_id: UUID, saved_card_id: UUID) -> SavedCard:
    if card := db.session.scalar(select(SavedCard).filter_by(user_id=user_id, id=saved_card_id)):
        return card
    raise NotFoundError


def rename_saved_card(user_id: UUID, saved_card_id: UUID, label: str | None) -> SavedCard:
    lock_account(user_id)
    card = get_saved_card(user_id, saved_card_id)
    card.label = label
    publish_change(user_id, Topic.SAVED_CARDS)
    db.session.commit()
    return card


def delete_saved_card(user_id: UUID, saved_card_id: UUID) -> None:
    lock_account(user_id)
    db.session.delete(get_saved_card(user_id, saved_card_id))
    publish_change(user_id, Topic.SAVED_CARDS)
    db.session.commit()


def delete_saved_cards(user_id: UUID) -> None:
    """Delete every card token of a user who has nothing pending. The caller commits."""
    transaction_ids = select(Transaction.id).filter_by(user_id=user_id)
    db.session.execute(
        delete(TransactionCard).where(TransactionCard.transaction_id.in_(transaction_ids))
    )
    db.session.execute(delete(SavedCard).filter_by(user_id=user_id))
