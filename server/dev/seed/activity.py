"""What the demo cardholder does besides everyday shopping."""

from dataclasses import dataclass
from random import Random

from dev.sandbox.agents import close_ticket, reply_to_ticket
from dev.sandbox.billers import set_amount_due
from dev.sandbox.purchases import make_purchase, refund_purchase
from dev.seed.client import SeedClient
from zumrud.clock import get_current_time, get_month
from zumrud.purchases.events import Channel
from zumrud.transactions.models import MerchantCategory

SALARY_CARD = {"number": "4242424242424242", "expiry": "12/49", "cvv": "123"}
RELATIVE_CARD_NUMBER = "5555555555554444"
SAVED_PARTNER_NAMES = ("Bərəkət Market", "Samovar Çay Evi", "Şəfa Aptek")


@dataclass(frozen=True)
class Payee:
    nickname: str
    biller_id: str
    subscriber_no: str

    def build_subscriber(self) -> dict[str, str]:
        return {"biller_id": self.biller_id, "subscriber_no": self.subscriber_no}


MOTHER = Payee("Ana", "bakcell", "+994552140987")
BROTHER = Payee("Murad", "nar", "+994703318842")
ELECTRICITY = Payee("Home electricity", "azerishiq", "104217730551208")
GAS = Payee("Home gas", "azeriqaz", "2041877305")
WATER = Payee("Home water", "azersu", "3300918274")
INTERNET = Payee("Home internet", "baktelecom-internet", "5512087")
# The day and the maximum in qəpik.
AUTOPAY_SETTINGS = {GAS: (5, 4_000), WATER: (12, 3_000), BROTHER: (20, 500)}


def save_cards(client: SeedClient) -> None:
    client.create_record(
        "/topups", amount_minor=90_000, card=SALARY_CARD, save_card=True, card_label="Salary card"
    )
    client.create_payment(
        "/transfers", 6_000, card_number=RELATIVE_CARD_NUMBER, save_card=True, card_label="Nənə"
    )


def save_payees(client: SeedClient) -> None:
    for payee in (ELECTRICITY, GAS, WATER, INTERNET, MOTHER, BROTHER):
        body = payee.build_subscriber() | {"nickname": payee.nickname}
        payee_id = client.call_api("POST", "/payees", body)["id"]
        if payee in AUTOPAY_SETTINGS:
            day, max_minor = AUTOPAY_SETTINGS[payee]
            autopay = {"day": day, "max_minor": max_minor, "approval": client.approval}
            client.call_api("PUT", f"/payees/{payee_id}/autopay", autopay)


def save_partners(client: SeedClient) -> None:
    for partner in client.call_api("GET", "/partners")["items"]:
        if partner["name"] in SAVED_PARTNER_NAMES:
            client.call_api("PUT", f"/saved-partners/{partner['id']}")


def get_saved_card_id(client: SeedClient, purpose: str) -> str:
    cards = client.call_api("GET", "/saved-cards")
    return str(next(card["id"] for card in cards if card["purpose"] == purpose))


def top_up_balance(client: SeedClient, amount_minor: int) -> None:
    saved_card_id = get_saved_card_id(client, "topup")
    client.create_record("/topups", amount_minor=amount_minor, saved_card_id=saved_card_id)


def pay_saved_card(client: SeedClient, amount_minor: int) -> None:
    saved_card_id = get_saved_card_id(client, "transfer_dest")
    client.create_payment("/transfers", amount_minor, saved_card_id=saved_card_id)


def pay_payee(client: SeedClient, payee: Payee, amount_minor: int) -> None:
    client.create_payment("/payments", amount_minor, **payee.build_subscriber())


def top_up_own_number(client: SeedClient, amount_minor: int) -> None:
    number = client.call_api("GET", "/mobile-numbers")["items"][0]
    pay_payee(client, Payee("", number["operator_id"], client.phone), amount_minor)


def issue_utility_bills() -> None:
    random = Random(get_month(get_current_time()))
    for payee in (GAS, WATER):
        set_amount_due(payee.subscriber_no, payee.biller_id, random.randrange(900, 2_800, 10))


def pay_electricity_bill(client: SeedClient, due_minor: int) -> None:
    set_amount_due(ELECTRICITY.subscriber_no, ELECTRICITY.biller_id, due_minor)
    pay_payee(client, ELECTRICITY, due_minor)


def return_part_of_purchase(client: SeedClient) -> None:
    purchase = make_purchase(client.phone, 11_800, merchant_id="M-IPEK")
    refund_purchase(purchase["purchase_id"], 4_900)


def pay_foreign_website(client: SeedClient, has_online_enabled: bool) -> None:
    client.call_api("PATCH", "/card", {"online_enabled": has_online_enabled})
    make_purchase(
        client.phone,
        2_210,
        MerchantCategory.OTHER_LOCAL,
        merchant_name="Lingua Online",
        channel=Channel.ONLINE,
        is_foreign=True,
    )


def open_decline_ticket(client: SeedClient) -> None:
    [declined_purchase, *_] = client.call_api("GET", "/account")["recent_transactions"]
    client.create_record(
        "/support/tickets",
        text="Hello! My payment to Lingua Online was declined, but I have enough money. Why?",
        transaction_id=declined_purchase["id"],
    )


def reply_to_decline_ticket(client: SeedClient) -> None:
    reply_to_ticket(
        client.phone,
        "Hello, Aysel! Online payments are probably turned off. Tap your card on Home, "
        "turn on Online payments and try again.",
    )


def send_closing_message(client: SeedClient) -> None:
    ticket_path = f"/support/tickets/{client.call_api('GET', '/support/tickets')['items'][0]['id']}"
    ticket = client.create_record(f"{ticket_path}/messages", text="That worked, thank you!")
    client.call_api("POST", f"{ticket_path}/read", {"newest_id": ticket["messages"][-1]["id"]})
    close_ticket(client.phone)


def read_notifications(client: SeedClient) -> None:
    newest_id = client.call_api("GET", "/notifications")["items"][0]["id"]
    client.call_api("POST", "/notifications/read", {"newest_id": newest_id})
