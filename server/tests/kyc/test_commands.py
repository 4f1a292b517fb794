import pytest

from tests.support.kyc import build_approved_applicant, build_rejected_applicant


def reset_attempts(app, phone):
    return app.test_cli_runner().invoke(args=["kyc", "reset-attempts", phone])


def build_withdrawn_cardholder(sandbox):
    applicant = build_approved_applicant(sandbox)
    applicant.client.post("/auth/passcode", {"passcode": "482915"})
    sandbox.run("withdraw_identity_approval", phone=applicant.user.phone)
    return applicant


def test_reset_gives_every_attempt_again(app, sandbox):
    applicant = build_rejected_applicant(sandbox, is_final=True)

    reset_attempts(app, applicant.user.phone.replace("+994", "0"))

    status = applicant.get_status()
    assert (status["status"], status["attempts_left"]) == ("none", 3)


def test_reset_keeps_an_approval(app, sandbox):
    applicant = build_approved_applicant(sandbox)

    reset_attempts(app, applicant.user.phone)

    assert applicant.get_status()["status"] == "approved"


def test_withdrawn_user_can_verify_again_after_a_reset(app, sandbox):
    applicant = build_withdrawn_cardholder(sandbox)
    reset_attempts(app, applicant.user.phone)
    applicant.complete_draft()
    applicant.submit()

    sandbox.run("approve_identity_check", phone=applicant.user.phone)

    assert applicant.get_status()["status"] == "approved"


def test_account_cannot_be_verified_again_as_another_person(app, sandbox):
    applicant = build_withdrawn_cardholder(sandbox)
    reset_attempts(app, applicant.user.phone)

    response = applicant.save_details(personal_code="7AB3C4D")

    assert response.json["code"] == "personal_code_changed"


@pytest.mark.parametrize(
    ("phone", "expected_message"),
    [("0501112233", "No user has phone +994501112233"), ("12", "not an Azerbaijani mobile")],
)
def test_reset_fails_without_a_user(app, phone, expected_message):
    result = reset_attempts(app, phone)

    assert result.exit_code != 0
    assert expected_message in result.output
