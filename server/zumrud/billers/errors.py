from zumrud.errors import ApiError
from zumrud.transactions.errors import PaymentRefusedError


class InvalidSubscriberNoError(ApiError):
    code = "invalid_subscriber_no"
    message = "subscriber_no does not match the biller's identifier_pattern."


class UnknownSubscriberError(PaymentRefusedError):
    code = "unknown_subscriber"
    message = "The biller has no subscriber with this subscriber_no."


class BillerUnavailableError(PaymentRefusedError):
    """Not a 5xx, which would tell the app that a payment's outcome is unknown."""

    code = "biller_unavailable"
    message = "The biller did not answer the lookup."


class BillerInactiveError(PaymentRefusedError):
    code = "biller_inactive"
    message = "The biller no longer accepts payments."
