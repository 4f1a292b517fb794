from marshmallow import Schema, fields

from zumrud.localization import Language
from zumrud.users.models import DocumentType, KycStatus


class PreferenceChangesSchema(Schema):
    language = fields.Enum(Language, by_value=True)
    findable = fields.Boolean()


class PreferencesSchema(Schema):
    language = fields.Enum(Language, by_value=True, required=True)
    findable = fields.Boolean(required=True)


class ProfileSchema(PreferencesSchema):
    phone = fields.String(required=True)
    full_name = fields.String(required=True)
    birth_date = fields.Date(required=True)
    doc_type = fields.Enum(DocumentType, by_value=True, required=True)
    masked_doc_number = fields.String(required=True)
    masked_personal_code = fields.String(required=True)
    kyc_status = fields.Enum(KycStatus, by_value=True, required=True)
    biometric_enabled = fields.Boolean(required=True)
    terms_version = fields.String(required=True)
    created_at = fields.DateTime(required=True)


class TermsQuerySchema(Schema):
    language = fields.Enum(Language, by_value=True, load_default=Language.AZ)
