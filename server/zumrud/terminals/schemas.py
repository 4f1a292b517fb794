from marshmallow import EXCLUDE, Schema, fields

from zumrud.fields import AmountMinor, Text
from zumrud.terminals.cash_in import MAX_CASH_IN_MINOR, MIN_CASH_IN_MINOR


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


class CashInValidationSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    # As the payer typed it. A malformed number is a refusal, not a validation error.
    phone = Text(required=True, max_length=40)
    amount_minor = AmountMinor(required=True)


class CashInRecipientSchema(Schema):
    recipient_id = fields.UUID(required=True, attribute="id")
    masked_name = fields.String(required=True)


class CashInEventSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    receipt_id = Text(required=True, max_length=100)
    terminal_id = Text(required=True, max_length=40)
    recipient_id = fields.UUID(required=True)
    amount_minor = AmountMinor(required=True, minimum=MIN_CASH_IN_MINOR, maximum=MAX_CASH_IN_MINOR)
