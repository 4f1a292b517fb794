import pytest
from sqlalchemy import select

from dev.cardholders import credit_balance
from tests.support.auth import sign_in_by_sms
from tests.support.builders import PASSCODE_APPROVAL, build_cardholder
from tests.support.kyc import build_applicant
from tests.support.tickets import open_ticket
from zumrud.database import db
from zumrud.kyc.models import IdentityDraft
from zumrud.support.models import SupportTicket

OLD_PHONE = "+994501234567"
NEW_PHONE = "+994557654321"


@pytest.fixture(autouse=True)
def cardholder(app):
    return build_cardholder(OLD_PHONE)


@pytest.fixture
def change_phone(app):
    def run_command(old_phone=OLD_PHONE, new_phone=NEW_PHONE):
        result = app.test_cli_runner().invoke(args=["users", "change-phone", old_phone, new_phone])
        db.session.rollback()
        return result

    return run_command


def test_new_number_signs_in_to_the_same_account(cardholder, change_phone):
    change_phone("050 123 45 67", "055 765 43 21")

    response = sign_in_by_sms(NEW_PHONE).post("/auth/unlock", {"approval": PASSCODE_APPROVAL})

    assert response.json["user_id"] == str(cardholder.user.id)


def test_old_number_starts_a_new_account(change_phone):
    change_phone()

    assert sign_in_by_sms(OLD_PHONE).get("/auth/session").json["state"] == "onboarding"


def test_change_revokes_the_sessions(cardholder, change_phone):
    change_phone()

    assert cardholder.client.get("/account").json["details"] == {"reason": "phone_changed"}


def test_number_of_an_unfinished_sign_up_is_taken_over(cardholder, change_phone):
    sign_in_by_sms(NEW_PHONE)

    change_phone()

    assert cardholder.user.phone == NEW_PHONE


def test_unfinished_sign_up_is_signed_out(change_phone):
    unfinished_client = sign_in_by_sms(NEW_PHONE)

    change_phone()

    assert unfinished_client.get("/auth/session").status_code == 401


@pytest.mark.parametrize("model", [IdentityDraft, SupportTicket])
def test_personal_data_of_an_unfinished_sign_up_is_erased(change_phone, model):
    applicant = build_applicant(NEW_PHONE)
    applicant.save_details()
    open_ticket(applicant.client)

    change_phone()

    assert db.session.scalars(select(model)).all() == []


def test_number_of_an_unfinished_sign_up_with_a_balance_is_refused(cardholder, change_phone):
    credit_balance(build_applicant(NEW_PHONE).user, 100)

    change_phone()

    assert cardholder.user.phone == OLD_PHONE


def test_number_of_a_verified_user_is_refused(change_phone):
    build_cardholder(NEW_PHONE)

    assert f"A verified user has NEW_PHONE {NEW_PHONE}" in change_phone().output


@pytest.mark.parametrize(
    ("old_phone", "new_phone", "expected_message"),
    [
        ("+994700000000", NEW_PHONE, "No user has OLD_PHONE +994700000000"),
        (OLD_PHONE, "0124981234", "'0124981234' is not an Azerbaijani mobile number"),
        (OLD_PHONE, "0501234567", f"are both {OLD_PHONE}"),
    ],
)
def test_invalid_numbers_are_reported(change_phone, old_phone, new_phone, expected_message):
    assert expected_message in change_phone(old_phone, new_phone).output
