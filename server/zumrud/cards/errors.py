from zumrud.transactions.errors import PaymentRefusedError


class KycNotApprovedError(PaymentRefusedError):
    code = "kyc_not_approved"
    message = "The user's kyc_status is not approved."


class CardFrozenError(PaymentRefusedError):
    code = "card_frozen"
    message = "Card is frozen."


class CardUnavailableError(PaymentRefusedError):
    code = "card_unavailable"
    message = "The card is closed or not issued."
