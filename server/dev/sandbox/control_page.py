"""The control page and its JSON routes. They answer loopback only."""

from typing import Any

from flask import Blueprint, Response, abort, jsonify, render_template, request
from pydantic import ValidationError

from dev.sandbox.controls import controls, record_tables
from dev.sandbox.faults import faults

LOOPBACK_ADDRESSES = {"127.0.0.1", "::1"}

blueprint = Blueprint("control", __name__, template_folder="templates")


@blueprint.before_request
def require_loopback() -> None:
    if request.remote_addr not in LOOPBACK_ADDRESSES:
        abort(403)


@blueprint.get("/")
def show_control_page() -> str:
    sections = sorted(
        {control.section for control in controls.values()}
        | {table.section for table in record_tables.values()}
    )
    section = request.args.get("section", "Messages")
    return render_template(
        "control_page.html",
        sections=sections,
        current_section=section,
        controls=[control for control in controls.values() if control.section == section],
        tables=[table for table in record_tables.values() if table.section == section],
        faults=faults.find(),
    )


@blueprint.post("/control/<name>")
def run_control(name: str) -> tuple[Response, int]:
    if name not in controls:
        abort(404)
    try:
        return jsonify(controls[name].run(**request.get_json())), 200
    except ValidationError as error:
        problems = [f"{problem['loc'][0]}: {problem['msg']}" for problem in error.errors()]
        return jsonify(error="; ".join(problems)), 422
    except ValueError as error:
        return jsonify(error=str(error)), 422


@blueprint.get("/control/records/<name>")
def list_records(name: str) -> list[dict[str, Any]]:
    """List a collection, newest first. Query parameters filter by string fields."""
    if name not in record_tables:
        abort(404)
    table = record_tables[name]
    return table.collection.find(**request.args.to_dict())
