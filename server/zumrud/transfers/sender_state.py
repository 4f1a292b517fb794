"""What decides a transfer besides the balance, read in one round trip."""

from typing import NamedTuple
from uuid import UUID

from zumrud.cards.models import CardStatus
from zumrud.clock import get_current_time, get_day_start
from zumrud.database import db
from zumrud.debits.checks import SELECT_STATUSES
from zumrud.transactions.models import TransactionType
from zumrud.transactions.service import SELECT_BY_IDEMPOTENCY_KEY, build_amount_sum
from zumrud.users.models import KycStatus

TRANSFER_TYPES = (TransactionType.P2P_OUT, TransactionType.CARD_TRANSFER)

SELECT_SENDER_STATE = SELECT_STATUSES.add_columns(
    build_amount_sum(*TRANSFER_TYPES).scalar_subquery(), SELECT_BY_IDEMPOTENCY_KEY.exists()
)


class SenderState(NamedTuple):
    kyc_status: KycStatus
    card_status: CardStatus | None
    sent_today_minor: int
    is_key_used: bool


def get_sender_state(user_id: UUID, idempotency_key: UUID | None = None) -> SenderState:
    """A payment calls this under the account lock. A quote calls it without."""
    parameters = {
        "user_id": user_id,
        "start_time": get_day_start(get_current_time()),
        "idempotency_key": idempotency_key,
    }
    return SenderState(*db.session.connection().execute(SELECT_SENDER_STATE, parameters).one())
