from sqlalchemy import select

from zumrud.database import db
from zumrud.sessions.blueprint import Access, ApiBlueprint

blueprint = ApiBlueprint("health", __name__)


@blueprint.get("/health", access=Access.PUBLIC)
@blueprint.response(204)
def check_health() -> None:
    """Answer 204 if the API reaches PostgreSQL. The app's reachability check calls this."""
    db.session.execute(select(1))
