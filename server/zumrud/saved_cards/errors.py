from zumrud.errors import NotFoundError


class SavedCardNotFoundError(NotFoundError):
    code = "saved_card_not_found"
    message = "saved_card_id is not a card that the user has saved for this purpose."
