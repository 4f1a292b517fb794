"""Reads the CSV files from which staff load partners, billers and terminals."""

import csv
import io
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import click
from marshmallow import EXCLUDE, Schema, ValidationError, fields

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_REPORTED_ERROR_COUNT = 50
DELIMITERS = (",", ";", "\t")

CATALOG_PATH = click.Path(exists=True, dir_okay=False, path_type=Path)


class CatalogError(click.ClickException):
    def __init__(self, *problems: str) -> None:
        reported_problems = problems[:MAX_REPORTED_ERROR_COUNT]
        super().__init__("\n".join(["Nothing was imported.", *reported_problems]))


@dataclass(frozen=True)
class CatalogRow:
    # As a spreadsheet numbers it.
    number: int
    values: dict[str, Any]


class SpreadsheetDecimal(fields.Decimal):
    """A number with a decimal point or comma, and an optional percent sign."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> Any:
        text = str(value).removesuffix("%").strip().replace(",", ".")
        return super()._deserialize(text, attr, data, **kwargs)


def convert_to_snake_case(text: str) -> str:
    """Turn a header or an enum cell such as "Auto parts" into auto_parts."""
    return re.sub(r"[\s_-]+", "_", text.strip().replace("İ", "i").lower())


def read_catalog(path: Path, schema: Schema) -> list[CatalogRow]:
    """Load every row through `schema`, or raise `CatalogError` with each row and column."""
    required_columns = {name for name, field in schema.fields.items() if field.required}
    header, records = parse_table(read_text(path), required_columns)
    rows, problems = [], []
    for number, cells in records:
        if any(cells[len(header) :]):
            problems.append(f"Row {number}: more cells than the header's {len(header)} columns.")
            continue
        values = {column: cell for column, cell in zip(header, cells, strict=False) if cell}
        try:
            rows.append(CatalogRow(number, schema.load(values, unknown=EXCLUDE)))
        except ValidationError as error:
            problems += [
                f"Row {number}, column {column} ({values.get(column, '')!r}): {' '.join(messages)}"
                for column, messages in error.messages_dict.items()
            ]
    if problems or not rows:
        raise CatalogError(*problems or ["The file has no data rows."])
    return rows


def find_repeats(rows: list[CatalogRow], column: str, *scope_columns: str) -> list[str]:
    """Name each row whose `column` repeats that of an earlier row with equal `scope_columns`."""
    first_number_by_key: dict[tuple[Any, ...], int] = {}
    problems = []
    for row in rows:
        key = tuple(row.values[name] for name in (column, *scope_columns))
        first_number = first_number_by_key.setdefault(key, row.number)
        if first_number != row.number:
            problems.append(
                f"Row {row.number}, column {column} ({key[0]!r}): Repeats row {first_number}."
            )
    return problems


def read_text(path: Path) -> str:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise CatalogError(f"The file is larger than {MAX_FILE_BYTES} bytes.")
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise CatalogError('The file is not UTF-8. Save it as "CSV UTF-8".') from error


def parse_table(
    text: str, required_columns: set[str]
) -> tuple[list[str], list[tuple[int, list[str]]]]:
    """Return the header, which may follow title rows, and the numbered non-empty rows below it."""
    missing_columns = required_columns
    for delimiter in DELIMITERS:
        records = parse_records(text, delimiter)
        for index, (number, cells) in enumerate(records):
            header = [convert_to_snake_case(cell) for cell in cells]
            if required_columns <= set(header):
                if repeated := {name for name in header if name and header.count(name) > 1}:
                    raise CatalogError(f"Row {number}: repeated columns {sorted(repeated)}.")
                return header, records[index + 1 :]
            missing_columns = min(missing_columns, required_columns - set(header), key=len)
    raise CatalogError(f"The header lacks the columns {', '.join(sorted(missing_columns))}.")


def parse_records(text: str, delimiter: str) -> list[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True)
    try:
        # Pasted cells hold no-break spaces and line breaks.
        records = [[" ".join(cell.split()) for cell in cells] for cells in reader]
    except csv.Error as error:
        raise CatalogError(f"Row {reader.line_num}: {error}.") from error
    return [(number, cells) for number, cells in enumerate(records, start=1) if any(cells)]
