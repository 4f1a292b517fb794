from datetime import datetime

import time_machine

from tests.support.builders import build_completed_debit
from zumrud.clock import BAKU_TIMEZONE
from zumrud.database import db
from zumrud.debits.postings import reverse_debit
from zumrud.transactions.models import TransactionType
from zumrud.transactions.service import lock_transaction

PAST_MONTH = "2025-12"


def build_past_payment(cardholder, amount_minor, month=PAST_MONTH):
    """Complete a payment at 5% in the middle of `month`."""
    moment = datetime.fromisoformat(f"{month}-15").replace(tzinfo=BAKU_TIMEZONE)
    with time_machine.travel(moment.timestamp()):
        return build_completed_debit(
            cardholder, amount_minor, type=TransactionType.BILL, cashback_rate_bp=500
        )


def reverse_payment(transaction):
    reverse_debit(lock_transaction(transaction), transaction, "provider_refused")
    db.session.commit()


def list_bonus_months(cardholder):
    return cardholder.client.get("/bonuses").json["months"]
