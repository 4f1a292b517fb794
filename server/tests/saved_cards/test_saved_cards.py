import pytest

from tests.support.bank_cards import (
    DECLINED_CARD,
    NO_CHALLENGE_CARD,
    build_card,
    list_saved_cards,
    post_topup,
    post_transfer,
    save_topup_card,
)
from tests.support.builders import build_cardholder
from zumrud.database import db
from zumrud.saved_cards.models import TransactionCard
from zumrud.saved_cards.service import delete_saved_cards


@pytest.fixture
def cardholder():
    return build_cardholder()


def test_card_is_saved_with_its_label_after_success(cardholder, sandbox):
    response = post_topup(cardholder, save_card=True, card_label=" Salary card ")

    sandbox.run("decide_challenge", transaction_id=response.json["id"])

    [card] = list_saved_cards(cardholder)
    assert (card["masked_pan"], card["label"]) == ("•••• 1111", "Salary card")


@pytest.mark.parametrize(
    "fields",
    [
        {"save_card": True},
        {"save_card": True, "card": build_card(DECLINED_CARD)},
        {"card": build_card(NO_CHALLENGE_CARD)},
    ],
    ids=["pending", "declined", "not requested"],
)
def test_card_is_not_saved(cardholder, fields):
    post_topup(cardholder, **fields)

    assert list_saved_cards(cardholder) == []


def test_card_saved_again_keeps_one_row_and_its_label(cardholder):
    save_topup_card(cardholder, card_label="Salary card")

    save_topup_card(cardholder)

    assert [card["label"] for card in list_saved_cards(cardholder)] == ["Salary card"]


def test_card_is_saved_once_per_purpose(cardholder):
    save_topup_card(cardholder)

    post_transfer(cardholder, 100, card_number=NO_CHALLENGE_CARD, save_card=True)

    assert [card["purpose"] for card in list_saved_cards(cardholder)] == ["transfer_dest", "topup"]


def test_destination_card_cannot_be_charged(cardholder):
    save_topup_card(cardholder)
    transfer = post_transfer(cardholder, 100, card_number=NO_CHALLENGE_CARD, save_card=True)

    response = post_topup(cardholder, saved_card_id=transfer.json["saved_card_id"])

    assert response.json["code"] == "saved_card_not_found"


@pytest.mark.parametrize(
    ("label", "expected"),
    [("Ana", "Ana"), ("  ", None), (None, None), ("4111 1111 1111 1111", "•••• 1111")],
)
def test_card_is_renamed(cardholder, label, expected):
    path = f"/saved-cards/{save_topup_card(cardholder, card_label='Old')}"

    assert cardholder.client.patch(path, {"label": label}).json["label"] == expected


@pytest.mark.parametrize("label", ["x" * 31, "a\x00b", 5])
def test_invalid_label_is_refused(cardholder, label):
    path = f"/saved-cards/{save_topup_card(cardholder)}"

    assert "label" in cardholder.client.patch(path, {"label": label}).json["details"]["json"]


def test_card_is_deleted(cardholder):
    cardholder.client.delete(f"/saved-cards/{save_topup_card(cardholder)}")

    assert list_saved_cards(cardholder) == []


def test_repeated_webhook_does_not_restore_a_deleted_card(cardholder, sandbox):
    save_topup_card(cardholder)
    transfer = post_transfer(cardholder, 100, card_number=NO_CHALLENGE_CARD, save_card=True).json
    cardholder.client.delete(f"/saved-cards/{transfer['saved_card_id']}")

    sandbox.run("settle_payout", transaction_id=transfer["id"])

    assert [card["purpose"] for card in list_saved_cards(cardholder)] == ["topup"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_users_card_is_not_found(cardholder, method):
    path = f"/saved-cards/{save_topup_card(build_cardholder())}"

    assert cardholder.client.request(method, path, json={"label": "x"}).status_code == 404


def test_deleting_all_cards_leaves_only_other_users_tokens(cardholder):
    save_topup_card(cardholder)
    save_topup_card(build_cardholder())

    delete_saved_cards(cardholder.user.id)
    db.session.commit()

    assert (list_saved_cards(cardholder), db.session.query(TransactionCard).count()) == ([], 1)
