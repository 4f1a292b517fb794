import pytest

from tests.support.payments import ELECTRICITY_BILL, import_sample_billers


@pytest.fixture(autouse=True)
def billers(app, sandbox):
    import_sample_billers()
    sandbox.run("set_amount_due", **ELECTRICITY_BILL, due_minor=2_000)
