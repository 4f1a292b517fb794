from zumrud.errors import ApiError


class PhoneInUseError(ApiError):
    code = "phone_in_use"
    message = "new_phone belongs to another user who was verified."
