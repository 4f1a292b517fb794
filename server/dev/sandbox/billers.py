"""The bill aggregator and the mobile operators. Nearly every subscriber exists and owes money."""

from typing import Literal
from uuid import UUID
from zlib import crc32

from flask import abort, request
from pydantic import NonNegativeInt
from sqlalchemy import delete

from dev.sandbox.accounts import get_user_by_phone
from dev.sandbox.controls import Phone, get_api_app, register_control, register_table
from dev.sandbox.providers import create_provider_blueprint, refuse_request, send_webhook
from dev.sandbox.store import Collection, Record
from zumrud.clock import get_current_time, get_month
from zumrud.database import db
from zumrud.payees.models import AutopayRun
from zumrud.payees.service import list_payees
from zumrud.payments.autopay import run_payee_autopay

UNKNOWN_SUBSCRIBER_SUFFIX = "40404"
OPERATOR_BY_PREFIX = {
    "10": "azercell",
    "50": "azercell",
    "51": "azercell",
    "55": "bakcell",
    "99": "bakcell",
    "70": "nar",
    "77": "nar",
    "60": "naxtel",
}

blueprint = create_provider_blueprint("billers")
bills = Collection("bills")
held_subscribers = Collection("held_subscribers")
ported_numbers = Collection("ported_numbers")
biller_payments = Collection("biller_payments")
operator_credits = Collection("operator_credits")
data_credits = Collection("data_credits")

register_table(
    "Billers", biller_payments, "biller_id", "subscriber_no", "amount_minor", "status", "reason"
)
register_table("Billers", operator_credits, "phone", "operator_id", "amount_minor")
register_table("Billers", data_credits, "phone", "data_mb")
register_table("Billers", bills, "biller_id", "subscriber_no", "due_minor")


@blueprint.post("/lookups")
def look_up_subscriber() -> Record:
    body = request.get_json()
    check_subscriber(body["biller_id"], body["subscriber_no"])
    due_minor = get_amount_due(body["biller_id"], body["subscriber_no"])
    return {"first_name": "Elçin", "last_name": "Məmmədov", "due_minor": due_minor}


@blueprint.put("/payments/<uuid:payment_id>")
def create_payment(payment_id: UUID) -> Record:
    if payment := biller_payments.get(str(payment_id)):
        return payment
    body = request.get_json()
    subscriber_no = body["subscriber_no"] or ""
    check_subscriber(body["biller_id"], subscriber_no)
    payment = body | {"id": str(payment_id), "status": "pending", "reason": None}
    biller_payments.put(payment["id"], payment)
    return payment if held_subscribers.get(subscriber_no) else change_status(payment, "succeeded")


@blueprint.get("/payments/<uuid:payment_id>")
def get_payment(payment_id: UUID) -> Record:
    return biller_payments.get(str(payment_id)) or abort(404)


@blueprint.put("/data-credits/<uuid:credit_id>")
def create_data_credit(credit_id: UUID) -> Record:
    return data_credits.put_if_absent(str(credit_id), request.get_json() | {"id": str(credit_id)})


@register_control("Billers")
def set_amount_due(
    subscriber_no: str, biller_id: str = "azerishiq", due_minor: NonNegativeInt = 4500
) -> Record:
    """Set a bill's amount due. A subscriber number that ends in 40404 is always unknown."""
    bill = {"biller_id": biller_id, "subscriber_no": subscriber_no, "due_minor": due_minor}
    return bills.put(f"{biller_id}/{subscriber_no}", bill)


@register_control("Billers")
def port_number(phone: Phone, operator_id: Literal["azercell", "bakcell", "nar", "naxtel"]) -> None:
    """Move a mobile number to an operator. The other operators then refuse its top-ups."""
    ported_numbers.put(phone, {"operator_id": operator_id})


@register_control("Billers")
def hold_biller_payments(subscriber_no: str) -> None:
    """Keep new payments to a subscriber (or a phone, as +994501234567) pending until settled."""
    held_subscribers.put(subscriber_no, {"subscriber_no": subscriber_no})


@register_control("Billers")
def settle_biller_payment(
    subscriber_no: str,
    status: Literal["succeeded", "failed", "reversed"] = "succeeded",
    reason: str = "provider_refused",
    sends_webhook: bool = True,
) -> Record:
    """Complete or fail the subscriber's newest pending payment, or reverse the newest paid one."""
    required_status = "succeeded" if status == "reversed" else "pending"
    payments = biller_payments.find(subscriber_no=subscriber_no, status=required_status)
    if not payments:
        raise ValueError(f"subscriber {subscriber_no} has no {required_status} payment")
    held_subscribers.delete(subscriber_no)
    payment = change_status(payments[0], status, None if status == "succeeded" else reason)
    if sends_webhook:
        send_webhook("/webhooks/billers", payment).raise_for_status()
    return payment


@register_control("Billers")
def run_autopay_now(phone: Phone) -> None:
    """Run a user's active schedules as if today were their day, replacing this month's outcome."""
    now = get_current_time()
    with get_api_app().app_context():
        for payee in list_payees(get_user_by_phone(phone).id):
            if not payee.autopay:
                continue
            db.session.execute(
                delete(AutopayRun).filter_by(payee_id=payee.id, month=get_month(now))
            )
            payee.autopay_next_run_at = now
            db.session.commit()
            run_payee_autopay(payee.id)


def check_subscriber(biller_id: str, subscriber_no: str) -> None:
    if subscriber_no.endswith(UNKNOWN_SUBSCRIBER_SUFFIX):
        refuse_request("unknown_subscriber")
    if biller_id in OPERATOR_BY_PREFIX.values() and biller_id != get_operator_id(subscriber_no):
        refuse_request("wrong_operator")


def get_operator_id(phone: str) -> str:
    ported_number = ported_numbers.get(phone)
    return str(ported_number["operator_id"]) if ported_number else OPERATOR_BY_PREFIX[phone[4:6]]


def get_amount_due(biller_id: str, subscriber_no: str) -> int:
    """Return the stored amount, or one from 5 to 50 AZN that the number determines."""
    bill = bills.get(f"{biller_id}/{subscriber_no}")
    return int(bill["due_minor"]) if bill else 500 + crc32(subscriber_no.encode()) % 451 * 10


def change_status(payment: Record, status: str, reason: str | None = None) -> Record:
    if status == "succeeded":
        credit_subscriber(payment, payment["amount_minor"])
    if status == "reversed":
        credit_subscriber(payment, -payment["amount_minor"])
    return biller_payments.put(payment["id"], payment | {"status": status, "reason": reason})


def credit_subscriber(payment: Record, amount_minor: int) -> None:
    """Apply `payment` to its bill or mobile line. A negative `amount_minor` takes it back."""
    biller_id, subscriber_no = payment["biller_id"], payment["subscriber_no"] or ""
    if biller_id not in OPERATOR_BY_PREFIX.values():
        due_minor = get_amount_due(biller_id, subscriber_no) - amount_minor
        set_amount_due(subscriber_no, biller_id, max(0, due_minor))
    elif amount_minor > 0:
        credit = {"phone": subscriber_no, "operator_id": biller_id, "amount_minor": amount_minor}
        operator_credits.put(payment["id"], credit)
    else:
        operator_credits.delete(payment["id"])
