from typing import Any

from zumrud.profile import service
from zumrud.profile.schemas import PreferenceChangesSchema, PreferencesSchema, ProfileSchema
from zumrud.sessions.blueprint import Access, ApiBlueprint, get_current_user
from zumrud.users.models import User

blueprint = ApiBlueprint("profile", __name__, template_folder="templates")


@blueprint.get("/profile")
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, Any]:
    return service.describe_profile(get_current_user())


@blueprint.patch("/profile", access=Access.ONBOARDING)
@blueprint.arguments(PreferenceChangesSchema)
@blueprint.response(200, PreferencesSchema)
def update_preferences(body: dict[str, Any]) -> User:
    """Change preferences. Before the passcode is set, only language is accepted."""
    return service.update_preferences(get_current_user(), **body)
