import click
from flask.cli import AppGroup

from zumrud.auth.errors import PhoneInUseError
from zumrud.auth.phone_change import change_phone
from zumrud.errors import NotFoundError
from zumrud.phone_numbers import normalize_phone_number

commands = AppGroup("users", help="Manage users.")


def parse_phone(text: str) -> str:
    if phone := normalize_phone_number(text):
        return phone
    raise click.BadParameter(f"{text!r} is not an Azerbaijani mobile number.")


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
