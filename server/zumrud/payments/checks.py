"""The refusals of bills and mobile top-ups. Quotes, payments and autopay share them."""

from sqlalchemy import exists, select

from zumrud.billers.limits import check_mobile_amount, check_mobile_daily_limit
from zumrud.billers.models import Biller, BillerMode
from zumrud.billers.service import check_biller_active
from zumrud.database import db
from zumrud.debits.checks import check_debit_allowed
from zumrud.payments.errors import (
    AmountAboveDueError,
    InvoiceAmountMismatchError,
    NothingDueError,
    PaymentInProgressError,
)
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import sum_amounts_today


def check_payment(
    draft: Transaction, balance_minor: int, biller: Biller, due_minor: int | None
) -> None:
    """Raise a `PaymentRefusedError` unless `draft` can be paid. `due_minor` is None if unknown."""
    check_biller_active(biller)
    if biller.is_operator:
        check_mobile_amount(draft.amount_minor)
        spent_today_minor = sum_amounts_today(draft.user_id, [TransactionType.MOBILE])
        check_mobile_daily_limit(draft.amount_minor, spent_today_minor)
    if biller.has_amount_due:
        check_no_pending_payment(draft)
        if due_minor is not None:
            check_amount_due(biller.mode, draft.amount_minor, due_minor)
    check_debit_allowed(draft.user_id, balance_minor, draft.total_minor)


def check_amount_due(mode: BillerMode, amount_minor: int, due_minor: int) -> None:
    if due_minor == 0:
        raise NothingDueError
    if mode == BillerMode.INVOICE and amount_minor != due_minor:
        raise InvoiceAmountMismatchError(due_minor=due_minor)
    if amount_minor > due_minor:
        raise AmountAboveDueError(due_minor=due_minor)


def check_no_pending_payment(draft: Transaction) -> None:
    """A biller's amount due still includes a pending payment, so it could be paid twice."""
    has_pending_payment = exists().where(
        Transaction.user_id == draft.user_id,
        Transaction.type == TransactionType.BILL,
        Transaction.status == TransactionStatus.PENDING,
        Transaction.biller_id == draft.biller_id,
        Transaction.destination == draft.destination,
    )
    if db.session.scalar(select(has_pending_payment)):
        raise PaymentInProgressError
