import pytest

from zumrud.purchases.categories import Classification, classify_purchase
from zumrud.purchases.events import Channel, Merchant


def classify_merchant(mcc, channel=Channel.CONTACTLESS, country="AZ", partner_rate_bp=0):
    return classify_purchase(Merchant("M-1", "Merchant", mcc, country), channel, partner_rate_bp)


@pytest.mark.parametrize(
    ("mccs", "expected"),
    [
        ("5411 5422 5441 5451 5462 5499", Classification("supermarket", 500)),
        ("5912", Classification("pharmacy", 500)),
        ("5541 5542", Classification("fuel", 500)),
        ("5531 5532 5533", Classification("auto_parts", 500)),
        ("4121", Classification("taxi", 100)),
        ("5812 5813 5814", Classification("restaurant", 100)),
        ("7523", Classification("parking", 100)),
        ("7832", Classification("cinema", 100)),
        ("5611 5621 5631 5641 5651 5655 5661 5681 5691 5699", Classification("clothing", 100)),
        ("4900", Classification("utility", 100)),
        ("4814", Classification("mobile", 100)),
        ("5942 0000 6535", Classification("other_local", 100)),
        ("4829 6010 6011 6012 6050 6051 6211 6532 6533", Classification("other", 0, "excluded")),
        ("6536 6537 6538 6540 7800 7801 7802 7995 9406", Classification("other", 0, "excluded")),
    ],
)
def test_mcc_sets_category_and_rate(mccs, expected):
    assert set(map(classify_merchant, mccs.split())) == {expected}


@pytest.mark.parametrize(
    ("mcc", "expected"),
    [
        ("5411", Classification("other_local", 100, "online")),
        ("5812", Classification("other_local", 100)),
        ("7995", Classification("other", 0, "excluded")),
    ],
)
def test_online_purchase_earns_at_most_one_percent(mcc, expected):
    assert classify_merchant(mcc, Channel.ONLINE) == expected


@pytest.mark.parametrize(
    ("channel", "partner_rate_bp", "expected_rate_bp"),
    [(Channel.CHIP, 700, 700), (Channel.CHIP, 300, 500), (Channel.ONLINE, 300, 300)],
)
def test_partner_rate_applies_when_higher(channel, partner_rate_bp, expected_rate_bp):
    classification = classify_merchant("5411", channel, partner_rate_bp=partner_rate_bp)

    assert classification.rate_bp == expected_rate_bp


@pytest.mark.parametrize(
    ("mcc", "country", "expected_reason"), [("5411", "TR", "foreign"), ("6051", "AZ", "excluded")]
)
def test_partner_rate_does_not_lift_an_exclusion(mcc, country, expected_reason):
    classification = classify_merchant(mcc, country=country, partner_rate_bp=700)

    assert classification == Classification("other", 0, expected_reason)
