"""Cash top-ups. The network validates number and amount, takes the cash, then reports it."""

from uuid import UUID

from sqlalchemy import select

from zumrud.database import db
from zumrud.debits.postings import select_posting_account
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import Entry, lock_account, post_entries
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.phone_numbers import normalize_phone_number
from zumrud.terminals.errors import (
    CashInAmountOutOfRangeError,
    CashInRecipientNotFoundError,
    ReceiptIdReusedError,
)
from zumrud.terminals.messages import CASH_RECEIVED
from zumrud.terminals.models import Terminal
from zumrud.topups.limits import AMOUNT_LIMITS, MAX_TOPUP_MINOR, MIN_TOPUP_MINOR
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import change_status
from zumrud.users.models import KycStatus, User


def validate_cash_in(phone: str, amount_minor: int) -> User:
    """Return the user who would receive the cash, or raise the reason to refuse it."""
    if not MIN_TOPUP_MINOR <= amount_minor <= MAX_TOPUP_MINOR:
        raise CashInAmountOutOfRangeError(**AMOUNT_LIMITS)
    normalized_phone = normalize_phone_number(phone)
    query = select(User).filter_by(phone=normalized_phone, kyc_status=KycStatus.APPROVED)
    if normalized_phone and (recipient := db.session.scalar(query)):
        return recipient
    raise CashInRecipientNotFoundError


def credit_cash_in(
    receipt_id: str, terminal_id: str, recipient_id: UUID, amount_minor: int
) -> None:
    """Credit a receipt once. The cash is taken, so the recipient is not validated again."""
    if db.session.get(User, recipient_id) is None:
        raise CashInRecipientNotFoundError
    account = lock_account(recipient_id)
    if credited_topup := find_topup_by_receipt(receipt_id):
        if (credited_topup.user_id, credited_topup.amount_minor) != (recipient_id, amount_minor):
            raise ReceiptIdReusedError
        return

    # A new terminal can take cash before the catalog lists it.
    terminal = db.session.get(Terminal, terminal_id)
    topup = Transaction(
        user_id=recipient_id,
        type=TransactionType.TOPUP_TERMINAL,
        amount_minor=amount_minor,
        counterparty=terminal.name if terminal else terminal_id,
        provider_reference=receipt_id,
    )
    change_status(topup, TransactionStatus.COMPLETED)
    post_entries(
        Entry(topup.id, select_posting_account(account, topup), amount_minor),
        Entry(topup.id, SystemAccount.TERMINALS, -amount_minor),
    )
    notify_user(recipient_id, CASH_RECEIVED, topup.id, amount=Money(amount_minor))
    db.session.commit()


def find_topup_by_receipt(receipt_id: str) -> Transaction | None:
    query = select(Transaction).filter_by(
        type=TransactionType.TOPUP_TERMINAL, provider_reference=receipt_id
    )
    return db.session.scalar(query)
