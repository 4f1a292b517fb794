"""The terminal catalog, which staff replace from a CSV file."""

from pathlib import Path

from marshmallow import Schema, validate
from sqlalchemy import delete, insert, select

from zumrud.catalog_import import (
    CatalogError,
    SpreadsheetDecimal,
    find_repeats,
    read_catalog,
)
from zumrud.database import db
from zumrud.districts import LATITUDE_RANGE, LONGITUDE_RANGE, DistrictName
from zumrud.fields import Text
from zumrud.terminals.models import Terminal


class TerminalRowSchema(Schema):
    id = Text(required=True, max_length=40)
    name = Text(required=True, max_length=80)
    address = Text(required=True, max_length=120)
    district = DistrictName(required=True)
    lat = SpreadsheetDecimal(required=True, validate=validate.Range(*LATITUDE_RANGE))
    lng = SpreadsheetDecimal(required=True, validate=validate.Range(*LONGITUDE_RANGE))


def list_terminals() -> list[Terminal]:
    return list(db.session.scalars(select(Terminal).order_by(Terminal.district, Terminal.id)))


def import_terminals(path: Path) -> int:
    """Replace the whole catalog with the rows of `path`, and return their count."""
    rows = read_catalog(path, TerminalRowSchema())
    if problems := find_repeats(rows, "id"):
        raise CatalogError(*problems)
    db.session.execute(delete(Terminal))
    db.session.execute(insert(Terminal), [row.values for row in rows])
    db.session.commit()
    return len(rows)
