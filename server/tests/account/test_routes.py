from tests.support.builders import build_cardholder, build_completed_debit


def test_account_shows_the_balance_after_a_purchase():
    cardholder = build_cardholder(balance_minor=30_000)
    build_completed_debit(cardholder, 20_000)

    assert cardholder.client.get("/account").json["balance_minor"] == 10_000


def test_account_shows_this_months_bonuses():
    cardholder = build_cardholder(balance_minor=30_000)
    build_completed_debit(cardholder, 20_000, cashback_rate_bp=500)

    bonuses = cardholder.client.get("/account").json["bonuses"]

    assert (bonuses["cashback_minor"], bonuses["gb_mb"]) == (1_000, 2_000)


def test_account_lists_the_newest_transaction_first():
    cardholder = build_cardholder(balance_minor=30_000)
    build_completed_debit(cardholder, 100)

    transactions = cardholder.client.get("/account").json["recent_transactions"]

    assert [transaction["type"] for transaction in transactions] == ["purchase", "topup_terminal"]
