"""The ledger's SQL. It bypasses the ORM, because every payment runs it."""

from collections.abc import Iterable
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, bindparam, select, text

from zumrud.database import Model, db
from zumrud.ledger.models import Account

accounts = Account.__table__

LOCK_ACCOUNTS = (
    select(accounts.c.id, accounts.c.user_id, accounts.c.balance_minor, accounts.c.closed_at)
    .where(accounts.c.user_id.in_(bindparam("user_ids", expanding=True)))
    .order_by(accounts.c.id)
    .with_for_update(key_share=True)
)

# Each parameter is a JSON array of rows.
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
    SET (balance_minor, updated_at) = (
        SELECT balance_minor + sum(amount_minor), max(created_at)
        FROM new_entries
        WHERE account_id = accounts.id
    )
    WHERE id = ANY (ARRAY(SELECT account_id FROM new_entries))
"""


@cache
def build_posting_statement(*table_names: str) -> TextClause:
    row_inserts = "".join(INSERT_ROWS.format(table=name) for name in table_names)
    return text(POST_ENTRIES.format(row_inserts=row_inserts))


def get_column_values(instance: Model) -> dict[str, object]:
    return {name: value for name, value in vars(instance).items() if not name.startswith("_")}


def write_posting(entry_rows: list[dict[str, object]], new_records: Iterable[Model]) -> None:
    """Insert `entry_rows` and `new_records`, and update the balances, in one round trip."""
    rows_by_table: dict[str, list[dict[str, object]]] = {}
    for record in new_records:
        rows_by_table.setdefault(record.__tablename__, []).append(get_column_values(record))
    parameters = rows_by_table | {"entries": entry_rows}
    db.session.execute(
        build_posting_statement(*rows_by_table),
        {name: to_json(rows).decode() for name, rows in parameters.items()},
    )
