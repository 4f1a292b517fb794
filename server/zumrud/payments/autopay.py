"""Runs one payee's monthly payment: a utility bill's amount due, or a fixed mobile top-up."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from zumrud.billers.errors import BillerUnavailableError
from zumrud.clock import get_current_time, get_month
from zumrud.database import db
from zumrud.debits.postings import start_debit
from zumrud.ledger.service import LockedAccount, lock_account
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.payees.models import AutopayRun, AutopayStatus, Payee
from zumrud.payees.schedule import schedule_next_run
from zumrud.payments import messages
from zumrud.payments.checks import check_payment
from zumrud.payments.drafts import build_draft
from zumrud.payments.errors import AutopayMaximumExceededError, PaymentInProgressError
from zumrud.payments.lookups import DueLookup, look_up_due
from zumrud.payments.settlement import submit_payment
from zumrud.transactions.errors import PaymentRefusedError
from zumrud.transactions.models import Transaction

# From 09:00 until 21:00, which leaves the user the evening to pay by hand.
RETRY_WINDOW = timedelta(hours=12)
RETRYABLE_ERRORS = (BillerUnavailableError, PaymentInProgressError)


def run_payee_autopay(payee_id: UUID) -> None:
    """Record this month's outcome and pay, if the payee is due. Safe to run in parallel."""
    payee = find_due_payee(payee_id)
    if payee is None:
        return
    lookup = look_up_due(payee.biller, payee.subscriber_no)

    account = lock_account(payee.user_id)
    payee = find_due_payee(payee_id)
    run = start_run(account, payee, lookup) if payee else None
    db.session.commit()

    if payee and run and run.transaction:
        submit_payment(run.transaction)
        notify_autopay_outcome(payee, run)
        db.session.commit()


def find_due_payee(payee_id: UUID) -> Payee | None:
    payee = db.session.get(Payee, payee_id, populate_existing=True)
    if payee and payee.autopay_next_run_at and payee.autopay_next_run_at <= get_current_time():
        return payee
    return None


def start_run(account: LockedAccount, payee: Payee, lookup: DueLookup) -> AutopayRun | None:
    """Save the run with its debit or its refusal. Return None to leave it for a retry."""
    scheduled_at, day, max_minor = (
        payee.autopay_next_run_at,
        payee.autopay_day,
        payee.autopay_max_minor,
    )
    if not (scheduled_at and day and max_minor):
        raise ValueError(f"payee {payee.id} is due, but its schedule is incomplete")
    amount_minor = max_minor if payee.biller.is_operator else lookup.due_minor
    run = AutopayRun(payee_id=payee.id, month=get_month(scheduled_at), amount_minor=amount_minor)
    try:
        if lookup.refusal:
            raise lookup.refusal
        if amount_minor and amount_minor > max_minor:
            raise AutopayMaximumExceededError
        if amount_minor:
            run.transaction = start_autopay_debit(account, payee, lookup, amount_minor)
    except PaymentRefusedError as error:
        if isinstance(error, RETRYABLE_ERRORS) and get_current_time() < scheduled_at + RETRY_WINDOW:
            return None
        run.refusal_code = error.code
        notify_autopay_outcome(payee, run)
    db.session.add(run)
    schedule_next_run(payee, day)
    return run


def start_autopay_debit(
    account: LockedAccount, payee: Payee, lookup: DueLookup, amount_minor: int
) -> Transaction:
    draft = build_draft(payee.user_id, payee.biller, payee.subscriber_no, amount_minor)
    check_payment(draft, account.balance_minor, payee.biller, lookup)
    start_debit(account, draft)
    return draft


def notify_autopay_outcome(payee: Payee, run: AutopayRun) -> None:
    """Notify about a paid or refused run. A pending debit notifies when it settles."""
    amount = Money(run.amount_minor or 0)
    if run.status == AutopayStatus.PAID:
        template = messages.TOP_UP_PAID if payee.biller.is_operator else messages.BILL_PAID
        notify_user(
            payee.user_id, template, run.transaction_id, nickname=payee.nickname, amount=amount
        )
    if run.status == AutopayStatus.NOT_PAID:
        template = messages.TOP_UP_NOT_PAID if payee.biller.is_operator else messages.BILL_NOT_PAID
        body = messages.BODY_BY_REASON.get(run.reason or "", template.body)
        notify_user(
            payee.user_id,
            replace(template, body=body),
            payee.id,
            nickname=payee.nickname,
            amount=amount,
            maximum=Money(payee.autopay_max_minor or 0),
        )
