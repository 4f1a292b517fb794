import click
from flask.cli import AppGroup
from marshmallow import Schema, ValidationError, fields, validate

from zumrud.console import agents
from zumrud.fields import Text

MIN_PASSWORD_LENGTH = 12

commands = AppGroup("agents", help="Manage support agents.")


class NewAgentSchema(Schema):
    email = fields.Email(required=True)
    name = Text(required=True, max_length=40)
    password = fields.String(required=True, validate=validate.Length(min=MIN_PASSWORD_LENGTH))


@commands.command("create")
@click.argument("email")
@click.option("--name", required=True, help="The name that users see beside replies.")
def create_agent(email: str, name: str) -> None:
    """Create an agent. The password is read from a prompt, which keeps it out of shell history."""
    if agents.find_agent_by_email(email):
        raise click.ClickException(f"An agent already has email {email}.")
    password = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        values = NewAgentSchema().load({"email": email.strip(), "name": name, "password": password})
    except ValidationError as error:
        problems = [f"{field}: {' '.join(texts)}" for field, texts in error.messages_dict.items()]
        raise click.ClickException("\n".join(problems)) from error
    click.echo(f"Created agent {agents.create_agent(**values).email}.")


@commands.command("delete")
@click.argument("email")
def delete_agent(email: str) -> None:
    """Delete an agent and end their sessions. Their replies stay."""
    agent = agents.find_agent_by_email(email)
    if agent is None:
        raise click.ClickException(f"No agent has email {email}.")
    agents.delete_agent(agent)
    click.echo(f"Deleted agent {agent.email}.")
