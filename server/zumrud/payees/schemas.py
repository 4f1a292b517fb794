from marshmallow import Schema, fields, validate

from zumrud.auth.schemas import ApprovedRequestSchema
from zumrud.billers.models import BillerCategory
from zumrud.billers.schemas import BillerSchema, SubscriberRequestSchema
from zumrud.fields import AmountMinor, Text
from zumrud.payees.models import AutopayStatus
from zumrud.payees.schedule import MAX_AUTOPAY_DAY

MAX_NICKNAME_LENGTH = 40


class PayeeNicknameSchema(Schema):
    nickname = Text(required=True, max_length=MAX_NICKNAME_LENGTH)


class PayeeRequestSchema(SubscriberRequestSchema, PayeeNicknameSchema):
    """A bill or a mobile number to save."""


class AutopayRequestSchema(ApprovedRequestSchema):
    day = fields.Integer(required=True, strict=True, validate=validate.Range(1, MAX_AUTOPAY_DAY))
    max_minor = AmountMinor(
        required=True,
        metadata={"description": "A bill's maximum, or the amount of a monthly mobile top-up."},
    )


class AutopayRunSchema(Schema):
    status = fields.Enum(AutopayStatus, by_value=True, required=True)
    reason = fields.String(
        required=True, allow_none=True, metadata={"description": "An error code, for not_paid."}
    )
    amount_minor = fields.Integer(required=True, allow_none=True)
    transaction_id = fields.UUID(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class PayeeSchema(Schema):
    """Dumps a `PayeeSummary`."""

    id = fields.UUID(attribute="payee.id", required=True)
    nickname = fields.String(attribute="payee.nickname", required=True)
    category = fields.Enum(
        BillerCategory, attribute="payee.biller.category", by_value=True, required=True
    )
    biller = fields.Nested(BillerSchema, attribute="payee.biller", required=True)
    subscriber_no = fields.String(attribute="payee.subscriber_no", required=True, allow_none=True)
    last_paid_at = fields.DateTime(
        attribute="last_payment.completed_at", dump_default=None, allow_none=True
    )
    last_amount_minor = fields.Integer(
        attribute="last_payment.amount_minor", dump_default=None, allow_none=True
    )
    autopay = fields.Boolean(
        attribute="payee.autopay",
        required=True,
        metadata={"description": "False when off, or when paused, which keeps autopay_day."},
    )
    autopay_day = fields.Integer(attribute="payee.autopay_day", required=True, allow_none=True)
    autopay_max_minor = fields.Integer(
        attribute="payee.autopay_max_minor", required=True, allow_none=True
    )
    autopay_next_run_at = fields.DateTime(
        attribute="payee.autopay_next_run_at", required=True, allow_none=True
    )
    last_autopay = fields.Nested(AutopayRunSchema, required=True, allow_none=True)


class PayeeListSchema(Schema):
    items = fields.List(fields.Nested(PayeeSchema), required=True)
