from functools import partial

from dev.cardholders import credit_balance
from tests.support.auth import sign_in_by_sms
from tests.support.bank_cards import pay_user, save_topup_card
from tests.support.builders import (
    WRONG_PASSCODE_APPROVAL,
    build_cardholder,
    build_completed_debit,
    build_pending_debit,
    freeze_card,
)
from tests.support.clients import run_in_parallel
from tests.support.payments import import_sample_billers, save_payee, set_autopay, top_up_mobile
from tests.support.tickets import list_ticket_ids, open_ticket, reply_as_agent
from zumrud.database import db

CLOSURE_PATH = "/account/closure"
RETAINED_USER_COLUMNS = {
    "closed_at",
    "created_at",
    "id",
    "kyc_status",
    "language",
    "terms_version",
}


def close_account(cardholder):
    return cardholder.client.post(CLOSURE_PATH, {"approval": cardholder.approval})


def build_cardholder_with_bonuses():
    cardholder = build_cardholder(balance_minor=20_000)
    build_completed_debit(cardholder, 20_000, cashback_rate_bp=500)
    return cardholder


def list_tables_with_rows(user_id):
    return {
        table.name
        for table in db.metadata.sorted_tables
        if "user_id" in table.c
        and db.session.execute(table.select().filter_by(user_id=user_id)).first()
    }


def test_one_qapik_blocks_closure():
    response = close_account(build_cardholder(balance_minor=1))

    assert response.json["details"] == {"blockers": ["positive_balance"]}


def test_negative_balance_blocks_closure():
    cardholder = build_cardholder()
    build_completed_debit(cardholder, 1)

    assert close_account(cardholder).json["details"] == {"blockers": ["negative_balance"]}


def test_pending_transaction_blocks_closure():
    cardholder = build_cardholder(balance_minor=500)
    build_pending_debit(cardholder, 500)

    assert close_account(cardholder).json["details"] == {"blockers": ["pending_transactions"]}


def test_credit_after_the_preview_blocks_closure():
    cardholder = build_cardholder()
    cardholder.client.get(CLOSURE_PATH)
    credit_balance(cardholder.user, 100)

    assert close_account(cardholder).json["code"] == "closure_blocked"


def test_preview_shows_the_forfeited_bonuses():
    preview = build_cardholder_with_bonuses().client.get(CLOSURE_PATH).json

    assert preview == {
        "blockers": [],
        "balance_minor": 0,
        "pending_transaction_count": 0,
        "forfeited_cashback_minor": 1_000,
        "forfeited_gb_mb": 2_000,
    }


def test_closure_needs_approval():
    response = build_cardholder().client.post(CLOSURE_PATH, {"approval": WRONG_PASSCODE_APPROVAL})

    assert response.json["code"] == "wrong_passcode"


def test_frozen_card_does_not_block_closure():
    cardholder = build_cardholder()
    freeze_card(cardholder)

    assert close_account(cardholder).status_code == 204


def test_closure_closes_the_card_at_the_processor(sandbox):
    close_account(build_cardholder())

    assert sandbox.list_records("issued_cards")[0]["status"] == "closed"


def test_closure_ends_every_session():
    cardholder = build_cardholder()
    other_client = sign_in_by_sms(cardholder.user.phone)

    close_account(cardholder)

    assert cardholder.client.get("/auth/session").json["details"] == {"reason": "account_closed"}
    assert other_client.get("/auth/session").json["details"] == {"reason": "account_closed"}


def test_closure_clears_every_identifying_column():
    cardholder = build_cardholder(findable=True)

    close_account(cardholder)

    get_value = partial(getattr, cardholder.user)
    assert set(filter(get_value, cardholder.user.__table__.c.keys())) == RETAINED_USER_COLUMNS


def test_closure_keeps_only_financial_records():
    import_sample_billers()
    cardholder = build_cardholder()
    save_topup_card(cardholder)
    set_autopay(cardholder, save_payee(cardholder).json["id"])
    top_up_mobile(cardholder, 5_000)
    reply_as_agent(open_ticket(cardholder.client))

    close_account(cardholder)

    expected_tables = {"accounts", "bonus_months", "cards", "sessions", "transactions"}
    assert list_tables_with_rows(cardholder.user.id) == expected_tables


def test_number_signs_up_again_as_a_new_user():
    cardholder = build_cardholder()
    phone = cardholder.user.phone
    open_ticket(cardholder.client)
    close_account(cardholder)

    client = sign_in_by_sms(phone)

    assert client.get("/auth/session").json["state"] == "onboarding"
    assert list_ticket_ids(client) == []


def test_forfeited_cashback_is_not_paid_out(sandbox):
    cardholder = build_cardholder_with_bonuses()
    close_account(cardholder)

    sandbox.run("run_job", job="pay_bonuses", at="2099-01-01T09:00+04:00")

    assert cardholder.get_balance() == 0


def test_closure_and_an_incoming_transfer_do_not_both_succeed():
    cardholder, sender = build_cardholder(), build_cardholder(balance_minor=100)
    body = sender.build_payment(100, recipient_id=str(cardholder.user.id))

    responses = run_in_parallel(
        partial(close_account, cardholder), partial(sender.client.post, "/transfers", body)
    )

    assert sum(response.status_code < 300 for response in responses) == 1


def test_sending_the_last_qapik_unblocks_closure():
    cardholder = build_cardholder(balance_minor=1)
    pay_user(cardholder, build_cardholder(), 1)

    assert close_account(cardholder).status_code == 204
