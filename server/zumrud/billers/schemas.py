from marshmallow import Schema, fields

from zumrud.billers.models import BillerCategory, BillerMode, UtilityKind
from zumrud.fields import Text

MAX_SUBSCRIBER_NO_LENGTH = 64


class TranslationsSchema(Schema):
    az = fields.String(required=True)
    ru = fields.String(required=True)
    en = fields.String(required=True)


class BillerSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    category = fields.Enum(BillerCategory, by_value=True, required=True)
    mode = fields.Enum(BillerMode, by_value=True, required=True)
    utility_kind = fields.Enum(UtilityKind, by_value=True, required=True, allow_none=True)
    description = fields.Nested(TranslationsSchema, required=True)
    identifier_label = fields.Nested(TranslationsSchema, required=True, allow_none=True)
    identifier_pattern = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Matches the whole identifier, uppercased, without separators."},
    )
    identifier_example = fields.String(required=True, allow_none=True)
    has_amount_due = fields.Boolean(required=True)
    supports_autopay = fields.Boolean(required=True)
    min_amount_minor = fields.Integer(required=True)
    max_amount_minor = fields.Integer(required=True)


class BillerListSchema(Schema):
    items = fields.List(fields.Nested(BillerSchema), required=True)


class BillQuerySchema(Schema):
    subscriber_no = Text(required=True, max_length=MAX_SUBSCRIBER_NO_LENGTH)


class BillSchema(Schema):
    subscriber_no = fields.String(required=True)
    holder_name = fields.String(required=True)
    due_minor = fields.Integer(required=True, allow_none=True)


class SubscriberRequestSchema(Schema):
    """The base of every request that names a bill or a mobile number."""

    biller_id = Text(required=True, max_length=40)
    subscriber_no = Text(
        load_default=None,
        max_length=MAX_SUBSCRIBER_NO_LENGTH,
        metadata={"description": "A phone number for an operator. Null for a donation."},
    )
