import click
from flask.cli import AppGroup

from zumrud.command_arguments import parse_phone
from zumrud.errors import NotFoundError
from zumrud.phone_change.errors import PhoneInUseError
from zumrud.phone_change.service import change_phone

commands = AppGroup("users", help="Manage users.")


@commands.command("change-phone")
@click.argument("old_phone", type=parse_phone)
@click.argument("new_phone", type=parse_phone)
def run_change_phone(old_phone: str, new_phone: str) -> None:
    """Move an account from OLD_PHONE to NEW_PHONE and end its sessions. The passcode stays."""
    if old_phone == new_phone:
        raise click.UsageError(f"OLD_PHONE and NEW_PHONE are both {old_phone}.")
    try:
        change_phone(old_phone, new_phone)
    except NotFoundError:
        raise click.ClickException(f"No user has OLD_PHONE {old_phone}.") from None
    except PhoneInUseError:
        raise click.ClickException(f"A verified user has NEW_PHONE {new_phone}.") from None
    click.echo(f"Moved the account from {old_phone} to {new_phone}.")
