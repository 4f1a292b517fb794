"""Builders for bills, mobile top-ups and payees. They need the sample biller catalog."""

from datetime import datetime

import time_machine

from dev.seed.catalogs import CATALOG_DIRECTORY
from zumrud.billers.importer import import_billers
from zumrud.billers.service import get_biller
from zumrud.database import db

BAKCELL_PHONE = "+994555550142"
UNKNOWN_PHONE = "+994555540404"
SUBSCRIBER_NO = "102030405060708"
UNKNOWN_SUBSCRIBER_NO = "102030405040404"
MOBILE_NUMBER = {"biller_id": "bakcell", "subscriber_no": BAKCELL_PHONE}
ELECTRICITY_BILL = {"biller_id": "azerishiq", "subscriber_no": SUBSCRIBER_NO}


def import_sample_billers():
    import_billers(CATALOG_DIRECTORY / "billers.csv")


def deactivate_biller(biller_id):
    get_biller(biller_id).is_active = False
    db.session.commit()


def travel_to_baku_time(baku_time):
    """Return a context manager that stops the clock at `baku_time`, such as 2027-02-05T09:00."""
    return time_machine.travel(datetime.fromisoformat(f"{baku_time}+04:00").timestamp(), tick=False)


def top_up_mobile(cardholder, amount_minor=1_000, **fields):
    body = cardholder.build_payment(amount_minor, **(MOBILE_NUMBER | fields))
    return cardholder.client.post("/payments", body)


def pay_bill(cardholder, amount_minor=1_000, **fields):
    body = cardholder.build_payment(amount_minor, **(ELECTRICITY_BILL | fields))
    return cardholder.client.post("/payments", body)


def request_quote(cardholder, amount_minor=1_000, **fields):
    body = MOBILE_NUMBER | {"amount_minor": amount_minor} | fields
    return cardholder.client.post("/payments/quote", body).json


def save_payee(cardholder, nickname="Home", **fields):
    return cardholder.client.post("/payees", ELECTRICITY_BILL | {"nickname": nickname} | fields)


def set_autopay(cardholder, payee_id, day=5, max_minor=3_000, **fields):
    body = {"day": day, "max_minor": max_minor, "approval": cardholder.approval} | fields
    return cardholder.client.put(f"/payees/{payee_id}/autopay", body)
