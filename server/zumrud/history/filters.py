"""The filters of the transaction list, as SQL conditions."""

import re
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_

from zumrud.clock import get_month_bounds
from zumrud.phone_numbers import normalize_phone_number
from zumrud.search import build_search_key
from zumrud.transactions.models import MerchantCategory, Transaction, TransactionType

Condition = ColumnElement[bool]

AMOUNT_PATTERN = re.compile(r"([0-9]{1,7})(?:[.,]([0-9]{1,2}))?")


class TypeGroup(StrEnum):
    PURCHASES = "purchases"
    TRANSFERS = "transfers"
    TOP_UPS = "top_ups"
    BILLS = "bills"
    MOBILE = "mobile"
    CASHBACK = "cashback"


TYPES_BY_GROUP = {
    TypeGroup.PURCHASES: [TransactionType.PURCHASE, TransactionType.REFUND],
    TypeGroup.TRANSFERS: [
        TransactionType.P2P_OUT,
        TransactionType.P2P_IN,
        TransactionType.CARD_TRANSFER,
    ],
    TypeGroup.TOP_UPS: [TransactionType.TOPUP_CARD, TransactionType.TOPUP_TERMINAL],
    TypeGroup.BILLS: [TransactionType.BILL],
    TypeGroup.MOBILE: [TransactionType.MOBILE],
    TypeGroup.CASHBACK: [TransactionType.CASHBACK],
}
GROUP_BY_TYPE = {
    transaction_type: group for group, types in TYPES_BY_GROUP.items() for transaction_type in types
}


@dataclass(frozen=True)
class TransactionFilter:
    type_group: TypeGroup | None = None
    month: str | None = None
    bonus_month: str | None = None
    merchant_category: MerchantCategory | None = None
    partner_id: UUID | None = None
    biller_id: str | None = None
    destination: str | None = None
    search: str | None = None


def build_conditions(filters: TransactionFilter) -> list[Condition]:
    """Return the conditions of every filter except `type_group`."""
    expected_values = [
        (Transaction.bonus_month, filters.bonus_month),
        (Transaction.merchant_category, filters.merchant_category),
        (Transaction.partner_id, filters.partner_id),
        (Transaction.biller_id, filters.biller_id),
        (Transaction.destination, filters.destination),
    ]
    conditions = [column == value for column, value in expected_values if value]
    if filters.month:
        conditions.append(build_month_condition(filters.month))
    if filters.search:
        conditions.append(
            or_(build_text_condition(filters.search), build_amount_condition(filters.search))
        )
    return conditions


def build_month_condition(month: str) -> Condition:
    start, end = get_month_bounds(month)
    return and_(Transaction.created_at >= start, Transaction.created_at < end)


def build_text_condition(search: str) -> Condition:
    words = split_search_words(search)
    if not words:
        return false()
    return and_(*(Transaction.search_key.contains(word, autoescape=True) for word in words))


def split_search_words(search: str) -> list[str]:
    words = build_search_key(normalize_phone_number(search) or search).split()
    joined_words = "".join(words)
    # A number is stored without separators, and a phone number without its trunk prefix 0.
    return [joined_words.removeprefix("0") or "0"] if joined_words.isdigit() else words


def build_amount_condition(search: str) -> Condition:
    match = AMOUNT_PATTERN.fullmatch(search)
    if match is None:
        return false()
    manat, qapik = match.groups(default="")
    amount_minor = int(manat + qapik.ljust(2, "0"))
    return or_(
        Transaction.amount_minor == amount_minor,
        Transaction.amount_minor + Transaction.fee_minor == amount_minor,
    )
