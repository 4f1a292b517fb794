from typing import Any

from flask import Response, render_template

from zumrud.pages.blueprint import PAGE_HEADERS
from zumrud.profile import service
from zumrud.profile.schemas import (
    PreferenceChangesSchema,
    PreferencesSchema,
    ProfileSchema,
    TermsQuerySchema,
)
from zumrud.profile.terms import build_terms_context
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


@blueprint.get("/terms", access=Access.PUBLIC)
@blueprint.arguments(TermsQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def show_terms(query: dict[str, Any]) -> Response:
    """The terms of use, as a page for the phone's browser."""
    page = render_template("terms.html", **build_terms_context(query["language"]))
    return Response(page, headers=PAGE_HEADERS)
