from pathlib import Path

import click
from flask.cli import AppGroup

from zumrud.catalog_import import CATALOG_PATH
from zumrud.terminals import catalog

commands = AppGroup("terminals", help="Manage the terminal catalog.")


@commands.command("import")
@click.argument("path", type=CATALOG_PATH)
def import_terminals(path: Path) -> None:
    """Replace the catalog with a CSV file of id, name, address, district, lat and lng."""
    click.echo(f"Imported terminals: {catalog.import_terminals(path)}.")
