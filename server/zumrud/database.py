"""The SQLAlchemy session, the model base class and post-commit callbacks."""

import enum
import logging
from collections.abc import Callable
from datetime import datetime
from functools import partial
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Text, event
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from zumrud.clock import get_current_time

logger = logging.getLogger(__name__)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=40, values_callable=list_enum_values),
    }


# Objects keep their values after a commit. A read under a lock sets `populate_existing`.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def release_connection() -> None:
    """End the session's read-only database transaction, which returns its connection to the pool.

    It commits because a rollback would expire every loaded object.
    """
    db.session.commit()


def run_after_commit(callback: Callable[..., object], *arguments: object) -> None:
    """Call `callback(*arguments)` once the open database transaction commits.

    A rollback discards the call. The callback must not use the current session.
    """
    db.session.info.setdefault("commit_callbacks", []).append(partial(callback, *arguments))


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("commit_callbacks", []):
        try:
            callback()
        except Exception:
            # The data is committed, so a Redis outage must not turn the response into an error.
            logger.exception("Post-commit callback %s failed", callback.func.__name__)


@event.listens_for(Session, "after_rollback")
def discard_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("commit_callbacks", None)
