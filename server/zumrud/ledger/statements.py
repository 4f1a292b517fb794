"""The ledger's SQL. It bypasses the ORM, because every payment runs it."""

from collections.abc import Iterable
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, TypeDecorator, Uuid, bindparam, select, text

from zumrud.database import Model, db
from zumrud.ledger.models import Account

accounts = Account.__table__

LOCK_ACCOUNTS = (
    select(accounts.c.id, accounts.c.user_id, accounts.c.balance_minor, accounts.c.closed_at)
    .where(accounts.c.user_id.in_(bindparam("user_ids", expanding=True)))
    .order_by(accounts.c.id)
    .with_for_update(key_share=True)
)

# `:entries` and `:{table}` are JSON arrays of rows.
INSERT_ROWS = """
    new_{table} AS (
        INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, :{table})
    ),
"""
POST_ENTRIES = """
    WITH {row_inserts} new_entries AS (
        INSERT INTO ledger_entries
            (posting_id, transaction_id, account_id, system_account, amount_minor, created_at)
        SELECT posting_id, transaction_id, account_id, system_account, amount_minor, created_at
        FROM json_populate_recordset(NULL::ledger_entries, :entries)
        RETURNING account_id, amount_minor, created_at
    )
    UPDATE accounts
    SET balance_minor = balance_minor + changes.amount_minor, updated_at = changes.created_at
    FROM (
        SELECT account_id, sum(amount_minor) AS amount_minor, max(created_at) AS created_at
        FROM new_entries
        GROUP BY account_id
    ) AS changes
    -- The planner expects 100 JSON rows. Without the list of ids it can scan every account.
    WHERE id = changes.account_id AND id IN :account_ids
"""


def build_row_insert(table_name: str) -> str:
    for column in Model.metadata.tables[table_name].columns:
        # A JSON row would skip the type's conversion, such as encryption.
        if isinstance(column.type, TypeDecorator):
            raise ValueError(f"new_records cannot store {column}, whose type converts its values")
    return INSERT_ROWS.format(table=table_name)


@cache
def build_posting_statement(*table_names: str) -> TextClause:
    row_inserts = "".join(build_row_insert(name) for name in table_names)
    statement = text(POST_ENTRIES.format(row_inserts=row_inserts))
    return statement.bindparams(bindparam("account_ids", type_=Uuid, expanding=True))


def get_column_values(instance: Model) -> dict[str, object]:
    return {name: value for name, value in vars(instance).items() if not name.startswith("_")}


def write_posting(entry_rows: list[dict[str, object]], new_records: Iterable[Model]) -> None:
    """Insert `entry_rows` and `new_records`, and update the balances, in one round trip."""
    rows_by_table: dict[str, list[dict[str, object]]] = {}
    for record in new_records:
        rows_by_table.setdefault(record.__tablename__, []).append(get_column_values(record))
    parameters = {
        **{table_name: to_json(rows).decode() for table_name, rows in rows_by_table.items()},
        "entries": to_json(entry_rows).decode(),
        "account_ids": [row["account_id"] for row in entry_rows if row["account_id"]],
    }
    db.session.connection().execute(build_posting_statement(*rows_by_table), parameters)
