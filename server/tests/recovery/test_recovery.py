import pytest
import time_machine

from tests.support.builders import build_cardholder
from tests.support.clients import run_in_parallel
from tests.support.kyc import (
    build_applicant,
    build_approved_applicant,
    build_sms_session,
    list_stored_photos,
)
from tests.support.notifications import list_notification_kinds
from zumrud.auth.approval import RECOVERY_ATTEMPT_COUNT
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.recovery.service import MATCH_LIFETIME
from zumrud.recovery.tasks import poll_recoveries
from zumrud.sessions.models import SMS_VERIFICATION_LIFETIME

NEW_PASSCODE = "593817"


@pytest.fixture
def cardholder():
    return build_cardholder()


@pytest.fixture
def claimant(cardholder):
    return build_sms_session(cardholder.user)


def get_recovery(claimant):
    return claimant.client.get("/recovery").json


def pass_selfie(sandbox, claimant):
    claimant.submit_selfie()
    sandbox.run("approve_identity_check", phone=claimant.user.phone)


def fail_selfies(sandbox, claimant, count):
    for _ in range(count):
        claimant.submit_selfie()
        sandbox.run("reject_identity_check", phone=claimant.user.phone, reason="face_mismatch")


def set_passcode(claimant, passcode=NEW_PASSCODE):
    return claimant.client.post("/recovery/passcode", {"passcode": passcode})


def test_matched_selfie_allows_a_new_passcode(sandbox, claimant):
    pass_selfie(sandbox, claimant)
    set_passcode(claimant)

    response = claimant.client.post("/auth/unlock", {"approval": {"passcode": NEW_PASSCODE}})

    assert response.json["state"] == "unlocked"


def test_matched_selfie_alone_shows_no_account_data(sandbox, claimant):
    pass_selfie(sandbox, claimant)

    assert claimant.client.get("/account").json["code"] == "session_locked"


def test_recovery_resets_the_wrong_passcode_counter(sandbox, claimant):
    claimant.user.failed_passcode_count = RECOVERY_ATTEMPT_COUNT
    db.session.commit()
    pass_selfie(sandbox, claimant)

    assert set_passcode(claimant).json["requires_recovery"] is False


def test_recovery_revokes_other_sessions_and_biometrics(sandbox, cardholder, claimant):
    pass_selfie(sandbox, claimant)

    set_passcode(claimant)

    assert cardholder.client.get("/account").json["details"] == {"reason": "passcode_reset"}
    assert cardholder.user.biometric_enabled is False


def test_passcode_is_refused_without_a_selfie(claimant):
    assert set_passcode(claimant).json["code"] == "recovery_not_approved"


def test_passcode_is_refused_while_the_selfie_is_pending(claimant):
    claimant.submit_selfie()

    assert set_passcode(claimant).json["code"] == "recovery_not_approved"


def test_passcode_is_refused_after_a_failed_selfie(sandbox, claimant):
    fail_selfies(sandbox, claimant, 1)

    assert set_passcode(claimant).json["code"] == "recovery_not_approved"


def test_match_serves_only_the_session_that_sent_the_selfie(sandbox, claimant):
    pass_selfie(sandbox, claimant)

    assert set_passcode(build_sms_session(claimant.user)).json["code"] == "recovery_not_approved"


def test_match_sets_one_passcode(sandbox, claimant):
    pass_selfie(sandbox, claimant)
    set_passcode(claimant)

    assert set_passcode(claimant, "604729").json["code"] == "recovery_not_approved"


def test_weak_passcode_does_not_use_up_the_match(sandbox, claimant):
    pass_selfie(sandbox, claimant)
    set_passcode(claimant, "123456")

    assert set_passcode(claimant).status_code == 200


def test_match_expires_after_30_minutes(sandbox, claimant):
    pass_selfie(sandbox, claimant)

    with time_machine.travel(get_current_time() + MATCH_LIFETIME):
        response = set_passcode(claimant)

    assert response.json["code"] == "recovery_not_approved"


def test_selfie_needs_a_recent_sms_code(claimant):
    with time_machine.travel(get_current_time() + SMS_VERIFICATION_LIFETIME):
        response = claimant.submit_selfie()

    assert response.json["code"] == "sms_verification_required"


def test_selfie_needs_a_verified_identity():
    assert build_applicant().submit_selfie().json["code"] == "identity_not_verified"


def test_corrupt_selfie_is_refused(claimant):
    assert claimant.submit_selfie(b"text").json["code"] == "photo_unsupported"


def test_failed_selfie_reports_the_reason_and_attempts_left(sandbox, claimant):
    fail_selfies(sandbox, claimant, 1)

    assert get_recovery(claimant) == {
        "status": "rejected",
        "reason": "face_mismatch",
        "attempts_left": 2,
        "requires_support": False,
    }


def test_failed_selfie_warns_the_account_holder(sandbox, claimant):
    fail_selfies(sandbox, claimant, 1)

    assert list_notification_kinds(claimant.user) == ["recovery_selfie_rejected"]


def test_three_failed_selfies_lead_every_session_to_support(sandbox, claimant):
    fail_selfies(sandbox, claimant, 3)

    second_session = build_sms_session(claimant.user)

    assert get_recovery(second_session)["requires_support"] is True
    assert second_session.submit_selfie().json["code"] == "support_required"


def test_parallel_sessions_cannot_exceed_the_attempt_limit(sandbox, claimant):
    fail_selfies(sandbox, claimant, 2)
    second_session = build_sms_session(claimant.user)

    run_in_parallel(claimant.submit_selfie, second_session.submit_selfie)

    assert len(sandbox.list_records("identity_checks", status="pending")) == 1
    assert len(list_stored_photos(claimant.user)) == 1


def test_repeated_upload_starts_one_match(sandbox, claimant):
    claimant.submit_selfie()

    claimant.submit_selfie()

    assert len(sandbox.list_records("identity_checks")) == 1


def test_successful_recovery_restores_the_attempts(sandbox, claimant):
    fail_selfies(sandbox, claimant, 2)
    pass_selfie(sandbox, claimant)

    set_passcode(claimant)

    assert get_recovery(claimant)["attempts_left"] == 3


def test_staff_reset_restores_the_attempts(sandbox, claimant):
    fail_selfies(sandbox, claimant, 3)

    sandbox.run("reset_identity_attempts", phone=claimant.user.phone)

    assert get_recovery(claimant)["attempts_left"] == 3


def test_selfie_is_deleted_once_decided(sandbox, claimant):
    pass_selfie(sandbox, claimant)

    assert list_stored_photos(claimant.user) == []


def test_poll_sends_a_selfie_again_after_an_outage(sandbox, claimant):
    sandbox.run("set_fault", target="identity", mode="server_error")
    claimant.submit_selfie()
    sandbox.run("clear_faults")

    poll_recoveries()

    assert len(sandbox.list_records("identity_checks")) == 1


def test_another_session_sets_the_first_passcode_after_a_selfie(sandbox):
    second_session = build_sms_session(build_approved_applicant(sandbox).user)
    pass_selfie(sandbox, second_session)

    assert set_passcode(second_session).json["state"] == "unlocked"
