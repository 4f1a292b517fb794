"""Photo rows and their objects in storage."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from botocore.exceptions import BotoCoreError, ClientError
from celery import shared_task
from sqlalchemy import ColumnElement, delete, select

from zumrud.database import db, run_after_commit
from zumrud.errors import ApiError
from zumrud.kyc.images import sanitize_photo
from zumrud.kyc.models import IdentityPhoto, PhotoKind
from zumrud.providers.storage import StorageClient
from zumrud.sessions.models import UserSession


@shared_task(autoretry_for=(BotoCoreError, ClientError), retry_backoff=60, max_retries=20)
def delete_photo_object(storage_key: str) -> None:
    StorageClient().delete_photo(storage_key)


@contextmanager
def upload_photo(session: UserSession, kind: PhotoKind, data: bytes) -> Iterator[IdentityPhoto]:
    """Upload `data` and yield its unsaved row. An `ApiError` in the block deletes the object."""
    photo = IdentityPhoto(id=uuid4(), user_id=session.user_id, session_id=session.id, kind=kind)
    StorageClient().upload_photo(photo.storage_key, sanitize_photo(data))
    try:
        yield photo
    except ApiError:
        db.session.rollback()
        delete_photo_object.delay(photo.storage_key)
        raise


def replace_photo(photo: IdentityPhoto) -> None:
    delete_photos(IdentityPhoto.session_id == photo.session_id, IdentityPhoto.kind == photo.kind)
    db.session.add(photo)


def get_session_photos(session_id: UUID) -> dict[PhotoKind, IdentityPhoto]:
    query = select(IdentityPhoto).filter_by(session_id=session_id, is_approved=False)
    return {photo.kind: photo for photo in db.session.scalars(query)}


def delete_photos(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their objects after the commit."""
    statement = delete(IdentityPhoto).where(*conditions).returning(IdentityPhoto)
    for photo in db.session.scalars(statement):
        run_after_commit(delete_photo_object.delay, photo.storage_key)
