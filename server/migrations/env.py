"""Runs migrations on the application's database."""

from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from zumrud.crypto import EncryptedText
from zumrud.database import db


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Keep application classes out of generated migrations."""
    return "sa.Text()" if isinstance(item, EncryptedText) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
