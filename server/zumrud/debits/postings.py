"""The status changes of a debit, each with its posting. The account must be locked."""

from zumrud.bonuses.accrual import grant_bonuses, revoke_bonuses
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import Entry, LockedAccount, post_entries
from zumrud.settings import get_settings
from zumrud.staff_mail import queue_staff_mail
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import change_status, save_transaction

PROVIDER_ACCOUNTS = {
    TransactionType.BILL: SystemAccount.BILLERS,
    TransactionType.MOBILE: SystemAccount.BILLERS,
    TransactionType.CARD_TRANSFER: SystemAccount.CARD_PAYOUTS,
    TransactionType.PURCHASE: SystemAccount.PROCESSOR,
}


def select_posting_account(
    account: LockedAccount, transaction: Transaction
) -> LockedAccount | SystemAccount:
    """Return `account`, or the suspense account if it is closed, in which case staff get mail."""
    if not account.is_closed:
        return account
    queue_staff_mail(
        get_settings().operations_email,
        "Posting to the suspense account",
        f"Transaction {transaction.id} of closed account {account.id} posted to suspense.",
    )
    return SystemAccount.SUSPENSE


def start_debit(account: LockedAccount, transaction: Transaction) -> None:
    """Save `transaction` as pending, and debit its amount and fee."""
    save_transaction(transaction)
    user_account = select_posting_account(account, transaction)
    post_entries(
        Entry(transaction.id, user_account, -transaction.total_minor),
        Entry(transaction.id, PROVIDER_ACCOUNTS[transaction.type], transaction.amount_minor),
        Entry(transaction.id, SystemAccount.FEES, transaction.fee_minor),
    )


def complete_debit(account: LockedAccount, transaction: Transaction) -> None:
    change_status(transaction, TransactionStatus.COMPLETED)
    if not account.is_closed:
        grant_bonuses(transaction)


def fail_debit(account: LockedAccount, transaction: Transaction, reason: str) -> None:
    change_status(transaction, TransactionStatus.FAILED, reason=reason)
    post_return(account, transaction)


def reverse_debit(account: LockedAccount, transaction: Transaction, reason: str) -> None:
    change_status(transaction, TransactionStatus.REVERSED, reason=reason)
    transaction.cashback_debited_minor = revoke_bonuses(transaction, transaction.amount_minor)
    post_return(account, transaction)


def post_return(account: LockedAccount, transaction: Transaction) -> None:
    returned_minor = transaction.total_minor - transaction.cashback_debited_minor
    post_entries(
        Entry(transaction.id, select_posting_account(account, transaction), returned_minor),
        Entry(transaction.id, PROVIDER_ACCOUNTS[transaction.type], -transaction.amount_minor),
        Entry(transaction.id, SystemAccount.FEES, -transaction.fee_minor),
        Entry(transaction.id, SystemAccount.CASHBACK, transaction.cashback_debited_minor),
    )
