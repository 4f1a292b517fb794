from functools import partial

import pytest

from tests.support.builders import build_cardholder
from tests.support.clients import run_in_parallel
from tests.support.payments import MOBILE_NUMBER, SUBSCRIBER_NO, pay_bill, save_payee
from zumrud.database import db
from zumrud.payees import service


def list_nicknames(cardholder):
    return [payee["nickname"] for payee in cardholder.client.get("/payees").json["items"]]


def test_saved_payee_has_a_normalized_subscriber_no(cardholder):
    payee = save_payee(cardholder, subscriber_no="10203 04050 60708").json

    assert (payee["category"], payee["subscriber_no"]) == ("utilities", SUBSCRIBER_NO)


def test_saving_again_renames(cardholder):
    save_payee(cardholder, "Home")

    save_payee(cardholder, "Flat")

    assert list_nicknames(cardholder) == ["Flat"]


def test_mobile_number_is_saved_once_across_operators(cardholder):
    save_payee(cardholder, "Ana", **MOBILE_NUMBER)

    save_payee(cardholder, "Ana", **MOBILE_NUMBER | {"biller_id": "nar"})

    assert list_nicknames(cardholder) == ["Ana"]


def test_parallel_saves_make_one_payee(cardholder):
    run_in_parallel(*[partial(save_payee, cardholder)] * 4)

    assert list_nicknames(cardholder) == ["Home"]


def test_charity_is_saved_without_a_subscriber_no(cardholder):
    assert save_payee(cardholder, biller_id="isti-ocaq", subscriber_no=None).status_code == 201


@pytest.mark.parametrize("nickname", ["", "   ", "x" * 41, "a\x00"])
def test_invalid_nickname_is_refused(cardholder, nickname):
    assert "nickname" in save_payee(cardholder, nickname).json["details"]["json"]


def test_card_number_in_a_nickname_is_masked(cardholder):
    assert save_payee(cardholder, "4111 1111 1111 1111").json["nickname"] == "•••• 1111"


def test_payee_count_is_limited(cardholder, monkeypatch):
    monkeypatch.setattr(service, "MAX_PAYEE_COUNT", 1)
    save_payee(cardholder)

    assert save_payee(cardholder, **MOBILE_NUMBER).json["code"] == "too_many_payees"


def test_payee_is_renamed(cardholder):
    payee_id = save_payee(cardholder).json["id"]

    cardholder.client.patch(f"/payees/{payee_id}", {"nickname": " Bağ evi "})

    assert list_nicknames(cardholder) == ["Bağ evi"]


def test_payee_is_deleted(cardholder):
    payee_id = save_payee(cardholder).json["id"]

    cardholder.client.delete(f"/payees/{payee_id}")

    assert list_nicknames(cardholder) == []


def test_payee_shows_a_payment_made_before_it_was_saved(cardholder):
    transaction = pay_bill(cardholder, 300).json

    payee = save_payee(cardholder).json

    assert (payee["last_amount_minor"], payee["last_paid_at"]) == (300, transaction["completed_at"])


def test_payee_ignores_the_same_number_at_another_biller(cardholder):
    pay_bill(cardholder, 300, biller_id="azersu")

    assert save_payee(cardholder).json["last_paid_at"] is None


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"nickname": "Mine"}),
        ("DELETE", "", None),
        ("POST", "/autopay/pause", None),
        ("DELETE", "/autopay", None),
    ],
)
def test_another_users_payee_is_not_found(cardholder, method, path, body):
    payee_id = save_payee(cardholder).json["id"]

    response = build_cardholder().client.request(method, f"/payees/{payee_id}{path}", json=body)

    assert response.status_code == 404


def test_deleting_a_users_payees_keeps_those_of_others(cardholder):
    other_cardholder = build_cardholder()
    save_payee(cardholder)
    save_payee(other_cardholder)

    service.delete_payees(cardholder.user.id)
    db.session.commit()

    assert (list_nicknames(cardholder), list_nicknames(other_cardholder)) == ([], ["Home"])


def test_payment_to_the_same_number_at_another_biller_is_not_the_last_payment(cardholder):
    payment = pay_bill(cardholder, biller_id="azersu", subscriber_no="1020304050").json

    payee = save_payee(cardholder, biller_id="azeriqaz", subscriber_no="1020304050").json

    assert (payment["status"], payee["last_paid_at"]) == ("completed", None)


def test_donation_has_its_last_payment(cardholder):
    donation = {"biller_id": "isti-ocaq", "subscriber_no": None}
    pay_bill(cardholder, 1_000, **donation)

    assert save_payee(cardholder, **donation).json["last_amount_minor"] == 1_000
