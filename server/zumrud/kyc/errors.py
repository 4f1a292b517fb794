from http import HTTPStatus

from zumrud.errors import ApiError


class PhotoTooLargeError(ApiError):
    code = "photo_too_large"
    message = "The photo exceeds details.max_bytes or details.max_pixel_count."
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class PhotoTooSmallError(ApiError):
    code = "photo_too_small"
    message = "The photo's shorter side is under details.min_side_pixels."


class PhotoUnsupportedError(ApiError):
    code = "photo_unsupported"
    message = "The body is not a JPEG or PNG image."
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class PhotoCorruptError(ApiError):
    code = "photo_corrupt"
    message = "The image data is truncated or damaged."


class PhotoNotRequiredError(ApiError):
    code = "photo_not_required"
    message = "The saved doc_type needs no photo of this kind."


class DetailsMissingError(ApiError):
    code = "kyc_details_missing"
    message = "The session has saved no details. Call PUT /kyc/details."


class PhotosMissingError(ApiError):
    code = "kyc_photos_missing"
    message = "The photos in details.kinds are not uploaded."


class VerificationSubmittedError(ApiError):
    code = "kyc_already_submitted"
    message = "Details and photos cannot change while kyc_status is pending or approved."
    status = HTTPStatus.CONFLICT


class PersonalCodeChangedError(ApiError):
    code = "personal_code_changed"
    message = "personal_code differs from the one that was approved for this account."


class SupportRequiredError(ApiError):
    code = "support_required"
    message = "No attempt is left. Staff must run `flask kyc reset-attempts`."
    status = HTTPStatus.FORBIDDEN
