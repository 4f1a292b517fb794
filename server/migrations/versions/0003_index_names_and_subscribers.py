"""Index findable users' names, and payments by subscriber number."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index(
        "ix_users_name_words",
        "users",
        [sa.text("to_tsvector('simple'::regconfig, name_search_key)")],
        postgresql_using="gin",
        postgresql_where="findable",
    )
    op.create_index(
        "ix_transactions_user_id_destination_created_at",
        "transactions",
        ["user_id", "destination", "created_at"],
        postgresql_where="biller_id IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index("ix_transactions_user_id_destination_created_at", "transactions")
    op.drop_index("ix_users_name_words", "users")
