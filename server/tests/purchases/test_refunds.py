from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from tests.support.purchases import (
    build_cleared_purchase,
    build_purchase,
    close_account_and_card,
    list_transactions,
)
from zumrud.bonuses.accrual import get_current_bonus_month
from zumrud.bonuses.models import BonusMonthStatus
from zumrud.database import db
from zumrud.transactions.models import TransactionStatus, TransactionType


def mark_bonus_month_paid(cardholder):
    get_current_bonus_month(cardholder.user.id).status = BonusMonthStatus.PAID
    db.session.commit()


def test_full_refund_reverses_the_purchase(cardholder):
    purchase = build_cleared_purchase(cardholder)

    purchase.refund()

    assert purchase.get_transaction().status == TransactionStatus.REVERSED
    assert cardholder.get_balance() == 10_000


def test_full_refund_takes_back_the_bonuses(cardholder):
    build_cleared_purchase(cardholder).refund()

    bonus_month = get_current_bonus_month(cardholder.user.id)
    assert (bonus_month.cashback_minor, bonus_month.gb_mb) == (0, 0)


def test_refund_refers_to_its_purchase(cardholder):
    purchase = build_cleared_purchase(cardholder)

    purchase.refund(amount_minor=500)

    [refund] = list_transactions(TransactionType.REFUND)
    assert refund.original_id == purchase.get_transaction().id


def test_partial_refund_leaves_the_rate_on_the_remainder(cardholder):
    purchase = build_cleared_purchase(cardholder, 2_000)

    purchase.refund(amount_minor=500)

    transaction = purchase.get_transaction()
    assert (transaction.status, transaction.cashback_minor) == (TransactionStatus.COMPLETED, 75)


def test_partial_refunds_that_total_the_amount_reverse_the_purchase(cardholder):
    purchase = build_cleared_purchase(cardholder, 2_000)

    purchase.refund(amount_minor=500)
    purchase.refund(amount_minor=1_500)

    assert purchase.get_transaction().status == TransactionStatus.REVERSED


def test_refund_of_a_reversed_purchase_is_credited(cardholder):
    purchase = build_cleared_purchase(cardholder)
    purchase.refund()

    purchase.refund(amount_minor=300)

    assert cardholder.get_balance() == 10_300


def test_parallel_deliveries_refund_once(cardholder):
    purchase = build_cleared_purchase(cardholder, 2_000)

    def send_refund():
        return purchase.refund(refund_id="ref_1", amount_minor=500)

    run_in_parallel(send_refund, send_refund)

    assert cardholder.get_balance() == 8_500


def test_refund_debits_cashback_that_was_paid_out(cardholder):
    purchase = build_cleared_purchase(cardholder, 2_000)
    mark_bonus_month_paid(cardholder)

    purchase.refund()

    [refund] = list_transactions(TransactionType.REFUND)
    assert (refund.cashback_debited_minor, cardholder.get_balance()) == (100, 9_900)


def test_notification_explains_debited_cashback(cardholder, sandbox):
    purchase = build_cleared_purchase(cardholder, 2_000)
    mark_bonus_month_paid(cardholder)

    purchase.refund()

    [push] = sandbox.list_records("pushes")
    assert push["body"].endswith("less 1.00\u00a0₼ of cashback already paid.")


def test_refund_reaches_a_frozen_card(cardholder):
    purchase = build_cleared_purchase(cardholder)
    freeze_card(cardholder)

    purchase.refund()

    assert cardholder.get_balance() == 10_000


def test_refund_of_an_unknown_purchase_is_credited(cardholder):
    build_purchase(cardholder, 2_000).refund()

    assert cardholder.get_balance() == 12_000


def test_clearing_after_its_refund_is_reversed_and_earns_nothing(cardholder):
    purchase = build_purchase(cardholder)
    purchase.refund()

    purchase.clear()

    transaction = purchase.get_transaction()
    assert (transaction.status, transaction.cashback_minor) == (TransactionStatus.REVERSED, 0)
    assert cardholder.get_balance() == 10_000


def test_refund_after_closure_posts_to_suspense_and_mails_staff(sent_mails):
    cardholder = build_cardholder(balance_minor=2_000)
    purchase = build_cleared_purchase(cardholder, 2_000)
    close_account_and_card(cardholder)

    purchase.refund()

    [mail] = sent_mails
    assert mail.subject == "Posting to the suspense account"
    assert cardholder.get_balance() == 0
