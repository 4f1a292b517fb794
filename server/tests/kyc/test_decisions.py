from uuid import uuid4

import pytest

from tests.support.clients import run_in_parallel
from tests.support.kyc import (
    build_applicant,
    build_approved_applicant,
    build_pending_applicant,
    build_rejected_applicant,
    build_sms_session,
    list_stored_photos,
)
from tests.support.notifications import list_notification_kinds
from zumrud.cards.errors import KycNotApprovedError
from zumrud.debits.checks import check_debit_allowed

WEBHOOK_PATH = "/webhooks/identity/verification"
NEW_PASSCODE = {"passcode": "482915"}


def get_check_id(sandbox, applicant):
    return sandbox.list_records("identity_checks", user_id=str(applicant.user.id))[0]["id"]


def test_approval_copies_the_details_to_the_user(sandbox):
    user = build_approved_applicant(sandbox).user

    assert (user.full_name, user.personal_code) == ("Aysel Məmmədova", "5KX8M2T")


def test_approval_notifies_the_user(sandbox):
    applicant = build_approved_applicant(sandbox)

    assert list_notification_kinds(applicant.user) == ["verification_approved"]


def test_approval_lets_the_submitting_session_set_the_passcode(sandbox):
    response = build_approved_applicant(sandbox).client.post("/auth/passcode", NEW_PASSCODE)

    assert response.json["state"] == "unlocked"


def test_approval_requires_a_selfie_from_another_session(sandbox):
    applicant = build_pending_applicant()
    second_session = build_sms_session(applicant.user)

    sandbox.run("approve_identity_check", phone=applicant.user.phone)

    assert second_session.get_status()["requires_selfie"] is True


def test_payments_are_locked_while_pending():
    applicant = build_pending_applicant()

    with pytest.raises(KycNotApprovedError):
        check_debit_allowed(applicant.user.id, balance_minor=100, total_minor=100)


def test_rejection_reports_the_reason_and_attempts_left(sandbox):
    status = build_rejected_applicant(sandbox, reason="photo_glare").get_status()

    assert (status["status"], status["reason"]) == ("rejected", "photo_glare")
    assert (status["attempts_left"], status["requires_support"]) == (2, False)


def test_rejection_asks_again_for_the_failed_photo_only(sandbox):
    status = build_rejected_applicant(sandbox, photos="id_back").get_status()

    assert status["photos"] == [
        {"kind": "id_front", "is_uploaded": True, "was_rejected": False},
        {"kind": "id_back", "is_uploaded": False, "was_rejected": True},
        {"kind": "selfie", "is_uploaded": True, "was_rejected": False},
    ]


def test_rejected_photo_is_deleted(sandbox):
    assert len(list_stored_photos(build_rejected_applicant(sandbox).user)) == 2


def test_retaken_photo_can_be_approved(sandbox):
    applicant = build_rejected_applicant(sandbox, photos="id_back")
    applicant.upload_photo("id_back")
    applicant.submit()

    sandbox.run("approve_identity_check", phone=applicant.user.phone)

    assert applicant.get_status()["status"] == "approved"


@pytest.mark.parametrize("rejection", [{"rejection_count": 3}, {"is_final": True}])
def test_third_or_final_rejection_leads_to_support(sandbox, rejection):
    applicant = build_rejected_applicant(sandbox, photos="none", **rejection)

    assert applicant.get_status()["requires_support"] is True
    assert applicant.submit().json["code"] == "support_required"


def test_second_session_starts_over_with_the_same_attempts(sandbox):
    status = build_sms_session(build_rejected_applicant(sandbox).user).get_status()

    assert (status["status"], status["reason"], status["attempts_left"]) == ("none", None, 2)


def test_second_session_is_not_told_the_final_reason(sandbox):
    status = build_sms_session(build_rejected_applicant(sandbox, is_final=True).user).get_status()

    assert (status["requires_support"], status["reason"]) == (True, None)


