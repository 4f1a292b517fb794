"""Deleting identity data."""

from sqlalchemy import delete

from zumrud.database import db
from zumrud.kyc.models import IdentityCheck, IdentityDraft, IdentityPhoto
from zumrud.kyc.photos import delete_photos
from zumrud.providers.identity import CheckStatus
from zumrud.users.models import User


def delete_identity_data(user: User) -> None:
    """Erase the locked user's name, documents and photos, which frees the personal code."""
    delete_photos(IdentityPhoto.user_id == user.id)
    db.session.execute(delete(IdentityDraft).filter_by(user_id=user.id))
    db.session.execute(delete(IdentityCheck).filter_by(user_id=user.id, status=CheckStatus.PENDING))
    user.first_name = user.last_name = user.name_search_key = None
    user.birth_date = None
    user.doc_type = None
    user.doc_number = user.personal_code = user.personal_code_digest = None
