"""The whole catalog in one response. The app searches it and measures distances on the phone."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from zumrud.bonuses.rates import CATEGORY_RATES_BP, calculate_cashback
from zumrud.database import db
from zumrud.partners.models import Branch, Partner

EXAMPLE_AMOUNT_MINOR = 5_000

# Address, district, latitude, longitude, opening minute, closing minute.
BranchValues = tuple[str, str, float, float, int, int]
BRANCH_COLUMNS = ("address", "district", "lat", "lng", "opens_minute", "closes_minute")


def get_catalog_version() -> dict[str, object]:
    """Return the values on which the catalog depends, without loading it."""
    updated_at = db.session.scalar(select(func.max(Partner.updated_at)))
    return {
        "updated_at": str(updated_at),
        "rates": CATEGORY_RATES_BP,
        "example_amount_minor": EXAMPLE_AMOUNT_MINOR,
    }


def load_branches() -> dict[UUID, list[BranchValues]]:
    """Return every partner's branches, by partner id."""
    columns = [getattr(Branch, name) for name in BRANCH_COLUMNS]
    query = select(Branch.partner_id, *columns).order_by(Branch.district, Branch.address)
    branches_by_partner_id = defaultdict(list)
    for row in db.session.execute(query):
        branches_by_partner_id[row.partner_id].append(row[1:])
    return branches_by_partner_id


def build_catalog() -> dict[str, Any]:
    query = select(Partner).filter_by(is_active=True).order_by(Partner.name, Partner.id)
    partners = db.session.scalars(query).all()
    branches_by_partner_id = load_branches()
    return {
        "example_amount_minor": EXAMPLE_AMOUNT_MINOR,
        "highest_base_rate_bp": max(CATEGORY_RATES_BP.values()),
        "items": [
            {
                "id": partner.id,
                "name": partner.name,
                "category": partner.category,
                "rate_bp": partner.cashback_rate_bp,
                "base_rate_bp": CATEGORY_RATES_BP[partner.category],
                "example_minor": calculate_cashback(EXAMPLE_AMOUNT_MINOR, partner.cashback_rate_bp),
                "branches": branches_by_partner_id[partner.id],
            }
            for partner in partners
        ],
    }
