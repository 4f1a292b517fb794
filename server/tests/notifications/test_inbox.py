import pytest

from tests.support.builders import build_cardholder
from zumrud.database import db
from zumrud.debits.messages import PAYMENT_COMPLETED
from zumrud.localization import Language, Money
from zumrud.notifications.inbox import PAGE_SIZE
from zumrud.notifications.service import notify_user


@pytest.fixture
def cardholder():
    return build_cardholder()


def send_notifications(cardholder, count=1, counterparty="Azərsu"):
    for _ in range(count):
        notify_user(
            cardholder.user.id, PAYMENT_COMPLETED, counterparty=counterparty, amount=Money(128_450)
        )
    db.session.commit()


def test_inbox_follows_a_change_of_language(cardholder):
    send_notifications(cardholder)
    cardholder.user.language = Language.AZ
    db.session.commit()

    [item] = cardholder.client.get("/notifications").json["items"]

    assert item["body"] == "Azərsu: 1.284,50\u00a0₼"


def test_braces_in_a_parameter_stay_text(cardholder, sandbox):
    send_notifications(cardholder, counterparty="{amount}")

    assert sandbox.list_records("pushes")[0]["body"].startswith("{amount}: ")


def test_rolled_back_notification_is_not_pushed(cardholder, sandbox):
    notify_user(cardholder.user.id, PAYMENT_COMPLETED, counterparty="Azərsu", amount=Money(1))

    db.session.rollback()
    db.session.commit()

    assert sandbox.list_records("pushes") == []


def test_cursor_continues_after_the_first_page(cardholder):
    send_notifications(cardholder, PAGE_SIZE + 1)
    cursor = cardholder.client.get("/notifications").json["next_cursor"]

    page = cardholder.client.get("/notifications", cursor=cursor).json

    assert (len(page["items"]), page["next_cursor"]) == (1, None)


def test_notification_newer_than_the_read_mark_stays_unread(cardholder):
    send_notifications(cardholder)
    [seen_item] = cardholder.client.get("/notifications").json["items"]
    send_notifications(cardholder)

    cardholder.client.post("/notifications/read", {"newest_id": seen_item["id"]})

    assert cardholder.client.get("/account").json["unread_notification_count"] == 1
