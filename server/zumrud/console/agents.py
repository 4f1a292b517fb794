"""Agent accounts."""

from uuid import UUID, uuid4

from sqlalchemy import select

from zumrud.auth.passcodes import hash_passcode, matches_passcode_hash
from zumrud.console.models import Agent
from zumrud.database import db


def normalize_email(text: str) -> str:
    return text.strip().lower()


def find_agent_by_email(email: str) -> Agent | None:
    return db.session.scalar(select(Agent).filter_by(email=normalize_email(email)))


def find_agent_by_login_id(login_id: str) -> Agent | None:
    return db.session.scalar(select(Agent).filter_by(login_id=UUID(login_id)))


def create_agent(email: str, name: str, password: str) -> Agent:
    agent = Agent(email=normalize_email(email), name=name, password_hash=hash_passcode(password))
    db.session.add(agent)
    db.session.commit()
    return agent


def delete_agent(agent: Agent) -> None:
    db.session.delete(agent)
    db.session.commit()


def authenticate_agent(email: str, password: str) -> Agent | None:
    agent = find_agent_by_email(email)
    if agent is None:
        # Takes as long as a check, so the response time does not reveal which addresses exist.
        hash_passcode(password)
        return None
    return agent if matches_passcode_hash(password, agent.password_hash) else None


def end_agent_sessions(agent: Agent) -> None:
    agent.login_id = uuid4()
    db.session.commit()
