from http import HTTPStatus

from zumrud.errors import ApiError


class WrongPasscodeError(ApiError):
    """`details.attempts_left` counts down to `details.penalty`: lockout, sign_out or recovery."""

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


class WeakPasscodeError(ApiError):
    code = "weak_passcode"
    message = "The passcode is a sequence or a repeated block; see details.weakness."


class PasscodeUnchangedError(ApiError):
    code = "passcode_unchanged"
    message = "new_passcode equals current_passcode."


class PasscodeAlreadySetError(ApiError):
    code = "passcode_already_set"
    message = "The user has a passcode. Call PUT /auth/passcode to change it."
    status = HTTPStatus.CONFLICT


class IdentityNotVerifiedError(ApiError):
    code = "identity_not_verified"
    message = "The first passcode needs kyc_status approved."
    status = HTTPStatus.FORBIDDEN


class SelfieRequiredError(ApiError):
    code = "selfie_required"
    message = "Another session passed verification. This one must pass a recovery selfie."
    status = HTTPStatus.FORBIDDEN


class SmsVerificationRequiredError(ApiError):
    code = "sms_verification_required"
    message = "The route needs a recent SMS code. Call POST /auth/session/verify."
    status = HTTPStatus.FORBIDDEN


class SmsCodeCooldownError(ApiError):
    code = "sms_code_cooldown"
    message = "A code was just sent to phone. Resend after details.retry_after_seconds."
    status = HTTPStatus.TOO_MANY_REQUESTS


class SmsCodeLimitError(ApiError):
    code = "sms_code_limit"
    message = "phone reached its hourly limit of codes. Resend after details.retry_after_seconds."
    status = HTTPStatus.TOO_MANY_REQUESTS


class WrongSmsCodeError(ApiError):
    code = "wrong_sms_code"
    message = "code is wrong; see details.attempts_left."


class SmsCodeExpiredError(ApiError):
    code = "sms_code_expired"
    message = "phone has no unused, unexpired code. Call POST /auth/code."


class SmsCodeAttemptsExhaustedError(ApiError):
    code = "sms_code_attempts_exhausted"
    message = "The code has no attempts left. Call POST /auth/code."
