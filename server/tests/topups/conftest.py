import pytest

from tests.support.bank_cards import post_topup
from tests.support.builders import build_cardholder


@pytest.fixture
def cardholder():
    return build_cardholder()


@pytest.fixture
def pending_id(cardholder):
    """The id of a 50 AZN top-up that waits for 3-D Secure, from a card that is to be saved."""
    return post_topup(cardholder, save_card=True).json["id"]
