import click
from flask.cli import AppGroup
from sqlalchemy import select

from zumrud.database import db
from zumrud.kyc import service
from zumrud.phone_numbers import normalize_phone_number
from zumrud.users.models import User

commands = AppGroup("kyc", help="Manage identity verification.")


@commands.command("reset-attempts")
@click.argument("phone")
def reset_attempts(phone: str) -> None:
    """Give the user with PHONE every verification and recovery attempt again."""
    normalized_phone = normalize_phone_number(phone)
    if normalized_phone is None:
        raise click.ClickException(f"{phone!r} is not an Azerbaijani mobile number.")
    user = db.session.scalar(select(User).filter_by(phone=normalized_phone))
    if user is None:
        raise click.ClickException(f"No user has phone {normalized_phone}.")
    service.reset_attempts(user)
    click.echo(f"Reset the attempts of user {user.id}.")
