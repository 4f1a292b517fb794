from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.crypto import EncryptedText
from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.localization import Language

# A query must repeat this expression exactly to use its index.
NAME_WORDS_SQL = "to_tsvector('simple'::regconfig, name_search_key)"


class DocumentType(StrEnum):
    ID_CARD = "id_card"
    PASSPORT = "passport"


class KycStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


def mask_name(first_name: str | None, last_name: str | None) -> str:
    """Return the name that other users see: Aysel M."""
    return f"{first_name} {last_name[0]}." if last_name else ""


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_name_words",
            text(NAME_WORDS_SQL),
            postgresql_using="gin",
            postgresql_where="findable",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # E.164. Closure clears it, which frees the number.
    phone: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.AZ)
    terms_version: Mapped[str]

    first_name: Mapped[str | None]
    last_name: Mapped[str | None]
    # `build_search_key` of the full name.
    name_search_key: Mapped[str | None]
    birth_date: Mapped[date | None]
    doc_type: Mapped[DocumentType | None]
    # Deferred, so that authenticating a request decrypts nothing.
    doc_number: Mapped[str | None] = mapped_column(EncryptedText, deferred=True)
    personal_code: Mapped[str | None] = mapped_column(EncryptedText, deferred=True)
    # Set at approval and cleared at closure: one open account per personal code.
    personal_code_digest: Mapped[str | None] = mapped_column(unique=True)
    kyc_status: Mapped[KycStatus] = mapped_column(default=KycStatus.NONE)
    kyc_reason: Mapped[str | None]

    passcode_hash: Mapped[str | None]
    failed_passcode_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    biometric_credential_digest: Mapped[str | None]

    findable: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]

    @property
    def full_name(self) -> str:
        return " ".join(filter(None, [self.first_name, self.last_name]))

    @property
    def masked_name(self) -> str:
        return mask_name(self.first_name, self.last_name)

    @property
    def has_passcode(self) -> bool:
        return self.passcode_hash is not None

    @property
    def biometric_enabled(self) -> bool:
        return self.biometric_credential_digest is not None
