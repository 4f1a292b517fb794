from pathlib import Path

import click
from flask.cli import AppGroup

from zumrud.catalog_import import CATALOG_PATH
from zumrud.terminals.catalog import import_terminals

commands = AppGroup("terminals", help="Manage the terminal catalog.")


@commands.command("import")
@click.argument("path", metavar="FILE.csv", type=CATALOG_PATH)
def import_terminal_catalog(path: Path) -> None:
    """Replace the catalog with a CSV file of id, name, address, district, lat and lng."""
    click.echo(f"Imported terminals: {import_terminals(path)}.")
