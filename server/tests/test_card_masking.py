import pytest

from zumrud.card_masking import mask_card_numbers


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("4111111111111111", "•••• 1111"),
        ("card:5555-5555-5555-4444.", "card:•••• 4444."),
        ("4111\u00a01111\u00a01111\u00a01111 12/29", "•••• 1111 12/29"),
        ("no. 5 4111 1111 1111 1111", "no. 5 •••• 1111"),
        ("4111111111111111 5555555555554444", "•••• 1111 •••• 4444"),
    ],
)
def test_card_number_in_text_is_masked(text, expected):
    assert mask_card_numbers(text) == expected


@pytest.mark.parametrize("text", ["+994 50 123 45 67", "4111 1111 1111 1112", "10.01.2027", ""])
def test_other_digits_are_kept(text):
    assert mask_card_numbers(text) == text
