import pytest

from tests.support.builders import build_cardholder
from zumrud.batches import isolate_failure
from zumrud.database import db
from zumrud.providers.client import ProviderUnavailableError


@pytest.mark.parametrize("error", [ValueError(), ProviderUnavailableError()])
def test_next_commit_saves_nothing_of_a_failed_row(error):
    user = build_cardholder(findable=False).user

    with isolate_failure("Row 1"):
        user.findable = True
        raise error
    db.session.commit()

    assert not user.findable


def test_failure_is_logged_with_its_row(caplog):
    with isolate_failure("Row 1"):
        raise ValueError

    assert caplog.messages == ["Row 1 failed"]
