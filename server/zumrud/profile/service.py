from typing import Any

from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.localization import Language
from zumrud.sessions.errors import OnboardingIncompleteError
from zumrud.users.models import User

VISIBLE_CHARACTER_COUNT = 3


def mask_identifier(identifier: str) -> str:
    return identifier[-VISIBLE_CHARACTER_COUNT:].rjust(len(identifier), "•")


def describe_profile(user: User) -> dict[str, Any]:
    return {
        "phone": user.phone,
        "full_name": user.full_name,
        "birth_date": user.birth_date,
        "doc_type": user.doc_type,
        "masked_doc_number": mask_identifier(user.doc_number or ""),
        "masked_personal_code": mask_identifier(user.personal_code or ""),
        "kyc_status": user.kyc_status,
        "language": user.language,
        "findable": user.findable,
        "biometric_enabled": user.biometric_enabled,
        "terms_version": user.terms_version,
        "created_at": user.created_at,
    }


def update_preferences(
    user: User, language: Language | None = None, findable: bool | None = None
) -> User:
    if findable is not None:
        if not user.has_passcode:
            raise OnboardingIncompleteError
        user.findable = findable
    if language is not None:
        user.language = language
        # The inbox is served in the user's language.
        publish_change(user.id, Topic.ACCOUNT, Topic.NOTIFICATIONS)
    publish_change(user.id, Topic.PROFILE)
    db.session.commit()
    return user
