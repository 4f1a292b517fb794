"""Creates applicants at a step of identity verification, without the app."""

import secrets
from datetime import date
from io import BytesIO
from typing import Literal

from PIL import Image
from sqlalchemy import select

from dev.cardholders import PERSONAL_CODE_ALPHABET
from zumrud.auth.service import create_user
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.kyc import service
from zumrud.kyc.models import REQUIRED_PHOTOS
from zumrud.localization import Language
from zumrud.sessions.models import UserSession
from zumrud.sessions.service import create_session
from zumrud.users.models import DocumentType, User

# The last step that the applicant has completed.
Step = Literal["sms_code", "details", "photos", "submission"]


def create_sms_session(phone: str) -> UserSession:
    """Return a session that has just passed the SMS code. An unknown `phone` gets a user."""
    user = db.session.scalar(select(User).filter_by(phone=phone))
    session = create_session(user or create_user(phone, Language.EN))
    session.sms_verified_at = get_current_time()
    db.session.commit()
    return session


def complete_steps(session: UserSession, last_step: Step, personal_code: str) -> None:
    if last_step != "sms_code":
        save_sample_details(session, personal_code)
    if last_step in ("photos", "submission"):
        save_sample_photos(session)
    if last_step == "submission":
        service.submit_verification(session)


def save_sample_details(session: UserSession, personal_code: str) -> None:
    random_code = "".join(secrets.choice(PERSONAL_CODE_ALPHABET) for _ in range(7))
    details = {
        "doc_type": DocumentType.ID_CARD,
        "doc_number": "AA1234567",
        "personal_code": personal_code or random_code,
        "first_name": "Aysel",
        "last_name": "Məmmədova",
        "birth_date": date(1994, 3, 14),
    }
    service.save_details(session, details)


def save_sample_photos(session: UserSession) -> None:
    photo = BytesIO()
    Image.new("L", (640, 480)).save(photo, "JPEG")
    for kind in REQUIRED_PHOTOS[DocumentType.ID_CARD]:
        service.save_photo(session, kind, photo.getvalue())
