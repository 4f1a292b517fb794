"""The limits of mobile top-ups, which payments and monthly schedules both check."""

from zumrud.transactions.errors import PaymentRefusedError

MIN_MOBILE_AMOUNT_MINOR = 100
MAX_MOBILE_AMOUNT_MINOR = 20_000
MOBILE_DAILY_LIMIT_MINOR = 50_000


class MobileAmountTooSmallError(PaymentRefusedError):
    code = "mobile_amount_too_small"
    message = "amount_minor is below details.minimum_minor."


class MobileAmountTooLargeError(PaymentRefusedError):
    code = "mobile_amount_too_large"
    message = "amount_minor is above details.maximum_minor."


class MobileDailyLimitExceededError(PaymentRefusedError):
    code = "mobile_daily_limit_exceeded"
    message = "amount_minor is above details.remaining_minor of today's details.limit_minor."


def check_mobile_amount(amount_minor: int) -> None:
    if amount_minor < MIN_MOBILE_AMOUNT_MINOR:
        raise MobileAmountTooSmallError(minimum_minor=MIN_MOBILE_AMOUNT_MINOR)
    if amount_minor > MAX_MOBILE_AMOUNT_MINOR:
        raise MobileAmountTooLargeError(maximum_minor=MAX_MOBILE_AMOUNT_MINOR)


def check_mobile_daily_limit(amount_minor: int, spent_today_minor: int) -> None:
    remaining_minor = MOBILE_DAILY_LIMIT_MINOR - spent_today_minor
    if amount_minor > remaining_minor:
        raise MobileDailyLimitExceededError(
            limit_minor=MOBILE_DAILY_LIMIT_MINOR, remaining_minor=remaining_minor
        )
