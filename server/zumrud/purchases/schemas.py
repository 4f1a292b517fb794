from typing import Any

from marshmallow import Schema, fields, post_load, validate

from zumrud.fields import AmountMinor, Text
from zumrud.providers.webhooks import WebhookSchema
from zumrud.purchases.events import Channel, Merchant, PurchaseEvent, RefundEvent


class MerchantSchema(WebhookSchema):
    id = Text(required=True, max_length=100)
    name = Text(required=True, max_length=200)
    mcc = Text(required=True, max_length=4, validate=validate.Regexp(r"^[0-9]{4}$"))
    country = Text(required=True, max_length=2, validate=validate.Regexp(r"^[A-Z]{2}$"))

    @post_load
    def build_merchant(self, data: dict[str, Any], **kwargs: Any) -> Merchant:
        return Merchant(**data)


class PurchaseEventSchema(WebhookSchema):
    purchase_id = Text(required=True, max_length=100)
    card_token = Text(required=True, max_length=200)
    amount_minor = AmountMinor(required=True)
    channel = fields.Enum(Channel, by_value=True, required=True)
    merchant = fields.Nested(MerchantSchema, required=True)

    @post_load
    def build_event(self, data: dict[str, Any], **kwargs: Any) -> PurchaseEvent:
        return PurchaseEvent(**data)


class AuthorizationEventSchema(PurchaseEventSchema):
    # A merchant verifies a card by authorizing zero.
    amount_minor = AmountMinor(required=True, minimum=0)


class RefundEventSchema(PurchaseEventSchema):
    refund_id = Text(required=True, max_length=100)

    @post_load
    def build_event(self, data: dict[str, Any], **kwargs: Any) -> RefundEvent:
        return RefundEvent(**data)


class AuthorizationDecisionSchema(Schema):
    is_approved = fields.Boolean(required=True)
    decline_reason = fields.String(required=True, allow_none=True)
