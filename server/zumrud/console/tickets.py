from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user, login_required

from zumrud.console.forms import CloseForm, ReplyForm
from zumrud.support import queue
from zumrud.support.models import TicketStatus

MAX_PAGE_NUMBER = 100_000

blueprint = Blueprint("tickets", __name__)


@blueprint.get("/")
@login_required
def show_queue() -> ResponseReturnValue:
    status = request.args.get("status", TicketStatus.OPEN, type=TicketStatus)
    page_number = min(request.args.get("page", 1, type=int), MAX_PAGE_NUMBER)
    return render_template(
        "console/queue.html",
        current_status=status,
        ticket_counts=queue.count_tickets_by_status(),
        page=queue.list_queue_page(status, page_number),
    )


@blueprint.route("/tickets/<uuid:ticket_id>", methods=["GET", "POST"])
@login_required
def show_ticket(ticket_id: UUID) -> ResponseReturnValue:
    form = ReplyForm()
    if form.validate_on_submit():
        idempotency_key = UUID(form.idempotency_key.data)
        queue.reply_to_ticket(ticket_id, current_user.name, idempotency_key, form.text.data)
        return redirect(url_for(".show_ticket", ticket_id=ticket_id))
    ticket = queue.get_any_ticket(ticket_id)
    status = HTTPStatus.BAD_REQUEST if form.errors else HTTPStatus.OK
    return render_template("console/ticket.html", ticket=ticket, form=form), status


@blueprint.post("/tickets/<uuid:ticket_id>/closure")
@login_required
def close_ticket(ticket_id: UUID) -> ResponseReturnValue:
    form = CloseForm()
    if not form.validate_on_submit():
        abort(HTTPStatus.BAD_REQUEST)
    if not queue.close_ticket(ticket_id, form.seen_message_count.data):
        flash("A new message arrived, so the ticket was not closed.", "warning")
        return redirect(url_for(".show_ticket", ticket_id=ticket_id))
    flash("The ticket is closed.", "success")
    return redirect(url_for(".show_queue"))
