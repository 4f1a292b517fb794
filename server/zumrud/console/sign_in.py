from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_required, login_user
from flask_wtf import FlaskForm

from zumrud.console.agents import authenticate_agent, end_agent_sessions, normalize_email
from zumrud.console.forms import SignInForm, normalize_text
from zumrud.extensions import limiter

blueprint = Blueprint("auth", __name__)


def get_email_limit_key() -> str:
    return normalize_email(normalize_text(request.form.get("email")))


def redirect_to_sign_in() -> ResponseReturnValue:
    """Keep only a ticket id as the destination, so sign-in cannot redirect to another site."""
    ticket_id = (request.view_args or {}).get("ticket_id")
    return redirect(url_for("console.auth.sign_in", ticket_id=ticket_id))


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limiter.limit("30 per 15 minutes", methods=["POST"])
@limiter.limit("5 per 15 minutes", methods=["POST"], key_func=get_email_limit_key)
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        if agent := authenticate_agent(form.email.data, form.password.data):
            session.clear()
            session.permanent = True
            login_user(agent)
            if ticket_id := request.args.get("ticket_id", type=UUID):
                return redirect(url_for("console.tickets.show_ticket", ticket_id=ticket_id))
            return redirect(url_for("console.tickets.show_queue"))
        form.password.errors.append("The email or the password is wrong.")
    status = HTTPStatus.BAD_REQUEST if form.errors else HTTPStatus.OK
    return render_template("console/sign_in.html", form=form), status


@blueprint.post("/sign-out")
@login_required
def sign_out() -> ResponseReturnValue:
    if not FlaskForm().validate_on_submit():
        abort(HTTPStatus.BAD_REQUEST)
    end_agent_sessions(current_user)
    session.clear()
    return redirect(url_for(".sign_in"))
