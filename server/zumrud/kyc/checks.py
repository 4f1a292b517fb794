"""What a verification and a recovery's face match share: attempts, sending and polling."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update

from zumrud.batches import isolate_failure
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.kyc.models import CheckType, IdentityCheck, RejectionReason
from zumrud.providers.client import ProviderRefusedError, ProviderUnavailableError
from zumrud.providers.identity import CheckResult, CheckStatus, IdentityClient
from zumrud.users.service import lock_user

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
POLL_BATCH_SIZE = 200
REFUSED_RESULT = CheckResult(CheckStatus.REJECTED, RejectionReason.CHECK_FAILED)


@dataclass(frozen=True)
class CheckHandler:
    type: CheckType
    # Calls the provider. No row is locked.
    start: Callable[[IdentityCheck], CheckResult]
    # Applies a result under the user's lock, without a commit.
    apply_result: Callable[[IdentityCheck, CheckResult], None]


def list_checks(user_id: UUID, check_type: CheckType) -> list[IdentityCheck]:
    """Return the user's checks, newest first."""
    query = (
        select(IdentityCheck)
        .filter_by(user_id=user_id, type=check_type)
        .order_by(IdentityCheck.created_at.desc())
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(query))


def count_attempts_left(checks: list[IdentityCheck]) -> int:
    counted_checks = [check for check in checks if check.is_counted]
    if any(check.is_final for check in counted_checks):
        return 0
    return max(0, MAX_ATTEMPT_COUNT - len(counted_checks))


def clear_attempts(user_id: UUID, *check_types: CheckType) -> None:
    db.session.execute(
        update(IdentityCheck)
        .where(IdentityCheck.user_id == user_id, IdentityCheck.type.in_(check_types))
        .values(is_counted=False)
    )


def record_result(check: IdentityCheck, result: CheckResult) -> None:
    check.status = result.status
    check.decided_at = get_current_time()
    if result.status != CheckStatus.APPROVED:
        check.reason = parse_rejection_reason(result.reason)
        check.is_final = result.is_final
        check.is_counted = check.reason != RejectionReason.CHECK_FAILED


def parse_rejection_reason(code: str | None) -> RejectionReason:
    return next((reason for reason in RejectionReason if reason == code), RejectionReason.DECLINED)


def settle_check(handler: CheckHandler, check_id: UUID, result: CheckResult) -> None:
    """Apply the provider's `result` and commit. An unknown `check_id` is ignored."""
    check = db.session.get(IdentityCheck, check_id)
    if check is None or check.type != handler.type or result.status == CheckStatus.PENDING:
        return
    user = lock_user(check.user_id)
    db.session.refresh(check)
    if user.closed_at is None:
        handler.apply_result(check, result)
    db.session.commit()


def send_check(handler: CheckHandler, check: IdentityCheck) -> None:
    """Send a committed check. After an outage it stays pending, and the poll sends it again."""
    try:
        result = handler.start(check)
    except ProviderUnavailableError:
        return
    except ProviderRefusedError as error:
        logger.warning("The provider refused check %s with %s", check.id, error.reason)
        result = REFUSED_RESULT
    settle_check(handler, check.id, result)


def poll_check(handler: CheckHandler, check: IdentityCheck) -> None:
    if result := IdentityClient().fetch_result(check.id):
        settle_check(handler, check.id, result)
    else:
        send_check(handler, check)


def poll_pending_checks(handler: CheckHandler) -> None:
    query = (
        select(IdentityCheck.id)
        .filter_by(type=handler.type, status=CheckStatus.PENDING)
        .order_by(IdentityCheck.id)
        .limit(POLL_BATCH_SIZE)
    )
    last_id = UUID(int=0)
    while check_ids := db.session.scalars(query.where(IdentityCheck.id > last_id)).all():
        last_id = check_ids[-1]
        for check_id in check_ids:
            with isolate_failure(f"Poll of check {check_id}"):
                poll_check(handler, db.session.get_one(IdentityCheck, check_id))
