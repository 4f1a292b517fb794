"""The fee and the daily limit of transfers."""

from zumrud.debits.checks import check_balance, check_statuses
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transfers.errors import TransferLimitExceededError
from zumrud.transfers.parties import SenderState

DAILY_LIMIT_MINOR = 500_000
CARD_FEE_RATE_BP = 100
MIN_CARD_FEE_MINOR = 50


def calculate_transfer_fee(transfer_type: TransactionType, amount_minor: int) -> int:
    if transfer_type == TransactionType.P2P_OUT:
        return 0
    return max(amount_minor * CARD_FEE_RATE_BP // 10_000, MIN_CARD_FEE_MINOR)


def calculate_remaining_limit(state: SenderState) -> int:
    return DAILY_LIMIT_MINOR - state.sent_today_minor


def check_transfer_allowed(state: SenderState, draft: Transaction, balance_minor: int) -> None:
    check_statuses(state.kyc_status, state.card_status)
    check_balance(balance_minor, draft.total_minor)
    remaining_minor = calculate_remaining_limit(state)
    if draft.amount_minor > remaining_minor:
        raise TransferLimitExceededError(remaining_minor=remaining_minor)
