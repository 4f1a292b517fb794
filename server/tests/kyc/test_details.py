from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlalchemy import text

from tests.support.cases import load_cases
from tests.support.kyc import DETAILS, build_applicant, build_pending_applicant, build_sms_session
from zumrud.database import db
from zumrud.kyc.documents import (
    is_adult,
    normalize_document_number,
    normalize_name,
    normalize_personal_code,
)


@pytest.mark.parametrize(("typed_text", "expected"), load_cases("personal-codes"))
def test_personal_code_is_normalized(typed_text, expected):
    assert normalize_personal_code(typed_text) == expected


@pytest.mark.parametrize(("doc_type", "typed_text", "expected"), load_cases("document-numbers"))
def test_document_number_is_normalized(doc_type, typed_text, expected):
    assert normalize_document_number(doc_type, typed_text) == expected


@pytest.mark.parametrize(("typed_text", "expected"), load_cases("names"))
def test_name_is_normalized(typed_text, expected):
    assert normalize_name(typed_text) == expected


@pytest.mark.parametrize(("birth_date", "today", "expected"), load_cases("ages"))
def test_adulthood_starts_on_the_18th_birthday(birth_date, today, expected):
    assert is_adult(date.fromisoformat(birth_date), date.fromisoformat(today)) is expected


def test_saved_details_come_back_normalized():
    applicant = build_applicant()

    applicant.save_details(doc_number="aa 1234567", personal_code="5kx 8m2t", first_name=" Aysel")

    assert applicant.get_status()["details"] == DETAILS


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("doc_type", "licence"),
        ("doc_number", "C1234567"),
        ("personal_code", "5KXIM2T"),
        ("first_name", "Ays\x00el"),
        ("last_name", "M" * 51),
        ("birth_date", "2001-02-29"),
        ("birth_date", "1899-12-31"),
        ("birth_date", "9999-12-31"),
        ("birth_date", 19940314),
    ],
)
def test_invalid_value_is_refused_with_its_field(field, value):
    response = build_applicant().save_details(**{field: value})

    assert list(response.json["details"]["json"]) == [field]


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(19, 422), (20, 200)])
def test_age_follows_the_date_in_baku(utc_hour, expected_status):
    with time_machine.travel(datetime(2027, 5, 14, utc_hour, 30, tzinfo=UTC)):
        response = build_applicant().save_details(birth_date="2009-05-15")

    assert response.status_code == expected_status


def test_document_number_and_personal_code_are_encrypted_at_rest():
    build_applicant().save_details()

    row = db.session.scalar(text("SELECT identity_drafts::text FROM identity_drafts"))

    assert DETAILS["doc_number"] not in row
    assert DETAILS["personal_code"] not in row


def test_passport_needs_its_photo_page_and_a_selfie():
    response = build_applicant().save_details(doc_type="passport", doc_number="C01234567")

    assert [photo["kind"] for photo in response.json["photos"]] == ["passport", "selfie"]


def test_editing_details_keeps_the_photos():
    applicant = build_applicant()
    applicant.complete_draft()

    response = applicant.save_details(first_name="Aysu")

    assert [photo["is_uploaded"] for photo in response.json["photos"]] == [True, True, True]


def test_details_cannot_change_while_pending():
    response = build_pending_applicant().save_details(first_name="Aysu")

    assert response.json["code"] == "kyc_already_submitted"


def test_second_session_sees_no_details_or_photos():
    applicant = build_applicant()
    applicant.complete_draft()

    status = build_sms_session(applicant.user).get_status()

    assert (status["details"], status["photos"]) == (None, [])


def test_second_session_cannot_change_the_first_sessions_details():
    applicant = build_applicant()
    applicant.save_details()

    build_sms_session(applicant.user).save_details(first_name="Nigar")

    assert applicant.get_status()["details"]["first_name"] == "Aysel"


def test_second_session_cannot_submit_the_first_sessions_photos():
    applicant = build_applicant()
    applicant.complete_draft()
    second_session = build_sms_session(applicant.user)
    second_session.save_details()

    assert second_session.submit().json["code"] == "kyc_photos_missing"
