from typing import Any
from uuid import UUID

from zumrud.payees import schedule, service
from zumrud.payees.schemas import (
    AutopayRequestSchema,
    PayeeListSchema,
    PayeeNicknameSchema,
    PayeeRequestSchema,
    PayeeSchema,
)
from zumrud.payees.summaries import PayeeSummary, summarize_payee, summarize_payees
from zumrud.sessions.blueprint import ApiBlueprint, get_current_session, get_current_user

blueprint = ApiBlueprint("payees", __name__)


@blueprint.get("/payees")
@blueprint.response(200, PayeeListSchema)
def list_payees() -> dict[str, Any]:
    """List saved bills and mobile numbers, oldest first."""
    user_id = get_current_user().id
    return {"items": summarize_payees(user_id, service.list_payees(user_id))}


@blueprint.post("/payees")
@blueprint.arguments(PayeeRequestSchema)
@blueprint.response(201, PayeeSchema)
def save_payee(body: dict[str, Any]) -> PayeeSummary:
    """Save a bill or a mobile number. Saving it again updates the existing payee."""
    return summarize_payee(service.save_payee(get_current_user().id, **body))


@blueprint.get("/payees/<uuid:payee_id>")
@blueprint.response(200, PayeeSchema)
def get_payee(payee_id: UUID) -> PayeeSummary:
    return summarize_payee(service.get_payee(get_current_user().id, payee_id))


@blueprint.patch("/payees/<uuid:payee_id>")
@blueprint.arguments(PayeeNicknameSchema)
@blueprint.response(200, PayeeSchema)
def rename_payee(body: dict[str, str], payee_id: UUID) -> PayeeSummary:
    return summarize_payee(service.rename_payee(get_current_user().id, payee_id, body["nickname"]))


@blueprint.delete("/payees/<uuid:payee_id>")
@blueprint.response(204)
def delete_payee(payee_id: UUID) -> None:
    service.delete_payee(get_current_user().id, payee_id)


@blueprint.put("/payees/<uuid:payee_id>/autopay")
@blueprint.arguments(AutopayRequestSchema)
@blueprint.response(200, PayeeSchema)
def set_autopay(body: dict[str, Any], payee_id: UUID) -> PayeeSummary:
    """Start, edit or resume a bill's autopay or a monthly mobile top-up."""
    return summarize_payee(schedule.set_autopay(get_current_session(), payee_id, **body))


@blueprint.post("/payees/<uuid:payee_id>/autopay/pause")
@blueprint.response(200, PayeeSchema)
def pause_autopay(payee_id: UUID) -> PayeeSummary:
    return summarize_payee(schedule.pause_autopay(get_current_user().id, payee_id))


@blueprint.delete("/payees/<uuid:payee_id>/autopay")
@blueprint.response(200, PayeeSchema)
def remove_autopay(payee_id: UUID) -> PayeeSummary:
    return summarize_payee(schedule.remove_autopay(get_current_user().id, payee_id))
