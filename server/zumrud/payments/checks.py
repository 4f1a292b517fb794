"""The refusals of bills and mobile top-ups. Quotes, payments and autopay share them."""

from datetime import datetime

from sqlalchemy import and_, exists, or_, select

from zumrud.billers.limits import check_mobile_amount, check_mobile_daily_limit
from zumrud.billers.models import Biller, BillerMode
from zumrud.billers.service import check_biller_active
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.debits.checks import check_debit_allowed
from zumrud.payments.errors import (
    AmountAboveDueError,
    InvoiceAmountMismatchError,
    NothingDueError,
    PaymentInProgressError,
)
from zumrud.payments.lookups import DueLookup
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import sum_amounts_today


def check_payment(
    draft: Transaction, balance_minor: int, biller: Biller, lookup: DueLookup
) -> None:
    """Raise a `PaymentRefusedError` unless `draft` can be paid."""
    check_biller_active(biller)
    if biller.is_operator:
        check_mobile_amount(draft.amount_minor)
        spent_today_minor = sum_amounts_today(draft.user_id, TransactionType.MOBILE)
        check_mobile_daily_limit(draft.amount_minor, spent_today_minor)
    if biller.has_amount_due:
        check_no_concurrent_payment(draft, lookup.started_at)
        if lookup.due_minor is not None:
            check_amount_due(biller.mode, draft.amount_minor, lookup.due_minor)
    check_debit_allowed(draft.user_id, balance_minor, draft.total_minor)


def check_amount_due(mode: BillerMode, amount_minor: int, due_minor: int) -> None:
    if due_minor == 0:
        raise NothingDueError
    if mode == BillerMode.INVOICE and amount_minor != due_minor:
        raise InvoiceAmountMismatchError(due_minor=due_minor)
    if amount_minor > due_minor:
        raise AmountAboveDueError(due_minor=due_minor)


def check_no_concurrent_payment(draft: Transaction, lookup_started_at: datetime) -> None:
    """The amount due may not reflect a payment that is pending or completed since the lookup."""
    has_concurrent_payment = exists().where(
        Transaction.user_id == draft.user_id,
        Transaction.type == TransactionType.BILL,
        or_(
            Transaction.status == TransactionStatus.PENDING,
            and_(
                Transaction.completed_at > lookup_started_at,
                Transaction.completed_at <= get_current_time(),
            ),
        ),
        Transaction.biller_id == draft.biller_id,
        Transaction.destination == draft.destination,
    )
    if db.session.scalar(select(has_concurrent_payment)):
        raise PaymentInProgressError
