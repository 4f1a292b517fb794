from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import CreationTime, Model


class SmsCode(Model):
    __tablename__ = "sms_codes"
    __table_args__ = (Index(None, "phone_digest", "id"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    # A digest, because the number may belong to someone who never signs up.
    phone_digest: Mapped[str]
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
