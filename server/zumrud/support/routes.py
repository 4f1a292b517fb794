from typing import Any
from uuid import UUID

from zumrud.extensions import limiter
from zumrud.sessions.blueprint import Access, ApiBlueprint, get_current_session, get_rate_limit_key
from zumrud.support import service
from zumrud.support.models import SupportTicket
from zumrud.support.schemas import (
    NewMessageSchema,
    NewTicketSchema,
    TicketListSchema,
    TicketReadMarkSchema,
    TicketSchema,
)

blueprint = ApiBlueprint("support", __name__, url_prefix="/support")


def get_support_limit_key() -> str:
    """Count locked sessions apart, so that an SMS code cannot use up the holder's limit."""
    return f"{get_rate_limit_key()}:{get_current_session().state}"


@blueprint.get("/tickets", access=Access.ANY_SESSION)
@blueprint.response(200, TicketListSchema)
def list_tickets() -> dict[str, Any]:
    return {"items": service.list_tickets(get_current_session())}


@blueprint.post("/tickets", access=Access.ANY_SESSION)
@limiter.limit("10 per hour", key_func=get_support_limit_key)
@blueprint.arguments(NewTicketSchema)
@blueprint.response(201, TicketSchema)
def create_ticket(body: dict[str, Any]) -> SupportTicket:
    """Open a ticket with its first message. Safe to repeat under one idempotency_key."""
    return service.create_ticket(get_current_session(), **body)


@blueprint.get("/tickets/<uuid:ticket_id>", access=Access.ANY_SESSION)
@blueprint.response(200, TicketSchema)
def get_ticket(ticket_id: UUID) -> SupportTicket:
    return service.get_ticket(get_current_session(), ticket_id)


@blueprint.post("/tickets/<uuid:ticket_id>/messages", access=Access.ANY_SESSION)
@limiter.limit("20 per minute", key_func=get_support_limit_key)
@blueprint.arguments(NewMessageSchema)
@blueprint.response(201, TicketSchema)
def send_ticket_message(body: dict[str, Any], ticket_id: UUID) -> SupportTicket:
    """Add a message. Safe to repeat under one idempotency_key."""
    return service.send_message(get_current_session(), ticket_id, **body)


@blueprint.post("/tickets/<uuid:ticket_id>/read", access=Access.ANY_SESSION)
@blueprint.arguments(TicketReadMarkSchema)
@blueprint.response(204)
def mark_ticket_read(body: dict[str, Any], ticket_id: UUID) -> None:
    service.mark_ticket_read(get_current_session(), ticket_id, body["newest_id"])
