from datetime import timedelta
from io import BytesIO

import httpx
import pytest
import time_machine
from PIL import ExifTags, Image

from tests.support.kyc import (
    build_applicant,
    build_approved_applicant,
    build_pending_applicant,
    build_photo,
    build_sms_session,
    list_stored_photos,
)
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.kyc.erasure import delete_identity_data
from zumrud.kyc.images import MAX_PHOTO_BYTES
from zumrud.kyc.tasks import DRAFT_RETENTION, delete_abandoned_drafts
from zumrud.settings import get_settings
from zumrud.users.service import lock_user

QUARTER_TURN_ORIENTATION = 6


@pytest.fixture
def applicant():
    applicant = build_applicant()
    applicant.save_details()
    return applicant


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


def erase_identity(user):
    delete_identity_data(lock_user(user.id))
    db.session.commit()


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(build_photo(image_format="PNG"), id="png"),
        pytest.param(build_photo((480, 480)), id="smallest"),
        pytest.param(build_photo((4000, 4000)), id="most pixels"),
        pytest.param(build_photo().ljust(MAX_PHOTO_BYTES, b"\0"), id="most bytes"),
    ],
)
def test_photo_within_the_limits_is_accepted(applicant, data):
    response = applicant.upload_photo("id_front", data)

    assert response.json["photos"][0]["is_uploaded"] is True


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        pytest.param(bytes(MAX_PHOTO_BYTES + 1), "photo_too_large", id="bytes"),
        pytest.param(build_photo((4001, 4000)), "photo_too_large", id="pixels"),
        pytest.param(build_photo((640, 479)), "photo_too_small", id="small"),
        pytest.param(build_photo(image_format="GIF"), "photo_unsupported", id="gif"),
        pytest.param(b"%PDF-1.7", "photo_unsupported", id="pdf"),
        pytest.param(b"", "photo_unsupported", id="empty"),
        pytest.param(build_photo()[:1000], "photo_corrupt", id="truncated jpeg"),
        pytest.param(build_photo(image_format="PNG")[:200], "photo_corrupt", id="truncated png"),
    ],
)
def test_unusable_photo_is_refused_with_the_cause(applicant, data, expected_code):
    response = applicant.upload_photo("id_front", data)

    assert response.json["code"] == expected_code


def test_photo_with_a_damaged_exif_tag_is_refused(applicant):
    exif = build_exif(Orientation=QUARTER_TURN_ORIENTATION, Model="phone").tobytes()
    # Replaces the text tag Model with the numeric tag ImageWidth.
    damaged_exif = exif.replace(b"\x01\x10\x00\x02", b"\x01\x00\x00\x02")

    response = applicant.upload_photo("selfie", build_photo(exif=damaged_exif))

    assert response.json["code"] == "photo_corrupt"


def test_stored_photo_has_no_metadata(applicant):
    data = build_photo(exif=build_exif(Model="secret"), comment="secret", xmp=b"secret")

    applicant.upload_photo("selfie", data)

    assert b"secret" not in list_stored_photos(applicant.user)[0]


def test_stored_photo_is_upright(applicant):
    data = build_photo((640, 480), exif=build_exif(Orientation=QUARTER_TURN_ORIENTATION))

    applicant.upload_photo("selfie", data)

    assert Image.open(BytesIO(list_stored_photos(applicant.user)[0])).size == (480, 640)


def test_retake_deletes_the_previous_photo(applicant):
    applicant.upload_photo("selfie")

    applicant.upload_photo("selfie")

    assert len(list_stored_photos(applicant.user)) == 1


@pytest.mark.parametrize(
    ("kind", "expected_code"),
    [
        ("passport", "photo_not_required"),
        ("recovery_selfie", "photo_not_required"),
        ("receipt", "validation_failed"),
    ],
)
def test_photo_that_the_document_does_not_need_is_refused(applicant, kind, expected_code):
    assert applicant.upload_photo(kind).json["code"] == expected_code


def test_photo_needs_saved_details():
    assert build_applicant().upload_photo("selfie").json["code"] == "kyc_details_missing"


def test_photo_cannot_change_while_pending():
    assert build_pending_applicant().upload_photo("selfie").json["code"] == "kyc_already_submitted"


def test_storage_failure_is_reported_as_an_outage(applicant, monkeypatch):
    monkeypatch.setattr(get_settings(), "s3_bucket", "missing-bucket")

    assert applicant.upload_photo("selfie").json["code"] == "provider_unavailable"


def test_provider_downloads_a_photo_by_its_signed_url(sandbox):
    build_pending_applicant()
    [check] = sandbox.list_records("identity_checks")

    response = httpx.get(check["photos"]["selfie"], trust_env=False)

    assert response.headers["Content-Type"] == "image/jpeg"


def test_approval_deletes_the_photos_of_other_sessions(sandbox):
    applicant = build_applicant()
    build_sms_session(applicant.user).complete_draft()
    applicant.complete_draft()
    applicant.submit()

    sandbox.run("approve_identity_check", phone=applicant.user.phone)

    assert len(list_stored_photos(applicant.user)) == 3


@pytest.mark.parametrize(
    ("age", "expected_photo_count"),
    [(DRAFT_RETENTION - timedelta(minutes=1), 1), (DRAFT_RETENTION, 0)],
)
def test_abandoned_draft_is_deleted_after_30_days(applicant, age, expected_photo_count):
    applicant.upload_photo("selfie")

    with time_machine.travel(get_current_time() + age):
        delete_abandoned_drafts()

    assert len(list_stored_photos(applicant.user)) == expected_photo_count


def test_pending_draft_is_never_abandoned():
    applicant = build_pending_applicant()

    with time_machine.travel(get_current_time() + DRAFT_RETENTION):
        delete_abandoned_drafts()

    assert len(list_stored_photos(applicant.user)) == 3


def test_erasure_deletes_approved_photos(sandbox):
    applicant = build_approved_applicant(sandbox)

    erase_identity(applicant.user)

    assert list_stored_photos(applicant.user) == []


def test_erasure_frees_the_personal_code(sandbox):
    erase_identity(build_approved_applicant(sandbox).user)

    assert build_approved_applicant(sandbox).get_status()["status"] == "approved"
