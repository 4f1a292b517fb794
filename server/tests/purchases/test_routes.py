import pytest

from tests.support.builders import build_cardholder
from tests.support.purchases import SUPERMARKET, build_cleared_purchase, build_purchase

EVENT_KINDS = ["authorizations", "clearings", "voids", "refunds"]


@pytest.mark.parametrize("kind", EVENT_KINDS)
def test_unsigned_event_is_refused(cardholder, anonymous_client, kind):
    event = build_purchase(cardholder).event

    response = anonymous_client.post(f"/webhooks/processor/{kind}", event)

    assert response.json["code"] == "invalid_webhook"


@pytest.mark.parametrize("kind", EVENT_KINDS)
def test_unknown_card_is_refused(cardholder, kind):
    response = build_purchase(cardholder).send_event(kind, card_token="card_0", refund_id="ref_1")

    assert response.json["code"] == "unknown_card"


@pytest.mark.parametrize(
    "fields",
    [
        {"amount_minor": 0},
        {"amount_minor": -1},
        {"amount_minor": 10.5},
        {"channel": "unknown"},
        {"merchant": SUPERMARKET | {"mcc": "541"}},
        {"merchant": SUPERMARKET | {"country": "AZE"}},
        {"merchant": SUPERMARKET | {"name": "a\x00"}},
    ],
)
def test_malformed_clearing_is_refused(cardholder, fields):
    assert build_purchase(cardholder).clear(**fields).json["code"] == "validation_failed"


def test_unknown_fields_are_ignored(cardholder):
    response = build_purchase(cardholder, city="Bakı").authorize(network="local")

    assert response.json["is_approved"] is True


def test_purchase_id_of_another_card_is_refused(cardholder):
    purchase_id = build_cleared_purchase(cardholder).event["purchase_id"]

    response = build_purchase(build_cardholder()).refund(purchase_id=purchase_id)

    assert response.json["code"] == "purchase_card_mismatch"
