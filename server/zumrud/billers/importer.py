"""Loads the biller catalog from a CSV file."""

import re
from pathlib import Path
from typing import Any

from marshmallow import Schema, ValidationError, fields, pre_load, validate, validates_schema

from zumrud.billers.models import Biller, BillerCategory, BillerMode, UtilityKind
from zumrud.billers.service import (
    BILLER_ID_PATTERN,
    matches_identifier_pattern,
)
from zumrud.catalog_import import (
    CatalogError,
    convert_to_snake_case,
    find_repeats,
    read_catalog,
)
from zumrud.database import db
from zumrud.fields import Text
from zumrud.identifiers import normalize_identifier
from zumrud.localization import Language

CASE_INSENSITIVE_COLUMNS = ("category", "mode", "utility_kind", "active")
IDENTIFIER_COLUMNS = ("label_az", "label_ru", "label_en", "pattern", "example")


def validate_pattern(pattern: str) -> None:
    try:
        re.compile(pattern, re.ASCII)
    except re.error as error:
        raise ValidationError(f"Not a regular expression: {error}.") from error


class BillerRowSchema(Schema):
    id = fields.String(
        required=True,
        validate=validate.Regexp(
            BILLER_ID_PATTERN, error="Must be up to 40 lowercase letters, digits, _ or -."
        ),
    )
    name = Text(required=True, max_length=80)
    category = fields.Enum(BillerCategory, by_value=True, required=True)
    mode = fields.Enum(BillerMode, by_value=True, required=True)
    utility_kind = fields.Enum(UtilityKind, by_value=True, load_default=None)
    description_az = Text(required=True, max_length=80)
    description_ru = Text(required=True, max_length=80)
    description_en = Text(required=True, max_length=80)
    label_az = Text(max_length=40)
    label_ru = Text(max_length=40)
    label_en = Text(max_length=40)
    pattern = Text(max_length=200, validate=validate_pattern)
    example = Text(max_length=40)
    prefixes = fields.String(
        load_default="",
        validate=validate.Regexp(
            r"[0-9]{2}([\s,;]+[0-9]{2})*\Z", error="Must be two-digit prefixes, as in 50 51."
        ),
    )
    active = fields.Boolean(load_default=True)

    @pre_load
    def normalize_cells(self, row: dict[str, str], **kwargs: Any) -> dict[str, str]:
        columns = row.keys() & CASE_INSENSITIVE_COLUMNS
        return row | {column: convert_to_snake_case(row[column]) for column in columns}

    @validates_schema
    def validate_identifier(self, row: dict[str, Any], **kwargs: Any) -> None:
        if row["category"] == BillerCategory.MOBILE and row["mode"] != BillerMode.PREPAID:
            raise ValidationError("Must be prepaid for a mobile operator.", "mode")
        if not has_identifier(row):
            return
        if missing_columns := [column for column in IDENTIFIER_COLUMNS if column not in row]:
            message = f"Required for mode {row['mode']}."
            raise ValidationError({column: [message] for column in missing_columns})
        if not matches_identifier_pattern(normalize_identifier(row["example"]), row["pattern"]):
            raise ValidationError(f"Does not match pattern {row['pattern']}.", "example")


def has_identifier(row: dict[str, Any]) -> bool:
    return bool(row["mode"] != BillerMode.DONATION and row["category"] != BillerCategory.MOBILE)


def import_billers(path: Path) -> int:
    """Add or update every biller of the file, or none. Return their count."""
    rows = read_catalog(path, BillerRowSchema())
    if problems := find_repeats(rows, "id"):
        raise CatalogError(*problems)
    for sort_index, row in enumerate(rows):
        db.session.merge(build_biller(row.values, sort_index))
    db.session.commit()
    return len(rows)


def build_biller(row: dict[str, Any], sort_index: int) -> Biller:
    return Biller(
        id=row["id"],
        name=row["name"],
        category=row["category"],
        mode=row["mode"],
        utility_kind=row["utility_kind"],
        description=collect_translations(row, "description"),
        identifier_label=collect_translations(row, "label") if has_identifier(row) else None,
        identifier_pattern=row["pattern"] if has_identifier(row) else None,
        identifier_example=row["example"] if has_identifier(row) else None,
        number_prefixes=re.findall("[0-9]{2}", row["prefixes"]),
        is_active=row["active"],
        sort_index=sort_index,
    )


def collect_translations(row: dict[str, Any], column_prefix: str) -> dict[str, str]:
    return {language: row[f"{column_prefix}_{language}"] for language in Language}
