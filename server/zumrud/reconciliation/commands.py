import click
from flask.cli import AppGroup

from zumrud.reconciliation.service import find_violations

commands = AppGroup("ledger", help="Check the ledger.")


@commands.command("reconcile")
def reconcile_ledger() -> None:
    """Check the ledger's invariants. Exit with status 1 if one is violated."""
    if violations := find_violations():
        raise click.ClickException("\n".join(violations))
    click.echo("The ledger is consistent.")
