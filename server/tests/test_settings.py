import pytest
from pydantic import ValidationError

from zumrud.settings import ProviderSettings


def test_trailing_slash_of_an_address_is_dropped():
    assert ProviderSettings(url="https://sms.example/", api_key="key").url == "https://sms.example"


def test_address_without_a_scheme_is_refused():
    with pytest.raises(ValidationError, match="url"):
        ProviderSettings(url="sms.example", api_key="key")
