from pathlib import Path

import click
from flask.cli import AppGroup

from zumrud.catalog_import import CATALOG_PATH
from zumrud.partners.catalog_file import read_partner_listings
from zumrud.partners.importer import import_partners

commands = AppGroup("partners", help="Manage the partner catalog.")


@commands.command("import")
@click.argument("path", metavar="FILE.csv", type=CATALOG_PATH)
@click.option("--remove-missing", is_flag=True, help="Remove partners that the file does not list.")
def import_partner_catalog(path: Path, remove_missing: bool) -> None:
    """Add and update partners, and replace their branches. One invalid row imports nothing."""
    summary = import_partners(read_partner_listings(path), remove_missing=remove_missing)
    click.echo(
        f"Partners: {summary.added_count} added, {summary.updated_count} updated, "
        f"{summary.unchanged_count} unchanged."
    )
    if summary.missing_count:
        outcome = "removed" if remove_missing else "kept. Pass --remove-missing to remove them"
        click.echo(f"Not in the file: {summary.missing_count} {outcome}.")
