import pytest
import time_machine
from sqlalchemy import select

from dev.seed.demo import DEMO_PHONE
from dev.seed.main import seed_database
from zumrud.database import db
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.users.models import User


# The second moment is just after midnight in Baku, on the first day of a month.
@pytest.mark.parametrize("now", ["2027-01-10T10:00+00:00", "2027-02-28T20:30+00:00"])
def test_seed_has_every_transaction_type_and_one_decline(apps, now):
    with time_machine.travel(now):
        seed_database(apps)

    user = db.session.scalars(select(User).filter_by(phone=DEMO_PHONE)).one()
    transactions = db.session.scalars(select(Transaction).filter_by(user_id=user.id)).all()
    failure_reasons = [transaction.failure_reason for transaction in transactions]
    assert {transaction.type for transaction in transactions} == set(TransactionType)
    assert list(filter(None, failure_reasons)) == ["online_disabled"]
