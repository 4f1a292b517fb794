"""What the processor reports about a purchase."""

from dataclasses import dataclass
from enum import StrEnum


class Channel(StrEnum):
    CHIP = "chip"
    CONTACTLESS = "contactless"
    # A website or an app.
    ONLINE = "online"


@dataclass(frozen=True)
class Merchant:
    id: str
    name: str
    # The four-digit merchant category code.
    mcc: str
    # ISO 3166-1 alpha-2.
    country: str


@dataclass(frozen=True)
class PurchaseEvent:
    """An authorization, a clearing or a void. Each is complete, so any can arrive first."""

    purchase_id: str
    card_token: str
    amount_minor: int
    channel: Channel
    merchant: Merchant


@dataclass(frozen=True)
class RefundEvent(PurchaseEvent):
    """`amount_minor` is the refunded amount."""

    refund_id: str
