from http import HTTPStatus

from zumrud.errors import ApiError


class WrongPasscodeError(ApiError):
    """`details.attempts_left` counts down to the next lockout or sign-out."""

    code = "wrong_passcode"
    message = "passcode is wrong."
    status = HTTPStatus.FORBIDDEN


class PasscodeLockedError(ApiError):
    code = "passcode_locked"
    message = "Attempts are not checked for details.retry_after_seconds."
    status = HTTPStatus.FORBIDDEN


class RecoveryRequiredError(ApiError):
    code = "recovery_required"
    message = "Too many wrong passcodes. Only passcode recovery remains."
    status = HTTPStatus.FORBIDDEN


class InvalidBiometricCredentialError(ApiError):
    code = "invalid_biometric_credential"
    message = "biometric_credential is wrong or revoked."
    status = HTTPStatus.FORBIDDEN
