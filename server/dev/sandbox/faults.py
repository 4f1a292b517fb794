"""Switches that make a provider, or our own API, slow, broken or refusing."""

import time
from collections.abc import Callable
from typing import Literal

from flask import Blueprint, Flask, Response, g, make_response, request

from dev.sandbox.controls import register_control
from dev.sandbox.store import Collection, Record

FaultTarget = Literal["api", "sms", "identity", "processor", "acquirer", "billers"]
FaultMode = Literal["delay", "server_error", "refusal", "timeout_after_success"]

faults = Collection("faults")


@register_control("Faults")
def set_fault(
    target: FaultTarget,
    mode: FaultMode,
    path_contains: str = "",
    delay_seconds: float = 3,
    reason: str = "provider_refused",
) -> None:
    """Apply mode to the target's requests whose "METHOD /path" has path_contains."""
    fault = {"target": target, "mode": mode, "path_contains": path_contains}
    faults.put(target, fault | {"delay_seconds": delay_seconds, "reason": reason})


@register_control("Faults")
def clear_faults() -> None:
    """Return every provider and the API to normal."""
    faults.clear()


def register_faults(
    scope: Flask | Blueprint, target: FaultTarget, build_error: Callable[[str], Record]
) -> None:
    @scope.before_request
    def apply_fault_before_request() -> Response | None:
        fault = faults.get(target) if request.method != "OPTIONS" else None
        if fault is None or fault["path_contains"] not in f"{request.method} {request.path}":
            return None
        g.fault_mode = fault["mode"]
        if fault["mode"] == "delay":
            time.sleep(fault["delay_seconds"])
        if fault["mode"] == "server_error":
            return make_response(build_error("internal_error"), 500)
        if fault["mode"] == "refusal":
            return make_response(build_error(fault["reason"]), 422)
        return None

    @scope.after_request
    def apply_fault_after_request(response: Response) -> Response:
        if g.get("fault_mode") == "timeout_after_success":
            return make_response(build_error("internal_error"), 504)
        return response


def register_api_faults(api: Flask) -> None:
    register_faults(api, "api", lambda code: {"code": code, "message": "Fault.", "details": {}})
