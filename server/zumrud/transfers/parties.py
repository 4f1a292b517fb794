"""What decides a transfer besides the balance, read in one round trip.

A payment reads it under the account lock. A quote reads it without.
"""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, true

from zumrud.cards.models import CardStatus
from zumrud.clock import get_current_time, get_day_start
from zumrud.database import db
from zumrud.debits.checks import SELECT_STATUSES
from zumrud.transactions.models import TransactionType
from zumrud.transactions.service import SELECT_BY_IDEMPOTENCY_KEY, build_amount_sum
from zumrud.transfers.errors import RecipientNotFoundError
from zumrud.transfers.recipients import SELECT_RECIPIENTS, Recipient, require_recipient
from zumrud.users.models import KycStatus, User

TRANSFER_TYPES = (TransactionType.P2P_OUT, TransactionType.CARD_TRANSFER)

# The columns are those of SenderState, in order. SELECT_PARTIES adds a flag and a Recipient.
SELECT_SENDER_STATE = SELECT_STATUSES.add_columns(
    build_amount_sum(*TRANSFER_TYPES).scalar_subquery()
)
recipient_row = SELECT_RECIPIENTS.filter_by(id=bindparam("recipient_id")).subquery()
SELECT_PARTIES = SELECT_SENDER_STATE.add_columns(
    SELECT_BY_IDEMPOTENCY_KEY.exists(), recipient_row
).join(recipient_row, true())


class SenderState(NamedTuple):
    kyc_status: KycStatus
    card_status: CardStatus | None
    sent_today_minor: int


class Parties(NamedTuple):
    sender_state: SenderState
    recipient: Recipient
    is_key_used: bool


def get_sender_state(sender_id: UUID) -> SenderState:
    parameters = {"user_id": sender_id, "start_time": get_day_start(get_current_time())}
    return SenderState._make(db.session.execute(SELECT_SENDER_STATE, parameters).one())


def get_parties(sender: User, recipient_id: UUID, idempotency_key: UUID) -> Parties:
    """Raise if `sender` cannot pay the user `recipient_id`."""
    parameters = {
        "user_id": sender.id,
        "start_time": get_day_start(get_current_time()),
        "idempotency_key": idempotency_key,
        "recipient_id": recipient_id,
    }
    row = db.session.connection().execute(SELECT_PARTIES, parameters).first()
    if row is None:
        raise RecipientNotFoundError
    kyc_status, card_status, sent_today_minor, is_key_used, *recipient_values = row
    return Parties(
        sender_state=SenderState(kyc_status, card_status, sent_today_minor),
        recipient=require_recipient(sender, recipient_values),
        is_key_used=is_key_used,
    )
