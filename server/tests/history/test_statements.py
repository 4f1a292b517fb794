import pytest

from tests.support.builders import build_cardholder, build_completed_debit, build_pending_debit
from tests.support.history import build_credit, build_purchases, fail_payment, travel_to
from zumrud.history import statements
from zumrud.transactions.models import TransactionType


@pytest.fixture
def three_months(cardholder):
    """A card transfer from the last minute of November fails in December."""
    with travel_to("2026-10-05T10:00Z"):
        build_credit(cardholder, 10_000)
    with travel_to("2026-11-02T10:00Z"):
        build_credit(cardholder, 2_500)
        build_completed_debit(cardholder, 1_000)
    with travel_to("2026-11-30T19:59Z"):
        transfer = build_pending_debit(
            cardholder, 4_000, type=TransactionType.CARD_TRANSFER, fee_minor=50
        )
    with travel_to("2026-11-30T20:00Z"):
        fail_payment(transfer)


def get_statement(cardholder, month):
    return cardholder.client.get("/transactions/statement", month=month).json


@pytest.mark.usefixtures("three_months")
@pytest.mark.parametrize(
    ("month", "expected_totals"),
    [
        ("2026-09", (0, 0, 0, 0)),
        ("2026-10", (0, 10_000, 0, 10_000)),
        ("2026-11", (10_000, 2_500, 5_050, 7_450)),
        ("2026-12", (7_450, 4_050, 0, 11_500)),
        ("2027-01", (11_500, 0, 0, 11_500)),
    ],
)
def test_statement_totals_carry_from_month_to_month(cardholder, month, expected_totals):
    statement = get_statement(cardholder, month)

    names = ["opening_balance_minor", "credits_minor", "debits_minor", "closing_balance_minor"]
    assert tuple(statement[name] for name in names) == expected_totals


@pytest.mark.usefixtures("three_months")
def test_rows_show_the_running_balance_oldest_first(cardholder):
    rows = get_statement(cardholder, "2026-11")["rows"]

    assert [(row["amount_minor"], row["balance_minor"]) for row in rows] == [
        (2_500, 12_500),
        (-1_000, 11_500),
        (-4_050, 7_450),
    ]


@pytest.mark.usefixtures("three_months")
def test_payment_returned_in_a_later_month_is_a_return_row_there(cardholder):
    [row] = get_statement(cardholder, "2026-12")["rows"]

    assert (row["transaction"]["type"], row["is_return"]) == ("card_transfer", True)


@pytest.mark.parametrize(
    ("month", "expected_period"),
    [("2026-02", ("2026-02-01", "2026-02-28")), ("2026-11", ("2026-11-01", "2026-11-10"))],
)
def test_period_ends_with_the_month_or_today(month, expected_period):
    with travel_to("2026-11-10T10:00Z"):
        statement = get_statement(build_cardholder(), month)

    assert (statement["start_date"], statement["end_date"]) == expected_period


def test_statement_names_the_holder(cardholder):
    assert get_statement(cardholder, "2026-11")["holder_name"] == "Aysel Məmmədova"


@pytest.mark.parametrize(("row_count", "expected_code"), [(2, None), (3, "statement_too_large")])
def test_statement_over_the_row_limit_is_refused(cardholder, monkeypatch, row_count, expected_code):
    monkeypatch.setattr(statements, "MAX_ROW_COUNT", 2)
    with travel_to("2026-11-02T10:00Z"):
        build_purchases(cardholder, row_count)

    assert get_statement(cardholder, "2026-11").get("code") == expected_code


def test_statement_requires_a_month(cardholder):
    assert cardholder.client.get("/transactions/statement").status_code == 422
