"""The providers' own records. They live in the `sandbox` schema, so they survive a restart."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    Column,
    Engine,
    Identity,
    MetaData,
    Table,
    Text,
    create_engine,
    delete,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.schema import CreateSchema

Record = dict[str, Any]

records = Table(
    "records",
    MetaData(schema="sandbox"),
    Column("collection", Text, primary_key=True),
    Column("key", Text, primary_key=True),
    Column("sequence", BigInteger, Identity()),
    Column("value", JSONB, nullable=False),
)


class Store:
    engine: Engine

    def connect(self, database_url: str) -> None:
        self.engine = create_engine(database_url, isolation_level="AUTOCOMMIT", pool_size=2)

    def create_table(self) -> None:
        with self.engine.connect() as connection:
            connection.execute(CreateSchema("sandbox", if_not_exists=True))
            records.create(connection, checkfirst=True)

    def execute(self, statement: Any) -> list[Record]:
        with self.engine.connect() as connection:
            result = connection.execute(statement)
            return list(result.scalars()) if result.returns_rows else []


store = Store()


class Collection:
    def __init__(self, name: str) -> None:
        self.name = name
        self.condition = records.c.collection == name

    def get(self, key: str) -> Record | None:
        values = store.execute(select(records.c.value).where(self.condition, records.c.key == key))
        return values[0] if values else None

    def put(self, key: str, value: Record) -> Record:
        statement = insert(records).values(collection=self.name, key=key, value=value)
        store.execute(
            statement.on_conflict_do_update(constraint=records.primary_key, set_={"value": value})
        )
        return value

    def put_if_absent(self, key: str, value: Record) -> Record:
        """Store `value` atomically unless `key` exists. Return the stored value."""
        statement = insert(records).values(collection=self.name, key=key, value=value)
        store.execute(statement.on_conflict_do_nothing())
        return self.get(key) or value

    def find(self, **expected_fields: object) -> list[Record]:
        """Return the records that have `expected_fields`, newest first."""
        query = select(records.c.value).where(
            self.condition, records.c.value.contains(expected_fields)
        )
        return store.execute(query.order_by(records.c.sequence.desc()))

    def delete(self, key: str) -> None:
        store.execute(delete(records).where(self.condition, records.c.key == key))

    def clear(self) -> None:
        store.execute(delete(records).where(self.condition))
