from marshmallow import Schema, fields

from zumrud.bonuses.models import BonusMonthStatus, DataDeliveryStatus
from zumrud.transactions.models import MerchantCategory


class CategoryTotalSchema(Schema):
    category = fields.Enum(MerchantCategory, by_value=True, required=True)
    cashback_minor = fields.Integer(required=True)
    spend_minor = fields.Integer(required=True)


class BonusMonthSchema(Schema):
    month = fields.String(required=True)
    status = fields.Enum(BonusMonthStatus, by_value=True, required=True)
    payout_date = fields.Date(required=True)
    eligible_spend_minor = fields.Integer(required=True)
    cashback_minor = fields.Integer(required=True)
    # Exceeds `cashback_minor` when a later refund took cashback back.
    paid_minor = fields.Integer(required=True)
    payout_transaction_id = fields.UUID(required=True, allow_none=True)
    gb_mb = fields.Integer(required=True)
    data_status = fields.Enum(DataDeliveryStatus, by_value=True, required=True, allow_none=True)
    categories = fields.List(fields.Nested(CategoryTotalSchema), required=True)


class CategoryRateSchema(Schema):
    category = fields.Enum(MerchantCategory, by_value=True, required=True)
    rate_bp = fields.Integer(required=True)


class BonusRulesSchema(Schema):
    cashback_cap_minor = fields.Integer(required=True)
    gb_cap_mb = fields.Integer(required=True)
    data_step_minor = fields.Integer(required=True)
    data_step_mb = fields.Integer(required=True)
    online_rate_bp = fields.Integer(required=True)
    rates = fields.List(fields.Nested(CategoryRateSchema), required=True)


class BonusOverviewSchema(Schema):
    # The current month, then the past months with an eligible payment, newest first.
    months = fields.List(fields.Nested(BonusMonthSchema), required=True)
    rules = fields.Nested(BonusRulesSchema, required=True)
