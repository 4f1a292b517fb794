from http import HTTPStatus

from zumrud.errors import ApiError


class CashInRecipientNotFoundError(ApiError):
    """One answer for a malformed, unknown, unverified or closed number."""

    code = "recipient_not_found"
    message = "No account can receive cash under this phone or recipient_id."


class CashInAmountOutOfRangeError(ApiError):
    code = "amount_out_of_range"
    message = "amount_minor is outside details.min_amount_minor to details.max_amount_minor."


class ReceiptIdReusedError(ApiError):
    code = "receipt_id_reused"
    message = "receipt_id was already reported with another recipient_id or amount_minor."
    status = HTTPStatus.CONFLICT
