"""The test agent of the support console, and controls that act as that agent."""

from uuid import UUID, uuid4

from sqlalchemy import select

from dev.sandbox.accounts import get_user_by_phone
from dev.sandbox.controls import Phone, get_api_app, register_control
from dev.sandbox.store import Record
from zumrud.console.agents import create_agent, find_agent_by_email
from zumrud.console.models import Agent
from zumrud.database import db
from zumrud.support import queue
from zumrud.support.models import SupportTicket

AGENT_EMAIL = "agent@zumrud.example"
AGENT_NAME = "Leyla"
AGENT_PASSWORD = "emerald-console"


def create_test_agent() -> Agent:
    """Create the test agent unless it exists. Call it under the API's `app_context()`."""
    return find_agent_by_email(AGENT_EMAIL) or create_agent(AGENT_EMAIL, AGENT_NAME, AGENT_PASSWORD)


def get_latest_ticket_id(phone: str) -> UUID:
    query = select(SupportTicket.id).filter_by(user_id=get_user_by_phone(phone).id)
    if ticket_id := db.session.scalar(query.order_by(SupportTicket.created_at.desc()).limit(1)):
        return ticket_id
    raise ValueError(f"the user with phone {phone} has no ticket")


@register_control("Support")
def get_agent_login() -> Record:
    """Read the email and password for the console at /console on the API's port."""
    with get_api_app().app_context():
        return {"email": create_test_agent().email, "password": AGENT_PASSWORD}


@register_control("Support")
def reply_to_ticket(phone: Phone, text: str = "Hello! We are looking into it.") -> None:
    """Reply to a user's latest ticket as the test agent."""
    with get_api_app().app_context():
        queue.reply_to_ticket(get_latest_ticket_id(phone), AGENT_NAME, uuid4(), text)


@register_control("Support")
def close_ticket(phone: Phone) -> None:
    """Close a user's latest ticket."""
    with get_api_app().app_context():
        ticket = queue.get_any_ticket(get_latest_ticket_id(phone))
        queue.close_ticket(ticket.id, len(ticket.messages))
