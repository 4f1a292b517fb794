"""Changes to a thread that users and agents share. Callers hold the owner's user lock."""

from uuid import UUID

from sqlalchemy import delete

from zumrud.card_masking import mask_card_numbers
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.events import Topic, publish_change
from zumrud.sessions.models import SessionState
from zumrud.support.models import Sender, SupportMessage, SupportTicket, TicketStatus

MAX_TEXT_LENGTH = 2_000
PREVIEW_LENGTH = 120
STATUS_BY_SENDER = {Sender.USER: TicketStatus.OPEN, Sender.AGENT: TicketStatus.ANSWERED}


def has_message(ticket: SupportTicket, idempotency_key: UUID) -> bool:
    return any(message.idempotency_key == idempotency_key for message in ticket.messages)


def append_message(ticket: SupportTicket, message: SupportMessage) -> None:
    message.text = mask_card_numbers(message.text)
    message.created_at = get_current_time()
    ticket.messages.append(message)
    ticket.preview = " ".join(message.text.split())[:PREVIEW_LENGTH]
    ticket.subject = ticket.subject or ticket.preview
    ticket.last_sender = message.sender
    ticket.last_message_at = message.created_at
    change_ticket_status(ticket, STATUS_BY_SENDER[message.sender])


def change_ticket_status(ticket: SupportTicket, status: TicketStatus) -> None:
    if ticket.status != status:
        ticket.status = status
        ticket.status_changed_at = get_current_time()
    publish_ticket_change(ticket)


def publish_ticket_change(ticket: SupportTicket) -> None:
    publish_change(ticket.user_id, Topic.SUPPORT)
    # A session that has only passed the SMS code is not in the user's room.
    if ticket.session_state == SessionState.LOCKED:
        publish_change(ticket.session_id, Topic.SUPPORT)


def delete_tickets(user_id: UUID) -> None:
    db.session.execute(delete(SupportTicket).filter_by(user_id=user_id))
