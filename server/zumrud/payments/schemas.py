from marshmallow import Schema, fields

from zumrud.auth.schemas import ApprovedRequestSchema
from zumrud.billers.schemas import SubscriberRequestSchema
from zumrud.debits.quotes import QuoteSchema
from zumrud.fields import AmountMinor, PhoneNumber
from zumrud.transactions.schemas import PaymentRequestSchema


class BillerQuoteRequestSchema(SubscriberRequestSchema):
    amount_minor = AmountMinor(required=True)
    expected_due_minor = AmountMinor(
        minimum=0,
        load_default=None,
        metadata={"description": "The due_minor that the user saw, for a debt or an invoice."},
    )


class BillerPaymentRequestSchema(
    BillerQuoteRequestSchema, PaymentRequestSchema, ApprovedRequestSchema
):
    """A bill payment or a mobile top-up."""


class BillerQuoteSchema(QuoteSchema):
    is_first_payment = fields.Boolean(
        required=True, metadata={"description": "Never true for the user's own number."}
    )
    is_duplicate = fields.Boolean(
        required=True,
        metadata={"description": "The subscriber got the same amount in the last two minutes."},
    )


class MobileNumberQuerySchema(Schema):
    phone = PhoneNumber(required=True)


class MobileNumberSchema(Schema):
    phone = fields.String(required=True)
    is_own = fields.Boolean(required=True)
    operator_id = fields.String(required=True, allow_none=True)
    last_amount_minor = fields.Integer(required=True, allow_none=True)
    payee_id = fields.UUID(required=True, allow_none=True)
    nickname = fields.String(required=True, allow_none=True)


class MobileNumberListSchema(Schema):
    items = fields.List(fields.Nested(MobileNumberSchema), required=True)
