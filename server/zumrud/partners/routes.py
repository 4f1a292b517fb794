from typing import Any
from uuid import UUID

from zumrud.partners import service
from zumrud.partners.catalog import build_catalog, get_catalog_version
from zumrud.partners.schemas import PartnerCatalogSchema, PartnerEarningsSchema, SavedPartnersSchema
from zumrud.sessions.blueprint import ApiBlueprint, get_current_user

blueprint = ApiBlueprint("partners", __name__)


@blueprint.get("/partners")
@blueprint.etag
@blueprint.response(200, PartnerCatalogSchema)
def get_partner_catalog() -> dict[str, Any]:
    # Answers 304 here when If-None-Match is current.
    blueprint.set_etag(get_catalog_version())
    return build_catalog()


@blueprint.get("/partners/<uuid:partner_id>/earnings")
@blueprint.response(200, PartnerEarningsSchema)
def get_partner_earnings(partner_id: UUID) -> dict[str, Any]:
    return service.build_partner_earnings(get_current_user().id, partner_id)


@blueprint.get("/saved-partners")
@blueprint.response(200, SavedPartnersSchema)
def list_saved_partners() -> dict[str, Any]:
    return {"partner_ids": service.list_saved_partner_ids(get_current_user().id)}


@blueprint.put("/saved-partners/<uuid:partner_id>")
@blueprint.response(204)
def save_partner(partner_id: UUID) -> None:
    service.save_partner(get_current_user().id, partner_id)


@blueprint.delete("/saved-partners/<uuid:partner_id>")
@blueprint.response(204)
def unsave_partner(partner_id: UUID) -> None:
    service.unsave_partner(get_current_user().id, partner_id)
