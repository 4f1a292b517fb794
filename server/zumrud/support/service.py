"""The user's side of support."""

from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.sessions.models import SessionState, UserSession
from zumrud.sessions.service import lock_session_user
from zumrud.settings import get_settings
from zumrud.staff_mail import queue_staff_mail
from zumrud.support.errors import TicketFullError
from zumrud.support.models import Sender, SupportMessage, SupportTicket, TicketStatus
from zumrud.support.threads import append_message, has_message, publish_ticket_change
from zumrud.transactions.lookups import (
    get_user_transaction,
)
from zumrud.transactions.models import Transaction

MAX_LISTED_TICKET_COUNT = 100
MAX_MESSAGE_COUNT = 200


def select_visible_tickets(session: UserSession) -> Select[SupportTicket]:
    """A session that has passed only the SMS code never sees another session's threads.

    A locked session sees what it opened while locked, until the unlocked user writes there.
    """
    query = select(SupportTicket).filter_by(user_id=session.user_id)
    if session.state == SessionState.LOCKED:
        return query.filter_by(session_id=session.id, session_state=SessionState.LOCKED)
    return query if session.is_trusted else query.filter_by(session_id=session.id)


def list_tickets(session: UserSession) -> list[SupportTicket]:
    query = select_visible_tickets(session).order_by(SupportTicket.last_message_at.desc())
    return list(db.session.scalars(query.limit(MAX_LISTED_TICKET_COUNT)))


def get_ticket(session: UserSession, ticket_id: UUID) -> SupportTicket:
    query = select_visible_tickets(session).filter_by(id=ticket_id)
    if ticket := db.session.scalar(query.options(selectinload(SupportTicket.messages))):
        return ticket
    raise NotFoundError


def create_ticket(
    session: UserSession, idempotency_key: UUID, text: str, transaction_id: UUID | None = None
) -> SupportTicket:
    lock_session_user(session)
    first_attempt_id = db.session.scalar(
        select(SupportTicket.id).filter_by(session_id=session.id, idempotency_key=idempotency_key)
    )
    if first_attempt_id:
        return get_ticket(session, first_attempt_id)

    ticket = SupportTicket(
        id=uuid4(),
        user_id=session.user_id,
        session_id=session.id,
        idempotency_key=idempotency_key,
        transaction=get_attachable_transaction(session, transaction_id) if transaction_id else None,
        unread_count=0,
    )
    append_user_message(session, ticket, idempotency_key, text)
    db.session.add(ticket)
    queue_ticket_mail(ticket, "New")
    db.session.commit()
    return ticket


def send_message(
    session: UserSession, ticket_id: UUID, idempotency_key: UUID, text: str
) -> SupportTicket:
    """Add the user's message, which reopens a closed ticket."""
    lock_session_user(session)
    ticket = get_ticket(session, ticket_id)
    if has_message(ticket, idempotency_key):
        return ticket
    if len(ticket.messages) >= MAX_MESSAGE_COUNT:
        raise TicketFullError(max_message_count=MAX_MESSAGE_COUNT)

    if ticket.status == TicketStatus.CLOSED:
        queue_ticket_mail(ticket, "Reopened")
    append_user_message(session, ticket, idempotency_key, text)
    db.session.commit()
    return ticket


def mark_ticket_read(session: UserSession, ticket_id: UUID, newest_id: UUID) -> None:
    """Mark message `newest_id` and everything older, so that a later reply stays unread."""
    lock_session_user(session)
    ticket = get_ticket(session, ticket_id)
    message_ids = [message.id for message in ticket.messages]
    if newest_id not in message_ids:
        raise NotFoundError
    for message in ticket.messages[: message_ids.index(newest_id) + 1]:
        if message.sender == Sender.AGENT and message.read_at is None:
            message.read_at = get_current_time()
            ticket.unread_count -= 1
    publish_ticket_change(ticket)
    db.session.commit()


def get_attachable_transaction(session: UserSession, transaction_id: UUID) -> Transaction:
    if session.state != SessionState.UNLOCKED:
        raise NotFoundError
    return get_user_transaction(session.user_id, transaction_id)


def append_user_message(
    session: UserSession, ticket: SupportTicket, idempotency_key: UUID, text: str
) -> None:
    ticket.session_state = session.state
    message = SupportMessage(
        idempotency_key=idempotency_key, sender=Sender.USER, session_state=session.state, text=text
    )
    append_message(ticket, message)


def queue_ticket_mail(ticket: SupportTicket, event_name: str) -> None:
    settings = get_settings()
    queue_staff_mail(
        settings.support_email,
        f"{event_name} support ticket {ticket.reference}",
        f"{settings.public_url}/console/tickets/{ticket.id}",
    )
