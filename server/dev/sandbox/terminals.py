"""A control that plays the terminal network."""

from uuid import uuid4

from dev.sandbox.controls import register_control, register_table
from dev.sandbox.providers import send_webhook
from dev.sandbox.store import Collection, Record

cash_receipts = Collection("cash_receipts")
register_table("Terminals", cash_receipts, "receipt_id", "terminal_id", "phone", "amount_minor")


@register_control("Terminals")
def pay_cash_in(
    phone: str, amount_minor: int, terminal_id: str = "T-1001", receipt_id: str = ""
) -> Record:
    """Pay cash in at a terminal. An earlier receipt_id repeats that delivery."""
    payer_input = {"phone": phone, "amount_minor": amount_minor}
    validation = send_webhook("/webhooks/terminals/validations", payer_input)
    if validation.is_error:
        raise ValueError(f"the API refused the cash with {validation.json()['code']}")

    receipt_id = receipt_id or f"rcp_{uuid4().hex[:12]}"
    receipt = {"receipt_id": receipt_id, "terminal_id": terminal_id, **validation.json()}
    response = send_webhook("/webhooks/terminals/cash-ins", receipt | payer_input)
    if response.is_error:
        raise ValueError(f"the API refused the receipt with {response.json()['code']}")
    return cash_receipts.put(receipt_id, receipt | payer_input)
