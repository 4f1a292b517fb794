from pathlib import Path

import click
from flask.cli import AppGroup

from zumrud.billers.importer import import_billers
from zumrud.catalog_import import CATALOG_PATH

commands = AppGroup("billers", help="Manage the biller catalog.")


@commands.command("import")
@click.argument("path", metavar="FILE.csv", type=CATALOG_PATH)
def import_biller_catalog(path: Path) -> None:
    """Add or update the billers of a CSV file. Billers that it omits stay as they are."""
    click.echo(f"Imported billers: {import_billers(path)}.")
