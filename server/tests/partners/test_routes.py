from uuid import uuid4

import pytest

from tests.support.builders import build_cardholder, build_completed_debit, build_pending_debit
from tests.support.partners import build_catalog_text, build_partner, import_rows, run_import


@pytest.fixture
def partner(tmp_path):
    return build_partner(tmp_path)


@pytest.fixture
def cardholder():
    return build_cardholder(balance_minor=100_000)


def revalidate_catalog(cardholder, etag):
    return cardholder.client.request("GET", "/partners", headers={"If-None-Match": etag})


def get_earnings(cardholder, partner):
    return cardholder.client.get(f"/partners/{partner.id}/earnings").json


def list_saved_ids(cardholder):
    return cardholder.client.get("/saved-partners").json["partner_ids"]


def test_catalog_lists_a_partner_with_its_rates_and_branches(cardholder, partner):
    assert cardholder.client.get("/partners").json["items"] == [
        {
            "id": str(partner.id),
            "name": "Bərəkət Market",
            "category": "supermarket",
            "rate_bp": 700,
            "base_rate_bp": 500,
            "example_minor": 350,
            "branches": [["Nizami küç. 84", "Səbail", 40.3742, 49.8412, 480, 1380]],
        }
    ]


def test_catalog_is_empty_before_the_first_import(cardholder):
    assert cardholder.client.get("/partners").json["items"] == []


def test_catalog_is_not_modified_after_a_repeated_import(cardholder, partner, tmp_path):
    etag = cardholder.client.get("/partners").headers["ETag"]

    import_rows(tmp_path, {})

    response = revalidate_catalog(cardholder, etag)
    assert (response.status_code, response.data) == (304, b"")


def test_catalog_is_sent_again_after_a_branch_changes(cardholder, partner, tmp_path):
    etag = cardholder.client.get("/partners").headers["ETag"]

    import_rows(tmp_path, {"hours": "24h"})

    assert revalidate_catalog(cardholder, etag).status_code == 200


def test_removed_partner_leaves_the_revalidated_catalog(cardholder, tmp_path):
    import_rows(tmp_path, {}, {"merchant_id": "M-SUNBUL", "name": "Sünbül Market"})
    etag = cardholder.client.get("/partners").headers["ETag"]

    run_import(tmp_path, build_catalog_text({}), "--remove-missing")

    assert len(revalidate_catalog(cardholder, etag).json["items"]) == 1


def test_earnings_sum_the_completed_purchases_at_the_partner(cardholder, partner):
    build_completed_debit(cardholder, 5_000, partner_id=partner.id, cashback_rate_bp=700)
    build_completed_debit(cardholder, 1_000, partner_id=partner.id, cashback_rate_bp=700)
    build_pending_debit(cardholder, 1_000, partner_id=partner.id, cashback_rate_bp=700)

    earnings = get_earnings(cardholder, partner)

    assert (earnings["purchase_count"], earnings["earned_minor"]) == (2, 420)


def test_purchase_elsewhere_lowers_only_the_cashback_left(cardholder, partner):
    build_completed_debit(cardholder, 20_000, cashback_rate_bp=500)

    earnings = get_earnings(cardholder, partner)

    assert (earnings["earned_minor"], earnings["cashback_left_minor"]) == (0, 9_000)


def test_earnings_exclude_other_users(cardholder, partner):
    build_completed_debit(cardholder, 5_000, partner_id=partner.id, cashback_rate_bp=700)

    assert get_earnings(build_cardholder(), partner)["earned_minor"] == 0


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/partners/{}/earnings"), ("PUT", "/saved-partners/{}")]
)
def test_unknown_partner_is_not_found(cardholder, method, path):
    assert cardholder.client.request(method, path.format(uuid4())).status_code == 404


def test_saving_twice_lists_the_partner_once(cardholder, partner):
    cardholder.client.put(f"/saved-partners/{partner.id}")
    cardholder.client.put(f"/saved-partners/{partner.id}")

    assert list_saved_ids(cardholder) == [str(partner.id)]


def test_unsaved_partner_leaves_the_list(cardholder, partner):
    cardholder.client.put(f"/saved-partners/{partner.id}")

    cardholder.client.delete(f"/saved-partners/{partner.id}")

    assert list_saved_ids(cardholder) == []


def test_saved_partners_are_per_user(cardholder, partner):
    cardholder.client.put(f"/saved-partners/{partner.id}")

    assert list_saved_ids(build_cardholder()) == []
