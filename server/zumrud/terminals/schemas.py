from marshmallow import Schema, fields

from zumrud.fields import AmountMinor, Text
from zumrud.providers.webhooks import WebhookSchema
from zumrud.topups.limits import MAX_TOPUP_MINOR, MIN_TOPUP_MINOR


class TerminalSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    address = fields.String(required=True)
    district = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)


class TerminalCatalogSchema(Schema):
    items = fields.List(fields.Nested(TerminalSchema), required=True)
    min_amount_minor = fields.Integer(required=True)
    max_amount_minor = fields.Integer(required=True)


class CashInValidationSchema(WebhookSchema):
    # As the payer typed it. A malformed number is a refusal, not a validation error.
    phone = Text(required=True, max_length=40)
    amount_minor = AmountMinor(required=True)


class CashInRecipientSchema(Schema):
    recipient_id = fields.UUID(required=True, attribute="id")
    masked_name = fields.String(required=True)


class CashInEventSchema(WebhookSchema):
    receipt_id = Text(required=True, max_length=100)
    terminal_id = Text(required=True, max_length=40)
    recipient_id = fields.UUID(required=True)
    amount_minor = AmountMinor(required=True, minimum=MIN_TOPUP_MINOR, maximum=MAX_TOPUP_MINOR)
