"""The agents' side of support."""

from uuid import UUID

from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, selectinload

from zumrud.database import db
from zumrud.errors import NotFoundError
from zumrud.notifications.service import notify_user
from zumrud.support.messages import SUPPORT_REPLIED
from zumrud.support.models import Sender, SupportMessage, SupportTicket, TicketStatus
from zumrud.support.threads import append_message, change_ticket_status, has_message
from zumrud.users.service import lock_user

PAGE_SIZE = 25


def count_tickets_by_status() -> dict[TicketStatus, int]:
    query = select(SupportTicket.status, func.count()).group_by(SupportTicket.status)
    return dict.fromkeys(TicketStatus, 0) | dict(db.session.execute(query).all())


def list_queue_page(status: TicketStatus, page_number: int) -> Pagination:
    """Open tickets come longest wait first, the others most recent first."""
    changed_at = SupportTicket.status_changed_at
    query = (
        select(SupportTicket)
        .filter_by(status=status)
        .options(joinedload(SupportTicket.user))
        .order_by(changed_at if status == TicketStatus.OPEN else changed_at.desc())
    )
    return db.paginate(query, page=page_number, per_page=PAGE_SIZE, error_out=False)


def get_any_ticket(ticket_id: UUID) -> SupportTicket:
    query = (
        select(SupportTicket)
        .filter_by(id=ticket_id)
        .options(selectinload(SupportTicket.messages))
        .execution_options(populate_existing=True)
    )
    if ticket := db.session.scalar(query):
        return ticket
    raise NotFoundError


def lock_ticket(ticket_id: UUID) -> SupportTicket:
    lock_user(get_any_ticket(ticket_id).user_id)
    return get_any_ticket(ticket_id)


def reply_to_ticket(ticket_id: UUID, agent_name: str, idempotency_key: UUID, text: str) -> None:
    ticket = lock_ticket(ticket_id)
    if not has_message(ticket, idempotency_key):
        message = SupportMessage(
            idempotency_key=idempotency_key, sender=Sender.AGENT, agent_name=agent_name, text=text
        )
        append_message(ticket, message)
        ticket.unread_count += 1
        notify_user(ticket.user_id, SUPPORT_REPLIED, ticket.id)
    db.session.commit()


def close_ticket(ticket_id: UUID, seen_message_count: int) -> bool:
    """Close the ticket and return True, unless it has a message that the agent has not seen."""
    ticket = lock_ticket(ticket_id)
    is_current = len(ticket.messages) == seen_message_count
    if is_current:
        change_ticket_status(ticket, TicketStatus.CLOSED)
    db.session.commit()
    return is_current
