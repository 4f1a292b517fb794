import click
from flask.cli import AppGroup
from sqlalchemy import select

from zumrud.command_arguments import parse_phone
from zumrud.database import db
from zumrud.kyc import service
from zumrud.users.models import User

commands = AppGroup("kyc", help="Manage identity verification.")


@commands.command("reset-attempts")
@click.argument("phone", type=parse_phone)
def reset_attempts(phone: str) -> None:
    """Give the user with PHONE every verification and recovery attempt again."""
    user = db.session.scalar(select(User).filter_by(phone=phone))
    if user is None:
        raise click.ClickException(f"No user has phone {phone}.")
    service.reset_attempts(user)
    click.echo(f"Reset the attempts of user {user.id}.")
