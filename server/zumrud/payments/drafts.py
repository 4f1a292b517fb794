from uuid import UUID

from zumrud.billers.models import Biller, BillerCategory
from zumrud.bonuses.rates import CATEGORY_RATES_BP
from zumrud.payees.service import find_payee
from zumrud.phone_numbers import format_phone_number
from zumrud.transactions.models import MerchantCategory, Transaction, TransactionType

MERCHANT_CATEGORIES = dict.fromkeys(BillerCategory, MerchantCategory.OTHER_LOCAL) | {
    BillerCategory.MOBILE: MerchantCategory.MOBILE,
    BillerCategory.UTILITIES: MerchantCategory.UTILITY,
    BillerCategory.PARKING: MerchantCategory.PARKING,
}


def build_draft(
    user_id: UUID, biller: Biller, subscriber_no: str | None, amount_minor: int
) -> Transaction:
    """Return the unsaved transaction of a bill payment or a mobile top-up."""
    merchant_category = MERCHANT_CATEGORIES[biller.category]
    return Transaction(
        user_id=user_id,
        type=TransactionType.MOBILE if biller.is_operator else TransactionType.BILL,
        amount_minor=amount_minor,
        counterparty=select_counterparty(user_id, biller, subscriber_no),
        destination=subscriber_no,
        biller_id=biller.id,
        biller_category=biller.category,
        merchant_category=merchant_category,
        cashback_rate_bp=CATEGORY_RATES_BP[merchant_category],
    )


def select_counterparty(user_id: UUID, biller: Biller, subscriber_no: str | None) -> str:
    if not (biller.is_operator and subscriber_no):
        return biller.name
    payee = find_payee(user_id, biller, subscriber_no)
    return payee.nickname if payee else format_phone_number(subscriber_no)
