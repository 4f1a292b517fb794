from typing import Any

from zumrud.billers import service
from zumrud.billers.schemas import BillerListSchema, BillQuerySchema, BillSchema
from zumrud.billers.service import Bill
from zumrud.extensions import limiter
from zumrud.sessions.blueprint import ApiBlueprint, get_rate_limit_key

LOOKUP_RATE_LIMIT = "60 per minute; 1000 per day"

blueprint = ApiBlueprint("billers", __name__)


@blueprint.get("/billers")
@blueprint.etag
@blueprint.response(200, BillerListSchema)
def list_billers() -> dict[str, Any]:
    """List the billers that accept payments, mobile operators included."""
    return {"items": service.list_billers()}


@blueprint.get("/billers/<biller_id>/due")
@limiter.limit(LOOKUP_RATE_LIMIT, key_func=get_rate_limit_key)
@blueprint.arguments(BillQuerySchema, location="query")
@blueprint.response(200, BillSchema)
def get_amount_due(query: dict[str, str], biller_id: str) -> Bill:
    """Ask the biller for a subscriber's masked name and amount due."""
    return service.look_up_bill(biller_id, query["subscriber_no"])
