"""The CSV file of partners. Each row is one branch and repeats its partner's columns."""

import re
from dataclasses import dataclass, field
from decimal import Decimal
from pathlib import Path
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from zumrud.bonuses.rates import CATEGORY_RATES_BP
from zumrud.catalog_import import (
    CatalogError,
    CatalogRow,
    SpreadsheetDecimal,
    convert_to_snake_case,
    find_repeats,
    read_catalog,
)
from zumrud.districts import LATITUDE_RANGE, LONGITUDE_RANGE, DistrictName
from zumrud.fields import Text
from zumrud.partners.catalog import BranchValues
from zumrud.transactions.models import MerchantCategory

MAX_CASHBACK_PCT = 50
# About one metre.
COORDINATE_DECIMAL_PLACES = 5
MINUTES_PER_DAY = 24 * 60
PARTNER_COLUMNS = ("name", "category", "cashback_pct")
EARNING_CATEGORIES = [category for category, rate_bp in CATEGORY_RATES_BP.items() if rate_bp]

ALL_DAY_PATTERN = re.compile(r"24(h|hours|/7|saat)?")
TIME_PATTERN = r"([01]?[0-9]|2[0-3]|24(?=[:.]00))[:.]([0-5][0-9])"
HOURS_PATTERN = re.compile(f"{TIME_PATTERN}[-–—]{TIME_PATTERN}")


@dataclass
class PartnerListing:
    merchant_id: str
    name: str
    category: MerchantCategory
    cashback_rate_bp: int
    branches: list[BranchValues] = field(default_factory=list)


class OpeningHours(fields.Field[tuple[int, int]]):
    """Daily hours, loaded as the opening and closing minute after midnight."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> tuple[int, int]:
        text = "".join(value.lower().split())
        if ALL_DAY_PATTERN.fullmatch(text):
            return 0, 0
        if not (match := HOURS_PATTERN.fullmatch(text)):
            raise ValidationError("Must be a range such as 09:00-23:00, or 24h.")
        opens_hour, opens_minute, closes_hour, closes_minute = map(int, match.groups())
        return (
            (opens_hour * 60 + opens_minute) % MINUTES_PER_DAY,
            (closes_hour * 60 + closes_minute) % MINUTES_PER_DAY,
        )


class EarningCategory(fields.Field[MerchantCategory]):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> MerchantCategory:
        if (name := convert_to_snake_case(value)) not in EARNING_CATEGORIES:
            raise ValidationError(f"Must be one of: {', '.join(EARNING_CATEGORIES)}.")
        return MerchantCategory(name)


class BranchRowSchema(Schema):
    merchant_id = fields.String(
        required=True,
        validate=validate.Regexp(
            r"[A-Za-z0-9_-]{1,64}\Z", error="Must be up to 64 Latin letters, digits, - and _."
        ),
    )
    name = Text(max_length=60, required=True)
    category = EarningCategory(required=True)
    cashback_pct = SpreadsheetDecimal(required=True, validate=validate.Range(0, MAX_CASHBACK_PCT))
    address = Text(max_length=120, required=True)
    district = DistrictName(required=True)
    lat = SpreadsheetDecimal(required=True, validate=validate.Range(*LATITUDE_RANGE))
    lng = SpreadsheetDecimal(required=True, validate=validate.Range(*LONGITUDE_RANGE))
    hours = OpeningHours(required=True)

    @validates_schema
    def check_rate(self, row: dict[str, Any], **kwargs: Any) -> None:
        """Refuse a rate that a purchase would not earn exactly as the app shows it."""
        rate_bp: Decimal = row["cashback_pct"] * 100
        base_rate_bp = CATEGORY_RATES_BP[row["category"]]
        if rate_bp <= base_rate_bp:
            message = f"Must exceed the category's {base_rate_bp / 100:g}%. Write 7 for 7%."
            raise ValidationError(message, "cashback_pct")
        if rate_bp % 1:
            raise ValidationError("Must have at most two decimal places.", "cashback_pct")


def read_partner_listings(path: Path) -> list[PartnerListing]:
    rows = read_catalog(path, BranchRowSchema())
    if problems := find_conflicts(rows) + find_repeats(rows, "address", "merchant_id", "district"):
        raise CatalogError(*problems)

    listing_by_merchant_id: dict[str, PartnerListing] = {}
    for values in (row.values for row in rows):
        listing = listing_by_merchant_id.setdefault(values["merchant_id"], build_listing(values))
        listing.branches.append(build_branch(values))
    return list(listing_by_merchant_id.values())


def find_conflicts(rows: list[CatalogRow]) -> list[str]:
    first_row_by_merchant_id = {row.values["merchant_id"]: row for row in reversed(rows)}
    problems = []
    for row in rows:
        first_row = first_row_by_merchant_id[row.values["merchant_id"]]
        problems += [
            f"Row {row.number}, column {column} ('{row.values[column]}'): row {first_row.number} "
            f"has '{first_row.values[column]}' for the same merchant_id."
            for column in PARTNER_COLUMNS
            if row.values[column] != first_row.values[column]
        ]
    return problems


def build_listing(values: dict[str, Any]) -> PartnerListing:
    rate_bp = int(values["cashback_pct"] * 100)
    return PartnerListing(values["merchant_id"], values["name"], values["category"], rate_bp)


def build_branch(values: dict[str, Any]) -> BranchValues:
    lat, lng = (
        float(round(values[column], COORDINATE_DECIMAL_PLACES)) for column in ("lat", "lng")
    )
    opens_minute, closes_minute = values["hours"]
    return values["address"], values["district"], lat, lng, opens_minute, closes_minute
