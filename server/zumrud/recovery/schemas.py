from marshmallow import Schema, fields

from zumrud.kyc.models import RejectionReason
from zumrud.users.models import KycStatus


class RecoverySchema(Schema):
    # Of this session's newest selfie.
    status = fields.Enum(KycStatus, by_value=True, required=True)
    reason = fields.Enum(RejectionReason, by_value=True, required=True, allow_none=True)
    attempts_left = fields.Integer(required=True)
    requires_support = fields.Boolean(required=True)
