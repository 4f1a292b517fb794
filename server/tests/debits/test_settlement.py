from datetime import timedelta
from types import SimpleNamespace

import pytest
import time_machine

from tests.support.builders import build_cardholder, build_pending_debit
from zumrud.clock import get_current_time
from zumrud.debits.settlement import poll_debit, settle_debit
from zumrud.debits.tasks import report_stale_payments
from zumrud.providers.outcome import OutcomeStatus, PaymentOutcome
from zumrud.transactions.models import TransactionStatus, TransactionType

SUCCEEDED = PaymentOutcome(OutcomeStatus.SUCCEEDED)
FAILED = PaymentOutcome(OutcomeStatus.FAILED, "unknown_subscriber")
REVERSED = PaymentOutcome(OutcomeStatus.REVERSED)


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=10_000)


@pytest.fixture
def debit(cardholder):
    return build_pending_debit(
        cardholder, 1_000, type=TransactionType.BILL, fee_minor=50, cashback_rate_bp=100
    )


def test_success_grants_cashback(debit):
    settle_debit(debit, SUCCEEDED)

    assert (debit.status, debit.cashback_minor) == (TransactionStatus.COMPLETED, 10)


def test_repeated_failure_returns_amount_and_fee_once(cardholder, debit):
    settle_debit(debit, FAILED)
    settle_debit(debit, FAILED)

    assert cardholder.get_balance() == 10_000


def test_reversal_takes_back_bonuses(debit):
    settle_debit(debit, SUCCEEDED)

    settle_debit(debit, REVERSED)

    assert (debit.cashback_minor, debit.gb_earned_mb) == (0, 0)


def test_success_after_its_reversal_is_ignored(cardholder, debit):
    settle_debit(debit, REVERSED)

    settle_debit(debit, SUCCEEDED)

    assert cardholder.get_balance() == 10_000


def test_late_outcome_notifies_the_user(debit, sandbox):
    settle_debit(debit, FAILED)

    [push] = sandbox.list_records("pushes")
    assert push["body"] == "Bərəkət Market: 10.50\u00a0₼ is back on your balance."


def test_stale_payment_is_mailed_to_staff_once(debit, sent_mails):
    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        report_stale_payments()
        report_stale_payments()

    [mail] = sent_mails
    assert str(debit.id) in mail.body


def build_resending_gateway(send_payment):
    """Return the gateway of a provider that has not seen the payment."""
    return SimpleNamespace(fetch_outcome=lambda transaction: None, send_payment=send_payment)


def test_parallel_poll_cannot_refund_a_payment_that_is_being_sent_again(debit):
    def succeed_after_another_poll(transaction):
        poll_debit(transaction, build_resending_gateway(lambda transaction: FAILED))
        return SUCCEEDED

    poll_debit(debit, build_resending_gateway(succeed_after_another_poll))

    assert debit.status == TransactionStatus.COMPLETED


def test_payment_that_failed_during_the_status_query_is_not_sent_again(debit):
    sent_payments = []
    gateway = SimpleNamespace(
        fetch_outcome=lambda transaction: settle_debit(transaction, FAILED),
        send_payment=lambda transaction: sent_payments.append(transaction) or SUCCEEDED,
    )

    poll_debit(debit, gateway)

    assert sent_payments == []
