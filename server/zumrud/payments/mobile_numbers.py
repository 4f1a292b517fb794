"""The numbers that the mobile top-up screen offers, each with its operator and last amount."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from zumrud.billers.models import Biller
from zumrud.billers.service import list_billers
from zumrud.database import db
from zumrud.payees.last_payments import find_last_payments
from zumrud.payees.models import Payee
from zumrud.payees.service import list_payees
from zumrud.transactions.lookups import select_recent_payments
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.users.models import User

MAX_RECENT_NUMBER_COUNT = 10


@dataclass(frozen=True)
class MobileNumber:
    phone: str
    is_own: bool
    # None when no operator is known for the number or its prefix.
    operator_id: str | None
    last_amount_minor: int | None
    payee_id: UUID | None
    nickname: str | None


@dataclass(frozen=True)
class NumberDirectory:
    """What is known about one user's numbers."""

    own_phone: str | None
    operators: list[Biller]
    payee_by_phone: dict[str, Payee]
    last_top_up_by_phone: dict[str, Transaction]

    def describe_number(self, phone: str) -> MobileNumber:
        payee = self.payee_by_phone.get(phone)
        last_top_up = self.last_top_up_by_phone.get(phone)
        remembered = payee or last_top_up
        return MobileNumber(
            phone=phone,
            is_own=phone == self.own_phone,
            operator_id=remembered.biller_id if remembered else self.suggest_operator_id(phone),
            last_amount_minor=last_top_up.amount_minor if last_top_up else None,
            payee_id=payee.id if payee else None,
            nickname=payee.nickname if payee else None,
        )

    def suggest_operator_id(self, phone: str) -> str | None:
        prefix = phone.removeprefix("+994")[:2]
        operator_ids = (biller.id for biller in self.operators if prefix in biller.number_prefixes)
        return next(operator_ids, None)


def load_directory(user: User, phones: list[str]) -> NumberDirectory:
    """Load what describes `phones` and the user's saved numbers."""
    payee_by_phone = {
        payee.subscriber_no: payee
        for payee in list_payees(user.id)
        if payee.biller.is_operator and payee.subscriber_no
    }
    top_ups = find_last_payments(user.id, [(None, phone) for phone in {*phones, *payee_by_phone}])
    return NumberDirectory(
        own_phone=user.phone,
        operators=[biller for biller in list_billers() if biller.is_operator],
        payee_by_phone=payee_by_phone,
        last_top_up_by_phone={phone: top_up for (_, phone), top_up in top_ups.items() if phone},
    )


def list_recent_phones(user_id: UUID) -> list[str]:
    top_ups = select_recent_payments(user_id, TransactionType.MOBILE)
    query = (
        select(top_ups.c.destination)
        .group_by(top_ups.c.destination)
        .order_by(func.max(top_ups.c.created_at).desc())
    )
    return list(db.session.scalars(query.limit(MAX_RECENT_NUMBER_COUNT)))


def get_mobile_number(user: User, phone: str) -> MobileNumber:
    return load_directory(user, [phone]).describe_number(phone)


def list_mobile_numbers(user: User) -> list[MobileNumber]:
    """List the user's own number, the most recently topped up ones, then the other saved ones."""
    used_phones = list(filter(None, [user.phone, *list_recent_phones(user.id)]))
    directory = load_directory(user, used_phones)
    phones = dict.fromkeys([*used_phones, *directory.payee_by_phone])
    return [directory.describe_number(phone) for phone in phones]
