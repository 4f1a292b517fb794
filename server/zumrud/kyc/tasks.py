from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.kyc.checks import poll_pending_checks
from zumrud.kyc.decisions import VERIFICATION_HANDLER
from zumrud.kyc.models import IdentityDraft, IdentityPhoto
from zumrud.kyc.photos import delete_photos
from zumrud.users.models import KycStatus, User

DRAFT_RETENTION = timedelta(days=30)
DELETE_BATCH_SIZE = 200


@shared_task
def poll_verifications() -> None:
    poll_pending_checks(VERIFICATION_HANDLER)


@shared_task
def delete_abandoned_drafts() -> None:
    """Delete details and photos that have not changed for DRAFT_RETENTION."""
    query = (
        select(IdentityDraft.session_id)
        .join(User)
        .where(
            IdentityDraft.updated_at <= get_current_time() - DRAFT_RETENTION,
            User.kyc_status != KycStatus.PENDING,
        )
        .limit(DELETE_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while session_ids := db.session.scalars(query).all():
        delete_photos(IdentityPhoto.session_id.in_(session_ids), ~IdentityPhoto.is_approved)
        db.session.execute(delete(IdentityDraft).where(IdentityDraft.session_id.in_(session_ids)))
        db.session.commit()
