"""The limits of one top-up, from a card or in cash."""

MIN_TOPUP_MINOR = 100
MAX_TOPUP_MINOR = 500_000
AMOUNT_LIMITS = {"min_amount_minor": MIN_TOPUP_MINOR, "max_amount_minor": MAX_TOPUP_MINOR}
