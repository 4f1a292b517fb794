import pytest

from tests.support.bank_cards import CHALLENGE_CARD, pay_user
from tests.support.builders import build_cardholder
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.users.models import KycStatus


def look_up_phone(sender, phone):
    return sender.client.post("/recipients/by-phone", {"phone": phone})


def search_names(sender, name):
    recipients = sender.client.get("/recipients/search", name=name).json
    return [recipient["masked_name"] for recipient in recipients]


def list_recent_names(sender):
    return [recipient["masked_name"] for recipient in sender.client.get("/recipients/recent").json]


def build_findable_user():
    return build_cardholder(first_name="İlham", last_name="Məmmədov", findable=True).user


def test_lookup_gives_only_masked_details(sender, recipient):
    assert look_up_phone(sender, "(070) 555-01-77").json == {
        "id": str(recipient.user.id),
        "masked_name": "Rəşad H.",
        "masked_phone": "+994 70 ••• •• 77",
    }


@pytest.mark.parametrize(
    ("attribute", "value"), [("kyc_status", KycStatus.PENDING), ("closed_at", get_current_time())]
)
def test_unverified_and_closed_users_look_like_unknown_numbers(sender, recipient, attribute, value):
    setattr(recipient.user, attribute, value)
    db.session.commit()

    response = look_up_phone(sender, recipient.user.phone)

    assert response.json == look_up_phone(sender, "+994705550100").json
    assert response.json["code"] == "recipient_not_found"


def test_lookup_of_own_number_is_refused(sender):
    assert look_up_phone(sender, sender.user.phone).json["code"] == "self_transfer"


def test_sixteenth_lookup_in_a_minute_is_rate_limited(sender, recipient):
    responses = [look_up_phone(sender, "0705550177") for _ in range(16)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


def test_card_lookup_names_the_holder_of_a_zumrud_card(sender, recipient, sandbox):
    card_number = sandbox.run("get_card_details", phone=recipient.user.phone)["card_number"]

    response = sender.client.post("/recipients/by-card", {"card_number": card_number})

    assert response.json == {"masked_name": "Rəşad H."}


def test_card_lookup_has_no_name_for_another_bank(sender):
    response = sender.client.post("/recipients/by-card", {"card_number": CHALLENGE_CARD})

    assert response.json == {"masked_name": None}


@pytest.mark.parametrize(
    "name", ["Məmmədov", "Mammadov", "memmedov", "Мамедов", "ILHAM", "ilh", "Mammadov  Ilham"]
)
def test_search_finds_a_name_in_any_spelling(sender, name):
    build_findable_user()

    assert search_names(sender, name) == ["İlham M."]


@pytest.mark.parametrize(
    "name", ["%%%", "___", "i m", "mmm", "Ilham Aliyev", "ilham | !x:*", "') (("]
)
def test_search_with_wildcards_initials_or_another_name_finds_nobody(sender, name):
    build_findable_user()

    assert search_names(sender, name) == []


def test_search_needs_three_characters(sender):
    assert sender.client.get("/recipients/search", name=" il ").status_code == 422


@pytest.mark.parametrize(
    ("attribute", "value"), [("findable", False), ("kyc_status", KycStatus.REJECTED)]
)
def test_search_omits_hidden_and_unverified_users(sender, attribute, value):
    setattr(build_findable_user(), attribute, value)
    db.session.commit()

    assert search_names(sender, "Ilham") == []


def test_search_omits_the_sender():
    assert search_names(build_cardholder(findable=True), "Aysel") == []


def test_search_returns_at_most_ten_users(sender):
    users = [build_findable_user() for _ in range(11)]

    assert len(search_names(sender, users[0].first_name)) == 10


def test_recent_recipients_are_distinct_and_newest_first(sender, recipient):
    other_recipient = build_cardholder(first_name="Nigar", last_name="Quliyeva")
    pay_user(sender, recipient, 100)
    pay_user(sender, other_recipient, 100)
    pay_user(sender, recipient, 100)

    assert list_recent_names(sender) == ["Rəşad H.", "Nigar Q."]


def test_recent_recipients_come_from_the_latest_transfers_only(sender, recipient, monkeypatch):
    monkeypatch.setattr("zumrud.transactions.lookups.RECENT_PAYMENT_COUNT", 1)
    pay_user(sender, build_cardholder(first_name="Nigar", last_name="Quliyeva"), 100)
    pay_user(sender, recipient, 100)

    assert list_recent_names(sender) == ["Rəşad H."]


def test_refused_transfer_adds_no_recent_recipient(sender, recipient):
    pay_user(sender, recipient, 20_000)

    assert list_recent_names(sender) == []


def test_recipient_is_read_by_id(sender, recipient):
    assert sender.client.get(f"/recipients/{recipient.user.id}").json["masked_name"] == "Rəşad H."
