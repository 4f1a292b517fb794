from uuid import UUID, uuid4

from flask_login import UserMixin
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import CreationTime, Model, UuidPrimaryKey


class Agent(UserMixin, Model):  # type: ignore[misc]
    __tablename__ = "agents"

    id: Mapped[UuidPrimaryKey]
    # Lowercase.
    email: Mapped[str] = mapped_column(unique=True)
    # Users see it beside the agent's replies.
    name: Mapped[str]
    password_hash: Mapped[str]
    # The session cookie holds this value, so replacing it ends every session of the agent.
    login_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    created_at: Mapped[CreationTime]

    def get_id(self) -> str:
        return str(self.login_id)
