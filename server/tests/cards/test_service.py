import pytest

from tests.support.builders import build_cardholder
from tests.support.purchases import close_account_and_card
from zumrud.cards.models import CardStatus
from zumrud.cards.service import find_card, find_card_by_number, issue_card
from zumrud.cards.tasks import close_cards_at_processor
from zumrud.database import db
from zumrud.ledger.service import close_account, lock_account


@pytest.fixture
def cardholder():
    return build_cardholder()


def test_own_card_is_found_by_number(cardholder, sandbox):
    card_number = sandbox.run("get_card_details", phone=cardholder.user.phone)["card_number"]

    assert find_card_by_number(card_number).user_id == cardholder.user.id


def test_unissued_number_in_our_bin_is_not_found():
    assert find_card_by_number("4000001200000007") is None


def test_number_outside_our_bin_is_not_sent_to_the_processor(sandbox):
    sandbox.run("set_fault", target="processor", mode="server_error")

    assert find_card_by_number("4111111111111111") is None


def test_closure_reaches_the_processor(cardholder, sandbox):
    close_account_and_card(cardholder)

    assert sandbox.list_records("issued_cards")[0]["status"] == "closed"


def test_card_closes_while_the_processor_is_down(cardholder, sandbox):
    sandbox.run("set_fault", target="processor", mode="server_error")

    close_account_and_card(cardholder)

    assert find_card(cardholder.user.id).status == CardStatus.CLOSED


def test_closure_is_sent_again_after_an_outage(cardholder, sandbox):
    sandbox.run("set_fault", target="processor", mode="server_error")
    close_account_and_card(cardholder)
    sandbox.run("clear_faults")

    close_cards_at_processor()

    assert sandbox.list_records("issued_cards")[0]["status"] == "closed"


def test_closure_erases_the_holder_name(cardholder):
    close_account_and_card(cardholder)

    assert find_card(cardholder.user.id).holder_name == ""


def test_issuing_again_returns_the_card_while_the_processor_is_down(cardholder, sandbox):
    sandbox.run("set_fault", target="processor", mode="server_error")

    assert cardholder.client.post("/card").status_code == 200


def test_card_that_is_issued_during_a_closure_is_closed(cardholder):
    db.session.delete(find_card(cardholder.user.id))
    close_account(lock_account(cardholder.user.id))
    db.session.commit()

    assert issue_card(cardholder.user).status == CardStatus.CLOSED
