from uuid import UUID

from sqlalchemy import select

from zumrud.cards.errors import KycNotApprovedError
from zumrud.cards.models import Card
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.providers.processor import ProcessorClient
from zumrud.users.models import KycStatus, User


def find_card(user_id: UUID) -> Card | None:
    query = select(Card).filter_by(user_id=user_id).execution_options(populate_existing=True)
    return db.session.scalar(query)


def issue_card(user: User) -> Card:
    """Issue the user's card, or return it if it exists."""
    if user.kyc_status != KycStatus.APPROVED:
        raise KycNotApprovedError
    issued_card = ProcessorClient().issue_card(user.id, user.full_name)

    lock_account(user.id)
    card = find_card(user.id) or Card(
        user_id=user.id,
        masked_pan=issued_card.masked_pan,
        processor_token=issued_card.token,
        expiry=issued_card.expiry,
        holder_name=issued_card.holder_name,
    )
    db.session.add(card)
    publish_change(user.id, Topic.ACCOUNT, Topic.CARD)
    db.session.commit()
    return card
