from zumrud.errors import ApiError


class OwnIssuerCardError(ApiError):
    code = "own_issuer_card"
    message = "card.number is a Zumrud card, which cannot fund a top-up."