def test_repeated_rejection_counts_one_attempt(sandbox, anonymous_client):
    applicant = build_rejected_applicant(sandbox)
    result = {"id": get_check_id(sandbox, applicant), "status": "rejected"}

    anonymous_client.post_webhook(WEBHOOK_PATH, result)

    assert applicant.get_status()["attempts_left"] == 2
    assert list_notification_kinds(applicant.user) == ["verification_rejected"]


def test_result_of_an_older_attempt_is_ignored(sandbox, anonymous_client):
    applicant = build_rejected_applicant(sandbox, photos="none")
    older_check_id = get_check_id(sandbox, applicant)
    applicant.submit()

    anonymous_client.post_webhook(WEBHOOK_PATH, {"id": older_check_id, "status": "approved"})

    assert applicant.get_status()["status"] == "pending"


def test_unknown_reason_is_reported_as_declined(sandbox, anonymous_client):
    applicant = build_pending_applicant()
    result = {"id": get_check_id(sandbox, applicant), "status": "rejected", "reason": "hologram"}

    anonymous_client.post_webhook(WEBHOOK_PATH, result)

    assert applicant.get_status()["reason"] == "declined"


def test_webhook_for_an_unknown_check_is_acknowledged(anonymous_client):
    response = anonymous_client.post_webhook(
        WEBHOOK_PATH, {"id": str(uuid4()), "status": "approved"}
    )

    assert response.status_code == 204


def test_unsigned_webhook_is_refused(sandbox, anonymous_client):
    result = {"id": get_check_id(sandbox, build_pending_applicant()), "status": "approved"}

    assert anonymous_client.post(WEBHOOK_PATH, result).json["code"] == "invalid_webhook"


def test_personal_code_of_an_open_account_leads_to_support(sandbox):
    build_approved_applicant(sandbox)

    status = build_approved_applicant(sandbox).get_status()

    assert (status["reason"], status["requires_support"]) == ("personal_code_in_use", True)


def test_personal_code_in_use_is_not_revealed_before_the_check(sandbox):
    build_approved_applicant(sandbox)

    assert build_applicant().save_details().status_code == 200


def test_parallel_approvals_of_one_personal_code_open_one_account(sandbox, anonymous_client):
    first, second = build_pending_applicant(), build_pending_applicant()
    first_result = {"id": get_check_id(sandbox, first), "status": "approved"}
    second_result = {"id": get_check_id(sandbox, second), "status": "approved"}

    run_in_parallel(
        lambda: anonymous_client.post_webhook(WEBHOOK_PATH, first_result),
        lambda: anonymous_client.post_webhook(WEBHOOK_PATH, second_result),
    )

    assert {first.get_status()["status"], second.get_status()["status"]} == {"approved", "rejected"}


def test_withdrawn_approval_locks_payments(sandbox):
    user = build_approved_applicant(sandbox).user

    sandbox.run("withdraw_identity_approval", phone=user.phone)

    with pytest.raises(KycNotApprovedError):
        check_debit_allowed(user.id, balance_minor=100, total_minor=100)


def test_withdrawn_approval_leads_to_support(sandbox):
    applicant = build_approved_applicant(sandbox)

    sandbox.run("withdraw_identity_approval", phone=applicant.user.phone)

    status = applicant.get_status()
    assert (status["reason"], status["requires_support"]) == ("approval_withdrawn", True)


def test_withdrawal_before_the_first_passcode_ends_the_sessions_trust(sandbox):
    applicant = build_approved_applicant(sandbox)

    sandbox.run("withdraw_identity_approval", phone=applicant.user.phone)

    assert applicant.client.get("/auth/session").json["is_trusted"] is False


def test_approval_that_arrives_after_its_withdrawal_is_ignored(sandbox, anonymous_client):
    applicant = build_pending_applicant()
    check_id = get_check_id(sandbox, applicant)
    anonymous_client.post_webhook(WEBHOOK_PATH, {"id": check_id, "status": "withdrawn"})

    anonymous_client.post_webhook(WEBHOOK_PATH, {"id": check_id, "status": "approved"})

    assert applicant.get_status()["status"] == "rejected"
