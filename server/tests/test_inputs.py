import pytest

from tests.support.cases import load_cases
from zumrud.card_numbers import normalize_card_number
from zumrud.phone_numbers import normalize_phone_number
from zumrud.search import build_search_key


@pytest.mark.parametrize(("text", "expected"), load_cases("phone-numbers"))
def test_phone_number_is_normalized(text, expected):
    assert normalize_phone_number(text) == expected


@pytest.mark.parametrize(("text", "expected"), load_cases("card-numbers"))
def test_card_number_is_normalized(text, expected):
    assert normalize_card_number(text) == expected


@pytest.mark.parametrize(("text", "query"), load_cases("search-keys"))
def test_spellings_share_a_search_key(text, query):
    assert build_search_key(text) == build_search_key(query)


def test_different_names_have_different_search_keys():
    assert build_search_key("Nigar") != build_search_key("Nərgiz")
