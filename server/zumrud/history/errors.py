from zumrud.errors import ApiError


class StatementTooLargeError(ApiError):
    code = "statement_too_large"
    message = "The month has more than max_row_count ledger entries."
