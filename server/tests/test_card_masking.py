import pytest

from zumrud.card_masking import mask_card_numbers


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4242424242424242", "•••• 4242"),
        ("kart:4242-4242-4242-4242.", "kart:•••• 4242."),
        ("4242\u00a04242\u00a04242\u200e\u00a04242", "•••• 4242"),
        ("4242\n4242\n4242\n4242", "•••• 4242"),
        ("4242 4242 4242 4241", "•••• 4241"),
        ("3782 822463 10005", "•••• 0005"),
        ("4242 4242 4242 4242 12/28", "•••• 4242 12/28"),
        ("42424242424242421228123", "•••• 4242"),
        ("Paid 12 4242 4242 4242 4242", "Paid 12 •••• 4242"),
        ("4242424242424242 or 5555555555554444", "•••• 4242 or •••• 4444"),
    ],
)
def test_card_number_is_masked(text, expected):
    assert mask_card_numbers(text) == expected


@pytest.mark.parametrize(
    "text", ["+994 50 123 45 67", "Subscriber 123456789012345", "10.01.2027, 14:32, 1,284.50 ₼"]
)
def test_other_numbers_are_kept(text):
    assert mask_card_numbers(text) == text
