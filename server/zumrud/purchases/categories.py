"""The category and the cashback rate of a purchase."""

from dataclasses import dataclass

from zumrud.bonuses.rates import CATEGORY_RATES_BP
from zumrud.purchases.events import Channel, Merchant
from zumrud.transactions.models import CashbackReason, MerchantCategory

LOCAL_COUNTRY = "AZ"

MCCS_BY_CATEGORY = {
    MerchantCategory.SUPERMARKET: "5411 5422 5441 5451 5462 5499",
    MerchantCategory.PHARMACY: "5912",
    MerchantCategory.FUEL: "5541 5542",
    MerchantCategory.AUTO_PARTS: "5531 5532 5533",
    MerchantCategory.MOBILE: "4814",
    MerchantCategory.UTILITY: "4900",
    MerchantCategory.TAXI: "4121",
    MerchantCategory.RESTAURANT: "5812 5813 5814",
    MerchantCategory.PARKING: "7523",
    MerchantCategory.CLOTHING: "5611 5621 5631 5641 5651 5655 5661 5681 5691 5699",
    MerchantCategory.CINEMA: "7832",
    # Cash-like: cash, money transfers, stored value, securities and gambling.
    MerchantCategory.OTHER: (
        "4829 6010 6011 6012 6050 6051 6211 6532 6533 6536 6537 6538 6540 7800 7801 7802 7995 9406"
    ),
}
CATEGORY_BY_MCC = {
    mcc: category for category, mccs in MCCS_BY_CATEGORY.items() for mcc in mccs.split()
}


@dataclass(frozen=True)
class Classification:
    category: MerchantCategory
    rate_bp: int
    cashback_reason: CashbackReason | None = None


def classify_purchase(merchant: Merchant, channel: Channel, partner_rate_bp: int) -> Classification:
    """`partner_rate_bp` is 0 for a merchant that is not a partner."""
    mcc_category = CATEGORY_BY_MCC.get(merchant.mcc, MerchantCategory.OTHER_LOCAL)
    if merchant.country != LOCAL_COUNTRY:
        return Classification(MerchantCategory.OTHER, 0, CashbackReason.FOREIGN)
    if mcc_category == MerchantCategory.OTHER:
        return Classification(MerchantCategory.OTHER, 0, CashbackReason.EXCLUDED)

    category = MerchantCategory.OTHER_LOCAL if channel == Channel.ONLINE else mcc_category
    rate_bp = max(CATEGORY_RATES_BP[category], partner_rate_bp)
    is_reduced = rate_bp < CATEGORY_RATES_BP[mcc_category]
    return Classification(category, rate_bp, CashbackReason.ONLINE if is_reduced else None)
