"""Sends a recovery selfie to the provider, and records its answer."""

from zumrud.events import Topic, publish_change
from zumrud.kyc.checks import CheckHandler, record_result
from zumrud.kyc.models import CheckType, IdentityCheck, IdentityPhoto, PhotoKind
from zumrud.kyc.photos import delete_photos, get_session_photos
from zumrud.notifications.service import notify_user
from zumrud.providers.identity import CheckResult, CheckStatus, IdentityClient
from zumrud.providers.storage import StorageClient
from zumrud.recovery.messages import SELFIE_REJECTED


def start_face_match(check: IdentityCheck) -> CheckResult:
    selfie = get_session_photos(check.session_id)[PhotoKind.RECOVERY_SELFIE]
    selfie_url = StorageClient().create_download_url(selfie.storage_key)
    return IdentityClient().start_face_match(check.id, check.user_id, selfie_url)


def apply_face_match_result(check: IdentityCheck, result: CheckResult) -> None:
    if check.status != CheckStatus.PENDING:
        return
    record_result(check, result)
    delete_photos(
        IdentityPhoto.session_id == check.session_id,
        IdentityPhoto.kind == PhotoKind.RECOVERY_SELFIE,
    )
    if check.is_counted:
        notify_user(check.user_id, SELFIE_REJECTED)
    publish_change(check.session_id, Topic.RECOVERY)


FACE_MATCH_HANDLER = CheckHandler(CheckType.FACE_MATCH, start_face_match, apply_face_match_result)
