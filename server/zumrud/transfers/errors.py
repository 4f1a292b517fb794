from zumrud.errors import ApiError
from zumrud.transactions.errors import PaymentRefusedError


class RecipientNotFoundError(PaymentRefusedError):
    code = "recipient_not_found"
    message = "The recipient is unknown, closed or not verified."


class SelfTransferError(ApiError):
    code = "self_transfer"
    message = "The recipient is the sender."


class TransferLimitExceededError(PaymentRefusedError):
    code = "transfer_limit_exceeded"
    message = "amount_minor exceeds what is left of the daily transfer limit."
