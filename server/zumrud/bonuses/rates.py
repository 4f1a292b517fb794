"""Bonus arithmetic. Rates are integer basis points (bp): 500 is 5%."""

from zumrud.transactions.models import MerchantCategory

CASHBACK_CAP_MINOR = 10_000
DATA_CAP_MB = 10_240
DATA_STEP_MINOR = 1_000
DATA_STEP_MB = 100

STANDARD_RATE_BP = 100
CATEGORY_RATES_BP = dict.fromkeys(MerchantCategory, STANDARD_RATE_BP) | {
    MerchantCategory.SUPERMARKET: 500,
    MerchantCategory.PHARMACY: 500,
    MerchantCategory.FUEL: 500,
    MerchantCategory.AUTO_PARTS: 500,
    MerchantCategory.OTHER: 0,
}


def calculate_cashback(amount_minor: int, rate_bp: int) -> int:
    return amount_minor * rate_bp // 10_000


def calculate_data_mb(month_spend_minor: int) -> int:
    return min(month_spend_minor // DATA_STEP_MINOR * DATA_STEP_MB, DATA_CAP_MB)
