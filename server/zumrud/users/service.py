from uuid import UUID

from zumrud.database import db
from zumrud.users.models import User


def lock_user(user_id: UUID) -> User:
    """Lock and reload the user's row. Code that also locks the account locks the user first."""
    # FOR NO KEY UPDATE does not block inserts of rows that reference the user.
    return db.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
