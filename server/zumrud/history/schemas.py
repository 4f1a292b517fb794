from marshmallow import Schema, fields, validate

from zumrud.transactions.schemas import TransactionSchema


class TransactionQuerySchema(Schema):
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class TransactionPageSchema(Schema):
    items = fields.List(fields.Nested(TransactionSchema), required=True)
