"""The demo cardholder's everyday card purchases. A date always gives the same ones."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import partial
from random import Random

from dev.sandbox.purchases import make_purchase
from dev.seed.timeline import Event
from zumrud.clock import BAKU_TIMEZONE
from zumrud.purchases.events import Channel
from zumrud.transactions.models import MerchantCategory

# `make_purchase` uses a sample merchant of the category for an empty merchant id.
NON_PARTNER = ""


@dataclass(frozen=True)
class PurchasePattern:
    category: MerchantCategory
    merchant_ids: tuple[str, ...]
    count_per_week: float
    amount_range_minor: tuple[int, int]
    hour_range: tuple[int, int]
    channel: Channel = Channel.CONTACTLESS


PATTERNS = [
    PurchasePattern(
        MerchantCategory.SUPERMARKET,
        ("M-BEREKET", "M-BEREKET", "M-SUNBUL", "M-TENDIRCI", NON_PARTNER),
        2.5,
        (900, 5_200),
        (17, 20),
    ),
    PurchasePattern(MerchantCategory.RESTAURANT, ("M-FINCAN",), 1.5, (450, 980), (9, 10)),
    PurchasePattern(
        MerchantCategory.RESTAURANT,
        ("M-SAMOVAR", "M-QUTABCI", NON_PARTNER, NON_PARTNER),
        1.2,
        (1_200, 4_200),
        (13, 19),
    ),
    PurchasePattern(MerchantCategory.FUEL, ("M-XEZRI", NON_PARTNER), 0.8, (2_000, 4_500), (9, 18)),
    PurchasePattern(MerchantCategory.PHARMACY, ("M-SEFA",), 0.5, (600, 3_400), (12, 19)),
    PurchasePattern(
        MerchantCategory.TAXI, ("M-FAYTON", NON_PARTNER), 1.2, (380, 1_100), (9, 22), Channel.ONLINE
    ),
    PurchasePattern(MerchantCategory.CINEMA, ("M-ULDUZ",), 0.3, (1_200, 2_400), (19, 21)),
    PurchasePattern(
        MerchantCategory.CLOTHING, ("M-IPEK", NON_PARTNER), 0.25, (3_500, 9_500), (14, 19)
    ),
    PurchasePattern(
        MerchantCategory.OTHER_LOCAL, ("M-VEREQ", "M-LECEK"), 0.3, (1_100, 3_000), (12, 18)
    ),
]


def generate_purchases(phone: str, day: date) -> Iterator[Event]:
    random = Random(day.isoformat())
    for pattern in PATTERNS:
        if random.random() < pattern.count_per_week / 7:
            local_time = time(random.randint(*pattern.hour_range), random.randrange(60))
            action = partial(
                make_purchase,
                phone,
                amount_minor=random.randrange(*pattern.amount_range_minor, 10),
                category=pattern.category,
                merchant_id=random.choice(pattern.merchant_ids),
                channel=pattern.channel,
            )
            yield Event(datetime.combine(day, local_time, BAKU_TIMEZONE), action)
