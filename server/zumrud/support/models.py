from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.sessions.models import SessionState
from zumrud.transactions.models import Transaction
from zumrud.users.models import User

REFERENCE_LENGTH = 6


class TicketStatus(StrEnum):
    # The user wrote last.
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Sender(StrEnum):
    USER = "user"
    AGENT = "agent"


class SupportMessage(Model):
    __tablename__ = "support_messages"
    __table_args__ = (UniqueConstraint("ticket_id", "idempotency_key"),)

    id: Mapped[UuidPrimaryKey]
    # Orders a thread even when the clocks of two servers disagree.
    sequence: Mapped[int] = mapped_column(Identity())
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"))
    idempotency_key: Mapped[UUID]
    sender: Mapped[Sender]
    # Null for the user's message.
    agent_name: Mapped[str | None]
    # The state of the sending session. Null for an agent's message.
    session_state: Mapped[SessionState | None]
    text: Mapped[str]
    created_at: Mapped[CreationTime]
    # Set on an agent's message when the user reads it.
    read_at: Mapped[datetime | None]


class SupportTicket(Model):
    """A ticket and its messages change only under the owner's user lock."""

    __tablename__ = "support_tickets"
    __table_args__ = (
        UniqueConstraint("session_id", "idempotency_key"),
        Index(None, "user_id", "last_message_at"),
        Index(None, "status", "status_changed_at"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user: Mapped[User] = relationship()
    # The session that opened the ticket.
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id"))
    # The state of the session that sent the user's latest message.
    session_state: Mapped[SessionState]
    idempotency_key: Mapped[UUID]
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    transaction: Mapped[Transaction | None] = relationship()

    status: Mapped[TicketStatus]
    # For an open ticket, the time of the oldest unanswered message.
    status_changed_at: Mapped[datetime]
    # The start of the first message and of the latest one.
    subject: Mapped[str]
    preview: Mapped[str]
    last_sender: Mapped[Sender]
    last_message_at: Mapped[datetime]
    unread_count: Mapped[int]
    created_at: Mapped[CreationTime]

    messages: Mapped[list[SupportMessage]] = relationship(order_by=SupportMessage.sequence)

    @property
    def reference(self) -> str:
        return self.id.hex[:REFERENCE_LENGTH].upper()
