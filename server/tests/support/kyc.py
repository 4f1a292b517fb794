"""Steps of identity verification. Each user is on hold, so only the test decides a check."""

from dataclasses import dataclass
from io import BytesIO

import pytest
from PIL import Image

from dev.applicants import create_sms_session
from dev.sandbox.identity import identity_holds
from dev.sandbox.storage import start_s3_server
from dev.settings import build_settings
from tests.support.auth import create_client
from tests.support.builders import generate_phone
from tests.support.clients import ApiClient
from zumrud.providers.storage import StorageClient
from zumrud.sessions.service import create_session_token
from zumrud.users.models import User

ID_CARD_PHOTOS = ("id_front", "id_back", "selfie")
DETAILS = {
    "doc_type": "id_card",
    "doc_number": "AA1234567",
    "personal_code": "5KX8M2T",
    "first_name": "Aysel",
    "last_name": "Məmmədova",
    "birth_date": "1994-03-14",
}


def build_photo(size=(640, 480), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("L", size, 128).save(output, image_format, **save_options)
    return output.getvalue()


@dataclass
class Applicant:
    user: User
    client: ApiClient

    def get_status(self):
        return self.client.get("/kyc/status").json

    def save_details(self, **fields):
        return self.client.put("/kyc/details", DETAILS | fields)

    def put_photo(self, path, data=None):
        data = build_photo() if data is None else data
        return self.client.request("PUT", path, data=data, content_type="image/jpeg")

    def upload_photo(self, kind, data=None):
        return self.put_photo(f"/kyc/photos/{kind}", data)

    def complete_draft(self, **fields):
        self.save_details(**fields)
        for kind in ID_CARD_PHOTOS:
            self.upload_photo(kind)

    def submit(self):
        return self.client.post("/kyc")

    def submit_selfie(self, data=None):
        return self.put_photo("/recovery/selfie", data)


def build_applicant(phone=None):
    """Return an applicant whose new session has passed only the SMS code."""
    session = create_sms_session(phone or generate_phone())
    identity_holds.put(str(session.user_id), {})
    return Applicant(session.user, create_client(create_session_token(session)))


def build_sms_session(user):
    return build_applicant(user.phone)


def build_pending_applicant(**fields):
    applicant = build_applicant()
    applicant.complete_draft(**fields)
    applicant.submit()
    return applicant


def build_approved_applicant(sandbox, **fields):
    applicant = build_pending_applicant(**fields)
    sandbox.run("approve_identity_check", phone=applicant.user.phone)
    return applicant


def build_rejected_applicant(sandbox, rejection_count=1, **rejection):
    applicant = build_applicant()
    for _ in range(rejection_count):
        applicant.complete_draft()
        applicant.submit()
        sandbox.run("reject_identity_check", phone=applicant.user.phone, **rejection)
    return applicant


def list_stored_photos(user):
    storage = StorageClient()
    objects = storage.s3.list_objects_v2(Bucket=storage.bucket, Prefix=str(user.id))
    return [
        storage.s3.get_object(Bucket=storage.bucket, Key=stored_object["Key"])["Body"].read()
        for stored_object in objects.get("Contents", [])
    ]


@pytest.fixture(scope="module", autouse=True)
def s3_server(environment):
    server = start_s3_server(build_settings(environment), environment.s3_port)
    yield
    server.stop()
