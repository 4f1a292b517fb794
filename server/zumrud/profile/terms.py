"""The terms page. Its figures come from the constants that enforce them."""

from typing import Any

from zumrud.auth.service import TERMS_VERSION
from zumrud.billers import limits as mobile_limits
from zumrud.bonuses import rates
from zumrud.localization import Language, Money
from zumrud.profile import messages
from zumrud.topups import limits as topup_limits
from zumrud.transactions.models import MerchantCategory
from zumrud.transfers import rules as transfer_rules


def format_rate(rate_bp: int) -> str:
    return f"{rate_bp / 100:g}%"


TERMS_PARAMETERS = {
    "version": TERMS_VERSION,
    "min_topup": Money(topup_limits.MIN_TOPUP_MINOR),
    "max_topup": Money(topup_limits.MAX_TOPUP_MINOR),
    "card_fee_rate": format_rate(transfer_rules.CARD_FEE_RATE_BP),
    "min_card_fee": Money(transfer_rules.MIN_CARD_FEE_MINOR),
    "daily_transfer_limit": Money(transfer_rules.DAILY_LIMIT_MINOR),
    "min_mobile": Money(mobile_limits.MIN_MOBILE_AMOUNT_MINOR),
    "max_mobile": Money(mobile_limits.MAX_MOBILE_AMOUNT_MINOR),
    "daily_mobile_limit": Money(mobile_limits.MOBILE_DAILY_LIMIT_MINOR),
    "high_rate": format_rate(rates.CATEGORY_RATES_BP[MerchantCategory.SUPERMARKET]),
    "standard_rate": format_rate(rates.STANDARD_RATE_BP),
    "cashback_cap": Money(rates.CASHBACK_CAP_MINOR),
    "data_step_mb": rates.DATA_STEP_MB,
    "data_step": Money(rates.DATA_STEP_MINOR),
    "data_cap_gb": rates.DATA_CAP_MB // 1024,
}


def build_terms_context(language: Language) -> dict[str, Any]:
    return {
        "language": language,
        "languages": list(Language),
        "terms": messages,
        "render_text": lambda text: text.render(language, **TERMS_PARAMETERS),
    }
