from zumrud.errors import ApiError


class TooManyPayeesError(ApiError):
    code = "too_many_payees"
    message = "The user already has details.maximum_count payees."


class AutopayUnsupportedError(ApiError):
    code = "autopay_unsupported"
    message = "Autopay is only for mobile numbers and utility bills that have an amount due."
