from http import HTTPStatus

from zumrud.errors import ApiError


class RecoveryPendingError(ApiError):
    code = "recovery_pending"
    message = "An earlier selfie must be decided before another is accepted."
    status = HTTPStatus.CONFLICT


class RecoveryNotApprovedError(ApiError):
    code = "recovery_not_approved"
    message = "The session has no matched selfie, or its match is used or expired."
    status = HTTPStatus.FORBIDDEN
