import pytest
import time_machine

from tests.support.builders import build_cardholder, freeze_card
from tests.support.clients import run_in_parallel
from tests.support.purchases import (
    build_cleared_purchase,
    build_purchase,
    close_account_and_card,
    list_transactions,
)
from zumrud.database import db
from zumrud.partners.models import Partner
from zumrud.transactions.models import MerchantCategory, TransactionStatus, TransactionType


def build_partner(is_active=True):
    partner = Partner(
        merchant_id="M-PARTNER",
        name="Bərəkət Market",
        category=MerchantCategory.SUPERMARKET,
        cashback_rate_bp=700,
        is_active=is_active,
    )
    db.session.add(partner)
    db.session.commit()
    return partner


def test_supermarket_purchase_earns_cashback_and_data():
    cardholder = build_cardholder(balance_minor=20_000)

    transaction = build_cleared_purchase(cardholder, 20_000).get_transaction()

    assert (transaction.cashback_minor, transaction.gb_earned_mb) == (1_000, 2_000)


@pytest.mark.parametrize(
    ("cleared_minor", "expected_balance_minor", "expected_cashback_minor"),
    [(1_200, 8_800, 60), (2_400, 7_600, 120), (12_000, -2_000, 600)],
)
def test_cleared_amount_replaces_the_authorized_one(
    cardholder, cleared_minor, expected_balance_minor, expected_cashback_minor
):
    purchase = build_purchase(cardholder, 2_000)
    purchase.authorize()

    purchase.clear(amount_minor=cleared_minor)

    assert cardholder.get_balance() == expected_balance_minor
    assert purchase.get_transaction().cashback_minor == expected_cashback_minor


def test_clearing_without_authorization_posts_on_a_frozen_card(cardholder):
    freeze_card(cardholder)

    build_purchase(cardholder, 2_000).clear()

    assert cardholder.get_balance() == 8_000


def test_negative_balance_blocks_spending(cardholder):
    build_purchase(cardholder, 10_001).clear()

    response = build_purchase(cardholder, 1).authorize()

    assert response.json["decline_reason"] == "insufficient_balance"


def test_parallel_deliveries_clear_once(cardholder):
    purchase = build_purchase(cardholder, 2_000)

    run_in_parallel(purchase.clear, purchase.clear, purchase.authorize)

    assert (cardholder.get_balance(), purchase.get_transaction().cashback_minor) == (8_000, 100)


def test_authorization_after_its_clearing_debits_nothing_more(cardholder):
    purchase = build_purchase(cardholder, 2_000)
    purchase.clear()

    purchase.authorize()

    assert cardholder.get_balance() == 8_000


def test_clearing_after_a_void_posts_once_as_a_new_transaction(cardholder):
    purchase = build_purchase(cardholder, 2_000)
    purchase.authorize()
    purchase.void()

    purchase.clear()
    purchase.clear()

    statuses = [purchase.status for purchase in list_transactions(TransactionType.PURCHASE)]
    assert statuses == [TransactionStatus.FAILED, TransactionStatus.COMPLETED]
    assert cardholder.get_balance() == 8_000


def test_clearing_after_closure_posts_to_suspense_and_mails_staff(sent_mails):
    cardholder = build_cardholder()
    close_account_and_card(cardholder)
    purchase = build_purchase(cardholder)

    purchase.clear()

    [mail] = sent_mails
    assert str(purchase.get_transaction().id) in mail.body
    assert cardholder.get_balance() == 0


def test_purchase_earns_in_the_baku_month_of_its_clearing(cardholder):
    purchase = build_purchase(cardholder)
    with time_machine.travel("2027-01-31T10:00+00:00"):
        purchase.authorize()

    with time_machine.travel("2027-01-31T20:30+00:00"):
        purchase.clear()

    assert purchase.get_transaction().bonus_month == "2027-02"


def test_partner_is_matched_by_merchant_id(cardholder):
    partner = build_partner()

    transaction = build_cleared_purchase(
        cardholder, id="M-PARTNER", name="BRK 12"
    ).get_transaction()

    assert (transaction.partner_id, transaction.counterparty) == (partner.id, partner.name)
    assert transaction.cashback_rate_bp == 700


def test_partner_is_not_matched_by_name(cardholder):
    partner = build_partner()

    transaction = build_cleared_purchase(cardholder, name=partner.name).get_transaction()

    assert (transaction.partner_id, transaction.cashback_rate_bp) == (None, 500)


def test_former_partner_earns_the_category_rate(cardholder):
    build_partner(is_active=False)

    transaction = build_cleared_purchase(cardholder, id="M-PARTNER").get_transaction()

    assert transaction.cashback_rate_bp == 500


def test_foreign_purchase_earns_no_data(cardholder):
    transaction = build_cleared_purchase(cardholder, country="TR").get_transaction()

    assert (transaction.cashback_minor, transaction.gb_earned_mb) == (0, 0)
