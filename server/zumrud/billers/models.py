from enum import StrEnum
from typing import Any

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.billers.limits import MAX_MOBILE_AMOUNT_MINOR, MIN_MOBILE_AMOUNT_MINOR
from zumrud.database import Model
from zumrud.fields import MAX_AMOUNT_MINOR


class BillerCategory(StrEnum):
    MOBILE = "mobile"
    UTILITIES = "utilities"
    INTERNET = "internet"
    TV = "tv"
    TELEPHONE = "telephone"
    GOVERNMENT = "government"
    INSURANCE = "insurance"
    PARKING = "parking"
    PUBLIC_SERVICES = "public_services"
    EDUCATION = "education"
    CHARITY = "charity"


class BillerMode(StrEnum):
    # Any part of the amount due.
    DEBT = "debt"
    # Any amount; nothing is ever due.
    PREPAID = "prepaid"
    # Exactly the amount due.
    INVOICE = "invoice"
    # Any amount, with no subscriber number.
    DONATION = "donation"


class UtilityKind(StrEnum):
    ELECTRICITY = "electricity"
    GAS = "gas"
    WATER = "water"
    HEATING = "heating"


class Biller(Model):
    """A company or agency that can be paid. A mobile operator is a biller too."""

    __tablename__ = "billers"

    # The aggregator's id.
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    category: Mapped[BillerCategory]
    mode: Mapped[BillerMode]
    # Selects the icon of a utility.
    utility_kind: Mapped[UtilityKind | None]
    # {language: text}.
    description: Mapped[dict[str, Any]]
    # {language: text}. The three identifier columns are null for donations and operators.
    identifier_label: Mapped[dict[str, Any] | None]
    identifier_pattern: Mapped[str | None]
    identifier_example: Mapped[str | None]
    # The two-digit prefixes for which an operator is suggested.
    number_prefixes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_active: Mapped[bool]
    # The row's index in the imported file, which orders the catalog.
    sort_index: Mapped[int]

    @property
    def is_operator(self) -> bool:
        return self.category == BillerCategory.MOBILE

    @property
    def has_amount_due(self) -> bool:
        return self.mode in (BillerMode.DEBT, BillerMode.INVOICE)

    @property
    def supports_autopay(self) -> bool:
        is_utility_bill = self.category == BillerCategory.UTILITIES and self.has_amount_due
        return self.is_operator or is_utility_bill

    @property
    def min_amount_minor(self) -> int:
        return MIN_MOBILE_AMOUNT_MINOR if self.is_operator else 1

    @property
    def max_amount_minor(self) -> int:
        return MAX_MOBILE_AMOUNT_MINOR if self.is_operator else MAX_AMOUNT_MINOR
