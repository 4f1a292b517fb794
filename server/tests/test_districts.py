import pytest

from zumrud.districts import DISTRICT_BY_SEARCH_KEY, DISTRICTS, find_district


@pytest.mark.parametrize("spelling", ["Xətai", "Khatai", " XETAI ", "Хатаи"])
def test_district_is_found_in_any_spelling(spelling):
    assert find_district(spelling).name == "Xətai"


def test_no_two_districts_share_a_search_key():
    assert len(DISTRICT_BY_SEARCH_KEY) == len(DISTRICTS)
