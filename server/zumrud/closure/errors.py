from zumrud.errors import ApiError


class ClosureBlockedError(ApiError):
    code = "closure_blocked"
    message = "details.blockers lists what prevents the closure."
