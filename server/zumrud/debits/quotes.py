"""What a payment would cost and earn. Every quote route answers with `QuoteSchema`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from marshmallow import Schema, fields

from zumrud.bonuses.accrual import Earning, calculate_earning, get_current_bonus_month
from zumrud.errors import ErrorSchema
from zumrud.ledger.service import get_account
from zumrud.transactions.errors import PaymentRefusedError
from zumrud.transactions.models import Transaction

NO_EARNING = Earning(cashback_minor=0, gb_earned_mb=0, is_cashback_capped=False)


@dataclass(frozen=True)
class Quote:
    amount_minor: int
    fee_minor: int
    total_minor: int
    balance_after_minor: int
    earning: Earning
    refusal: dict[str, Any] | None


class EarningSchema(Schema):
    cashback_minor = fields.Integer(required=True)
    gb_earned_mb = fields.Integer(required=True)
    is_cashback_capped = fields.Boolean(required=True)


class QuoteSchema(Schema):
    amount_minor = fields.Integer(required=True)
    fee_minor = fields.Integer(required=True)
    total_minor = fields.Integer(required=True)
    balance_after_minor = fields.Integer(required=True)
    earning = fields.Nested(EarningSchema, required=True)
    # The error that the payment would get now.
    refusal = fields.Nested(ErrorSchema, required=True, allow_none=True)


def build_quote(draft: Transaction, check_payment: Callable[[Transaction, int], None]) -> Quote:
    """Quote unsaved `draft`. `check_payment(draft, balance_minor)` is the payment's own check."""
    balance_minor = get_account(draft.user_id).balance_minor
    try:
        check_payment(draft, balance_minor)
        refusal = None
    except PaymentRefusedError as error:
        refusal = error.to_body()
    return Quote(
        amount_minor=draft.amount_minor,
        fee_minor=draft.fee_minor,
        total_minor=draft.total_minor,
        balance_after_minor=balance_minor - draft.total_minor,
        earning=estimate_earning(draft.user_id, draft.amount_minor, draft.cashback_rate_bp),
        refusal=refusal,
    )


def estimate_earning(user_id: UUID, amount_minor: int, rate_bp: int) -> Earning:
    if not rate_bp:
        return NO_EARNING
    return calculate_earning(get_current_bonus_month(user_id), amount_minor, rate_bp)
