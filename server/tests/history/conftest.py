import pytest

from tests.support.builders import build_cardholder


@pytest.fixture
def cardholder():
    """A cardholder with no transactions. The debit builders let the balance go negative."""
    return build_cardholder()
