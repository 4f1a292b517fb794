import pytest

from tests.support.builders import build_cardholder


@pytest.fixture
def sender():
    return build_cardholder(balance_minor=10_000)


@pytest.fixture
def recipient():
    return build_cardholder("+994705550177", first_name="Rəşad", last_name="Həsənov")
