from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.builders import build_cardholder, build_completed_debit
from tests.support.interleaving import wait_until_blocked
from zumrud.database import db
from zumrud.debits.postings import start_debit
from zumrud.ledger.service import lock_account
from zumrud.transactions.models import Transaction, TransactionType


def test_transaction_is_found_by_id(cardholder):
    transaction = build_completed_debit(cardholder, 100)

    response = cardholder.client.get(f"/transactions/{transaction.id}")

    assert response.json["reference"] == transaction.reference


def test_transaction_of_another_user_is_not_found(cardholder):
    transaction = build_completed_debit(build_cardholder(), 100)

    assert cardholder.client.get(f"/transactions/{transaction.id}").status_code == 404


def test_transaction_is_found_by_idempotency_key(cardholder):
    transaction = build_completed_debit(cardholder, 100, idempotency_key=uuid4())

    response = cardholder.client.get(f"/transactions/by-key/{transaction.idempotency_key}")

    assert response.json["id"] == str(transaction.id)


def test_idempotency_key_of_another_user_is_not_found(cardholder):
    transaction = build_completed_debit(build_cardholder(), 100, idempotency_key=uuid4())

    response = cardholder.client.get(f"/transactions/by-key/{transaction.idempotency_key}")

    assert response.status_code == 404


def test_lookup_by_key_waits_for_a_payment_that_is_being_posted(cardholder):
    draft = Transaction(
        user_id=cardholder.user.id,
        type=TransactionType.BILL,
        amount_minor=100,
        counterparty="Azərsu",
        idempotency_key=uuid4(),
    )
    start_debit(lock_account(cardholder.user.id), draft)

    with ThreadPoolExecutor() as executor:
        path = f"/transactions/by-key/{draft.idempotency_key}"
        lookup = executor.submit(cardholder.client.get, path)
        wait_until_blocked(lookup)
        db.session.commit()

    assert lookup.result().json["id"] == str(draft.id)
