import pytest

from tests.support.builders import build_cardholder


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=10_000)
