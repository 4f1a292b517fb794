from uuid import UUID

from sqlalchemy import bindparam, select

from zumrud.cards.errors import CardFrozenError, CardUnavailableError, KycNotApprovedError
from zumrud.cards.models import Card, CardStatus
from zumrud.database import db
from zumrud.transactions.errors import PaymentRefusedError
from zumrud.users.models import KycStatus, User

SELECT_STATUSES = (
    select(User.kyc_status, Card.status)
    .outerjoin(Card, Card.user_id == User.id)
    .where(User.id == bindparam("user_id"))
)


class InsufficientBalanceError(PaymentRefusedError):
    code = "insufficient_balance"
    message = "Insufficient balance."


def check_debit_allowed(user_id: UUID, balance_minor: int, total_minor: int) -> None:
    """Raise a `PaymentRefusedError` unless the user may spend `total_minor` now.

    A payment calls this under the account lock. A quote calls it without.
    """
    kyc_status, card_status = db.session.execute(SELECT_STATUSES, {"user_id": user_id}).one()
    check_statuses(kyc_status, card_status)
    check_balance(balance_minor, total_minor)


def check_statuses(kyc_status: KycStatus, card_status: CardStatus | None) -> None:
    if kyc_status != KycStatus.APPROVED:
        raise KycNotApprovedError
    if card_status == CardStatus.FROZEN:
        raise CardFrozenError
    if card_status != CardStatus.ACTIVE:
        raise CardUnavailableError


def check_balance(balance_minor: int, total_minor: int) -> None:
    if balance_minor < total_minor:
        raise InsufficientBalanceError(available_minor=balance_minor)
