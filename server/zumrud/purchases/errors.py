from http import HTTPStatus

from zumrud.errors import ApiError
from zumrud.transactions.errors import PaymentRefusedError


class OnlinePaymentsDisabledError(PaymentRefusedError):
    code = "online_disabled"
    message = "The card's online_enabled is false."


class ContactlessPaymentsDisabledError(PaymentRefusedError):
    code = "contactless_disabled"
    message = "The card's contactless_enabled is false."


class UnknownCardError(ApiError):
    code = "unknown_card"
    message = "No card has this card_token."


class PurchaseCardMismatchError(ApiError):
    code = "purchase_card_mismatch"
    message = "purchase_id or refund_id was already reported with another card_token."
    status = HTTPStatus.CONFLICT
