"""Drafts and photos belong to a session, because an SMS code alone must not reveal them."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.crypto import EncryptedText
from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.providers.identity import CheckStatus
from zumrud.users.models import DocumentType


class PhotoKind(StrEnum):
    ID_FRONT = "id_front"
    ID_BACK = "id_back"
    PASSPORT = "passport"
    SELFIE = "selfie"
    RECOVERY_SELFIE = "recovery_selfie"


class CheckType(StrEnum):
    VERIFICATION = "verification"
    FACE_MATCH = "face_match"


class RejectionReason(StrEnum):
    PHOTO_BLURRED = "photo_blurred"
    PHOTO_GLARE = "photo_glare"
    PHOTO_CROPPED = "photo_cropped"
    FACE_NOT_VISIBLE = "face_not_visible"
    FACE_MISMATCH = "face_mismatch"
    DETAILS_MISMATCH = "details_mismatch"
    DOCUMENT_EXPIRED = "document_expired"
    # Also stands for a provider's reason that this list lacks.
    DECLINED = "declined"
    # The remaining reasons are ours, not the provider's.
    CHECK_FAILED = "check_failed"
    PERSONAL_CODE_IN_USE = "personal_code_in_use"
    APPROVAL_WITHDRAWN = "approval_withdrawn"


REQUIRED_PHOTOS = {
    DocumentType.ID_CARD: (PhotoKind.ID_FRONT, PhotoKind.ID_BACK, PhotoKind.SELFIE),
    DocumentType.PASSPORT: (PhotoKind.PASSPORT, PhotoKind.SELFIE),
}


class IdentityDraft(Model):
    """Unverified details. Approval moves them to the user."""

    __tablename__ = "identity_drafts"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    doc_type: Mapped[DocumentType]
    doc_number: Mapped[str] = mapped_column(EncryptedText)
    personal_code: Mapped[str] = mapped_column(EncryptedText)
    first_name: Mapped[str]
    last_name: Mapped[str]
    birth_date: Mapped[date]
    updated_at: Mapped[datetime]


class IdentityPhoto(Model):
    __tablename__ = "identity_photos"
    __table_args__ = (UniqueConstraint("session_id", "kind"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id"))
    kind: Mapped[PhotoKind]
    # An approved photo is kept until the account closes.
    is_approved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def storage_key(self) -> str:
        return f"{self.user_id}/{self.id}.jpg"


class IdentityCheck(Model):
    """One request to the provider. It changes only under its user's lock."""

    __tablename__ = "identity_checks"
    __table_args__ = (Index(None, "type", "id", postgresql_where="status = 'pending'"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id"))
    type: Mapped[CheckType]
    status: Mapped[CheckStatus] = mapped_column(default=CheckStatus.PENDING)
    reason: Mapped[RejectionReason | None]
    rejected_photos: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_final: Mapped[bool] = mapped_column(default=False)
    # Whether the check uses up an attempt. A reset clears it.
    is_counted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]
    # When an approved face match was exchanged for a new passcode.
    consumed_at: Mapped[datetime | None]
