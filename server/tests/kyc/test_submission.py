import pytest

from tests.support.clients import run_in_parallel
from tests.support.kyc import build_applicant, build_pending_applicant
from zumrud.kyc.tasks import poll_verifications


def test_complete_draft_becomes_pending():
    assert build_pending_applicant().get_status()["status"] == "pending"


def test_submission_needs_details():
    assert build_applicant().submit().json["code"] == "kyc_details_missing"


def test_submission_names_the_missing_photos():
    applicant = build_applicant()
    applicant.save_details()
    applicant.upload_photo("id_front")

    assert applicant.submit().json["details"] == {"kinds": ["id_back", "selfie"]}


def test_parallel_submissions_start_one_check(sandbox):
    applicant = build_applicant()
    applicant.complete_draft()

    run_in_parallel(applicant.submit, applicant.submit)

    assert len(sandbox.list_records("identity_checks")) == 1


def test_outage_leaves_the_check_pending_and_counts_no_attempt(sandbox):
    sandbox.run("set_fault", target="identity", mode="server_error")

    status = build_pending_applicant().get_status()

    assert (status["status"], status["attempts_left"]) == ("pending", 3)


@pytest.mark.parametrize("mode", ["server_error", "timeout_after_success"])
def test_provider_has_one_check_after_an_outage_and_a_poll(sandbox, mode):
    sandbox.run("set_fault", target="identity", mode=mode)
    build_pending_applicant()
    sandbox.run("clear_faults")

    poll_verifications()

    assert len(sandbox.list_records("identity_checks")) == 1


def test_provider_refusal_counts_no_attempt(sandbox):
    sandbox.run("set_fault", target="identity", mode="refusal")

    status = build_pending_applicant().get_status()

    assert (status["reason"], status["attempts_left"]) == ("check_failed", 3)


def test_poll_finds_a_result_whose_webhook_was_lost(sandbox):
    applicant = build_pending_applicant()
    sandbox.run("approve_identity_check", phone=applicant.user.phone, sends_webhook=False)

    poll_verifications()

    assert applicant.get_status()["status"] == "approved"


def test_failing_check_does_not_stop_the_poll(sandbox):
    build_pending_applicant()
    [failing_check] = sandbox.list_records("identity_checks")
    applicant = build_pending_applicant(personal_code="7AB3C4D")
    sandbox.run("approve_identity_check", phone=applicant.user.phone, sends_webhook=False)
    sandbox.run(
        "set_fault", target="identity", mode="server_error", path_contains=failing_check["id"]
    )

    poll_verifications()

    assert applicant.get_status()["status"] == "approved"
