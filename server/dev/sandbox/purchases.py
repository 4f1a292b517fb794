"""Controls that play a shop: each sends the processor's webhooks for a purchase."""

from typing import Literal
from uuid import uuid4

from pydantic import PositiveInt
from sqlalchemy import select

from dev.sandbox.controls import Phone, get_api_app, register_control, register_table
from dev.sandbox.processor import get_card_by_phone
from dev.sandbox.providers import send_webhook
from dev.sandbox.store import Collection, Record
from zumrud.database import db
from zumrud.partners.service import find_active_partner
from zumrud.purchases.events import Channel
from zumrud.transactions.models import MerchantCategory, Transaction

# The MCC and the name of an invented merchant that is not a partner.
SAMPLE_MERCHANTS = {
    MerchantCategory.SUPERMARKET: ("5411", "Məhəllə Market"),
    MerchantCategory.PHARMACY: ("5912", "Mərkəzi Aptek"),
    MerchantCategory.FUEL: ("5541", "Magistral Yanacaq"),
    MerchantCategory.AUTO_PARTS: ("5533", "Usta Avto"),
    MerchantCategory.MOBILE: ("4814", "Rabitə Mərkəzi"),
    MerchantCategory.UTILITY: ("4900", "Kommunal Xidmət"),
    MerchantCategory.TAXI: ("4121", "Sarı Taksi"),
    MerchantCategory.RESTAURANT: ("5812", "Qutab Evi"),
    MerchantCategory.PARKING: ("7523", "Bulvar Parkinq"),
    MerchantCategory.CLOTHING: ("5651", "Dəb Butik"),
    MerchantCategory.CINEMA: ("7832", "Yay Kinoteatrı"),
    MerchantCategory.OTHER_LOCAL: ("5942", "Məktəbli Dəftərxana"),
    MerchantCategory.OTHER: ("6051", "Valyuta Mübadiləsi"),
}

purchases = Collection("purchases")
register_table(
    "Cards", purchases, "purchase_id", "phone", "merchant_name", "amount_minor", "status"
)


@register_control("Cards")
def make_purchase(
    phone: Phone,
    amount_minor: PositiveInt,
    category: MerchantCategory = MerchantCategory.SUPERMARKET,
    merchant_id: str = "",
    merchant_name: str = "",
    channel: Channel = Channel.CONTACTLESS,
    is_foreign: bool = False,
    is_authorization_only: bool = False,
) -> Record:
    """Pay with a user's card. A partner's merchant_id (M-BEREKET) sets the category and name."""
    merchant = build_merchant(category, merchant_id, merchant_name, "TR" if is_foreign else "AZ")
    purchase = {
        "purchase_id": f"pur_{uuid4().hex[:12]}",
        "phone": phone,
        "card_token": get_card_by_phone(phone)["token"],
        "amount_minor": amount_minor,
        "refunded_minor": 0,
        "channel": channel,
        "merchant": merchant,
        "merchant_name": merchant["name"],
    }
    decision = send_event("authorizations", purchase)
    status = "authorized" if decision["is_approved"] else "declined"
    purchase = save_purchase(purchase | decision, status)
    if decision["is_approved"] and not is_authorization_only:
        return clear_purchase(purchase["purchase_id"])
    return purchase


@register_control("Cards")
def clear_purchase(purchase_id: str, amount_minor: PositiveInt | None = None) -> Record:
    """Clear a purchase, for its authorized amount unless amount_minor is given."""
    purchase = get_purchase(purchase_id)
    purchase["amount_minor"] = amount_minor or purchase["amount_minor"]
    send_event("clearings", purchase)
    return save_purchase(purchase, "cleared")


@register_control("Cards")
def void_purchase(purchase_id: str) -> Record:
    """Cancel an authorization that has not cleared."""
    purchase = get_purchase(purchase_id)
    if purchase["status"] != "authorized":
        raise ValueError(f"purchase {purchase_id} is {purchase['status']}, not authorized")
    send_event("voids", purchase)
    return save_purchase(purchase, "voided")


@register_control("Cards")
def refund_purchase(purchase_id: str, amount_minor: PositiveInt | None = None) -> Record:
    """Refund amount_minor of a purchase, or all that remains of it."""
    purchase = get_purchase(purchase_id)
    remaining_minor = purchase["amount_minor"] - purchase["refunded_minor"]
    refund_minor = amount_minor or remaining_minor
    if not 0 < refund_minor <= remaining_minor:
        raise ValueError(f"only {remaining_minor} qəpik of purchase {purchase_id} is refundable")
    refund_id = f"ref_{uuid4().hex[:12]}"
    send_event("refunds", purchase | {"refund_id": refund_id, "amount_minor": refund_minor})
    purchase["refunded_minor"] += refund_minor
    purchase["refund_transaction_id"] = get_transaction_id(refund_id)
    return save_purchase(purchase, "refunded" if refund_minor == remaining_minor else "cleared")


def build_merchant(category: MerchantCategory, merchant_id: str, name: str, country: str) -> Record:
    with get_api_app().app_context():
        partner = find_active_partner(merchant_id)
    mcc, sample_name = SAMPLE_MERCHANTS[partner.category if partner else category]
    return {
        "id": merchant_id or f"SAMPLE-{mcc}",
        "name": name or (partner.name if partner else sample_name),
        "mcc": mcc,
        "country": country,
    }


def get_purchase(purchase_id: str) -> Record:
    if purchase := purchases.get(purchase_id):
        return purchase
    raise ValueError(f"no purchase has purchase_id {purchase_id}")


def save_purchase(purchase: Record, status: str) -> Record:
    changes = {"status": status, "transaction_id": get_transaction_id(purchase["purchase_id"])}
    return purchases.put(purchase["purchase_id"], purchase | changes)


def get_transaction_id(provider_reference: str) -> str:
    """Return the API's id for a processor id, so that a caller can open the receipt."""
    query = select(Transaction.id).filter_by(provider_reference=provider_reference)
    with get_api_app().app_context():
        return str(db.session.scalars(query).one())


def send_event(
    kind: Literal["authorizations", "clearings", "voids", "refunds"], purchase: Record
) -> Record:
    response = send_webhook(f"/webhooks/processor/{kind}", purchase)
    if response.is_error:
        raise ValueError(f"the API answered {response.status_code}: {response.text}")
    return response.json() if response.content else {}
