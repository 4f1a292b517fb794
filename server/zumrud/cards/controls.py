"""What the holder does with an issued card.

The processor asks us about every purchase, so a freeze or a switch needs no call to it.
"""

from uuid import UUID

from zumrud.auth.approval import Approval, verify_approval
from zumrud.cards.errors import CardFrozenError, KycNotApprovedError
from zumrud.cards.models import Card, CardStatus
from zumrud.cards.service import get_open_card
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.providers.processor import CardDetails, ProcessorClient
from zumrud.sessions.models import UserSession
from zumrud.users.models import KycStatus, User


def reveal_card(session: UserSession, approval: Approval) -> CardDetails:
    verify_approval(session, approval)
    return ProcessorClient().fetch_card_details(get_open_card(session.user_id).processor_token)


def freeze_card(user: User) -> Card:
    card = lock_card(user.id)
    card.status = CardStatus.FROZEN
    db.session.commit()
    return card


def unfreeze_card(session: UserSession, approval: Approval) -> Card:
    verify_approval(session, approval)
    card = lock_card(session.user_id)
    card.status = CardStatus.ACTIVE
    db.session.commit()
    return card


def update_card_switches(
    user: User, online_enabled: bool | None = None, contactless_enabled: bool | None = None
) -> Card:
    card = lock_card(user.id)
    if online_enabled is not None:
        card.online_enabled = online_enabled
    if contactless_enabled is not None:
        card.contactless_enabled = contactless_enabled
    db.session.commit()
    return card


def create_wallet_payload(session: UserSession, approval: Approval) -> str:
    verify_approval(session, approval)
    if session.user.kyc_status != KycStatus.APPROVED:
        raise KycNotApprovedError
    card = get_open_card(session.user_id)
    if card.status == CardStatus.FROZEN:
        raise CardFrozenError
    return ProcessorClient().create_wallet_payload(card.processor_token)


def mark_wallet_added(user: User) -> Card:
    """Record the phone wallet's answer. The flag is only displayed; it authorizes nothing."""
    card = lock_card(user.id)
    card.wallet_added = True
    db.session.commit()
    return card


def lock_card(user_id: UUID) -> Card:
    """Lock the account for a change to its card, which the app hears of after the commit."""
    lock_account(user_id)
    publish_change(user_id, Topic.ACCOUNT)
    return get_open_card(user_id)
