import pytest

from tests.support.builders import build_cardholder
from tests.support.payments import import_sample_billers


@pytest.fixture
def cardholder():
    """A cardholder with 100 AZN, and the sample billers to pay."""
    import_sample_billers()
    return build_cardholder(balance_minor=10_000)
