import pytest


@pytest.mark.parametrize(
    ("query", "expected_text"),
    [
        ({}, "1%, ən azı 0,50\u00a0₼"),
        ({"language": "ru"}, "1%, минимум 0,50\u00a0₼"),
        ({"language": "en"}, "1%, at least 0.50\u00a0₼"),
    ],
)
def test_terms_state_the_transfer_fee_in_each_language(anonymous_client, query, expected_text):
    assert expected_text in anonymous_client.get("/terms", **query).text


def test_unknown_language_is_refused(anonymous_client):
    assert anonymous_client.get("/terms", language="tr").json["code"] == "validation_failed"
