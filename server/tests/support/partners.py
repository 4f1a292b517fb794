"""Builders of catalog files, and the import command."""

from flask import current_app

from zumrud.partners.service import find_active_partner

DEFAULT_ROW = {
    "merchant_id": "M-BEREKET",
    "name": "Bərəkət Market",
    "category": "supermarket",
    "cashback_pct": "7",
    "address": "Nizami küç. 84",
    "district": "Səbail",
    "lat": "40.3742",
    "lng": "49.8412",
    "hours": "08:00-23:00",
}


def build_catalog_text(*row_overrides, delimiter=","):
    """Return a file with one row for each dictionary of cells that differ from the default."""
    rows = [DEFAULT_ROW.keys(), *((DEFAULT_ROW | cells).values() for cells in row_overrides)]
    return "".join(delimiter.join(row) + "\n" for row in rows)


def run_import(directory, text, *options, encoding="utf-8"):
    path = directory / "partners.csv"
    path.write_bytes(text.encode(encoding))
    return current_app.test_cli_runner().invoke(args=["partners", "import", str(path), *options])


def import_rows(directory, *row_overrides):
    return run_import(directory, build_catalog_text(*row_overrides))


def build_partner(directory, **cells):
    import_rows(directory, cells)
    return find_active_partner((DEFAULT_ROW | cells)["merchant_id"])
