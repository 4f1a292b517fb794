"""Applies a catalog file. Unchanged partners are not written, so the ETag survives a repeat."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import delete, insert, select, text

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.partners.catalog import BRANCH_COLUMNS, BranchValues, load_branches
from zumrud.partners.catalog_file import PartnerListing
from zumrud.partners.models import Branch, Partner


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    updated_count: int
    unchanged_count: int
    # Active partners that the file does not list.
    missing_count: int


def import_partners(listings: list[PartnerListing], *, remove_missing: bool) -> ImportSummary:
    # Serializes concurrent imports, and blocks no read.
    db.session.execute(text("LOCK TABLE partners IN SHARE ROW EXCLUSIVE MODE"))
    query = select(Partner).execution_options(populate_existing=True)
    unlisted_partners = {partner.merchant_id: partner for partner in db.session.scalars(query)}
    branches_by_partner_id = load_branches()

    added, updated = [], []
    for listing in listings:
        partner = unlisted_partners.pop(listing.merchant_id, None)
        if partner is None:
            added.append((Partner(id=uuid4(), merchant_id=listing.merchant_id), listing))
        elif not matches_listing(partner, branches_by_partner_id[partner.id], listing):
            updated.append((partner, listing))
    write_listings(added + updated)

    missing_partners = [partner for partner in unlisted_partners.values() if partner.is_active]
    if remove_missing:
        for partner in missing_partners:
            partner.is_active = False
            partner.updated_at = get_current_time()
    db.session.commit()
    unchanged_count = len(listings) - len(added) - len(updated)
    return ImportSummary(len(added), len(updated), unchanged_count, len(missing_partners))


def matches_listing(
    partner: Partner, branches: list[BranchValues], listing: PartnerListing
) -> bool:
    return (
        partner.is_active
        and partner.name == listing.name
        and partner.category == listing.category
        and partner.cashback_rate_bp == listing.cashback_rate_bp
        and set(branches) == set(listing.branches)
    )


def write_listings(changes: list[tuple[Partner, PartnerListing]]) -> None:
    if not changes:
        return
    for partner, listing in changes:
        partner.name = listing.name
        partner.category = listing.category
        partner.cashback_rate_bp = listing.cashback_rate_bp
        partner.is_active = True
        partner.updated_at = get_current_time()
        db.session.add(partner)
    partner_ids = [partner.id for partner, _ in changes]
    db.session.execute(delete(Branch).where(Branch.partner_id.in_(partner_ids)))
    branch_rows = [
        {"partner_id": partner.id, **dict(zip(BRANCH_COLUMNS, branch, strict=True))}
        for partner, listing in changes
        for branch in listing.branches
    ]
    db.session.execute(insert(Branch), branch_rows)
