"""The two ways in which a scheduled job keeps one failing row from stopping the others."""

import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from celery import Task

from zumrud.database import db
from zumrud.providers.client import ProviderUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(description: str) -> Iterator[None]:
    """Roll back and log a failure of the block. The job's next run finds the row again."""
    try:
        yield
    except ProviderUnavailableError:
        db.session.rollback()
        logger.warning("%s is postponed by a provider outage", description)
    except Exception:
        db.session.rollback()
        logger.exception("%s failed", description)


def queue_per_row(
    task: "Task[[str], None]", row_ids: Iterable[UUID], expiry_seconds: int = 60
) -> None:
    """Queue `task` for each id, so that a slow provider call delays no other row.

    The job's next run queues a row again, so an older message expires instead of accumulating.
    """
    for row_id in row_ids:
        task.apply_async((str(row_id),), expires=expiry_seconds)
