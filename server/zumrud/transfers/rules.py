"""The fee and the daily limit of transfers."""

from uuid import UUID

from zumrud.debits.checks import check_debit_allowed
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transactions.service import sum_amounts_today
from zumrud.transfers.errors import TransferLimitExceededError

DAILY_LIMIT_MINOR = 500_000
CARD_FEE_RATE_BP = 100
MIN_CARD_FEE_MINOR = 50
TRANSFER_TYPES = (TransactionType.P2P_OUT, TransactionType.CARD_TRANSFER)


def calculate_transfer_fee(transfer_type: TransactionType, amount_minor: int) -> int:
    if transfer_type == TransactionType.P2P_OUT:
        return 0
    return max(amount_minor * CARD_FEE_RATE_BP // 10_000, MIN_CARD_FEE_MINOR)


def get_remaining_limit(user_id: UUID) -> int:
    return DAILY_LIMIT_MINOR - sum_amounts_today(user_id, TRANSFER_TYPES)


def check_transfer_allowed(draft: Transaction, balance_minor: int) -> None:
    check_debit_allowed(draft.user_id, balance_minor, draft.total_minor)
    remaining_minor = get_remaining_limit(draft.user_id)
    if draft.amount_minor > remaining_minor:
        raise TransferLimitExceededError(remaining_minor=remaining_minor)
