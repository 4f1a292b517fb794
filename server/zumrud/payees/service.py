from uuid import UUID

from sqlalchemy import delete, func, select

from zumrud.billers.models import Biller, BillerCategory
from zumrud.billers.service import check_biller_active, get_biller, normalize_subscriber_no
from zumrud.card_masking import mask_card_numbers
from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.events import Topic, publish_change
from zumrud.ledger.service import lock_account
from zumrud.payees.errors import TooManyPayeesError
from zumrud.payees.models import Payee

MAX_PAYEE_COUNT = 50


def list_payees(user_id: UUID) -> list[Payee]:
    query = select(Payee).filter_by(user_id=user_id).order_by(Payee.created_at, Payee.id)
    return list(db.session.scalars(query))


def get_payee(user_id: UUID, payee_id: UUID) -> Payee:
    query = select(Payee).filter_by(user_id=user_id, id=payee_id)
    if payee := db.session.scalar(query.execution_options(populate_existing=True)):
        return payee
    raise NotFoundError


def lock_payee(user_id: UUID, payee_id: UUID) -> Payee:
    """Lock the owner's account, which guards their payees, and load the payee."""
    lock_account(user_id)
    return get_payee(user_id, payee_id)


def find_payee(user_id: UUID, biller: Biller, subscriber_no: str | None) -> Payee | None:
    """Find a saved bill, or a saved mobile number under whichever operator."""
    is_same_biller = (
        Payee.biller.has(category=BillerCategory.MOBILE)
        if biller.is_operator
        else Payee.biller_id == biller.id
    )
    query = select(Payee).filter_by(user_id=user_id, subscriber_no=subscriber_no)
    return db.session.scalar(query.where(is_same_biller).execution_options(populate_existing=True))


def save_payee(user_id: UUID, biller_id: str, subscriber_no: str | None, nickname: str) -> Payee:
    """Save a bill or a mobile number. Saving it again updates its nickname and operator."""
    biller = get_biller(biller_id)
    check_biller_active(biller)
    subscriber_no = normalize_subscriber_no(biller, subscriber_no)

    lock_account(user_id)
    payee = find_payee(user_id, biller, subscriber_no)
    if payee is None:
        check_payee_count(user_id)
        payee = Payee(user_id=user_id, subscriber_no=subscriber_no)
    payee.biller = biller
    payee.nickname = mask_card_numbers(nickname)
    db.session.add(payee)
    publish_change(user_id, Topic.PAYEES)
    db.session.commit()
    return payee


def check_payee_count(user_id: UUID) -> None:
    query = select(func.count()).where(Payee.user_id == user_id)
    if db.session.scalars(query).one() >= MAX_PAYEE_COUNT:
        raise TooManyPayeesError(maximum_count=MAX_PAYEE_COUNT)


def rename_payee(user_id: UUID, payee_id: UUID, nickname: str) -> Payee:
    payee = lock_payee(user_id, payee_id)
    payee.nickname = mask_card_numbers(nickname)
    publish_change(user_id, Topic.PAYEES)
    db.session.commit()
    return payee


def delete_payee(user_id: UUID, payee_id: UUID) -> None:
    db.session.delete(lock_payee(user_id, payee_id))
    publish_change(user_id, Topic.PAYEES)
    db.session.commit()


def delete_payees(user_id: UUID) -> None:
    """Delete every payee of the user, with its autopay. The account must be locked."""
    db.session.execute(delete(Payee).filter_by(user_id=user_id))
