"""The demo cardholder: three months of activity that ends now."""

from collections.abc import Callable, Iterator
from datetime import date, datetime, time, timedelta
from functools import partial

import time_machine

from dev import cardholders
from dev.sandbox.accounts import Job, get_user_by_phone, run_job
from dev.sandbox.controls import Phone, get_api_app, register_control
from dev.sandbox.purchases import make_purchase
from dev.sandbox.store import Record
from dev.sandbox.terminals import pay_cash_in
from dev.seed import activity
from dev.seed.client import SeedClient, find_user, sign_in
from dev.seed.shopping import generate_purchases
from dev.seed.timeline import Event, run_events
from zumrud.clock import BAKU_TIMEZONE, get_current_time, get_day_start, get_local_date

DEMO_PHONE = "+994505550123"
FRIENDS = [
    ("+994505550124", "Rəşad", "Həsənov"),
    ("+994555550125", "Nigar", "Əliyeva"),
    ("+994705550126", "İlham", "Quliyev"),
    ("+994775550127", "Günel", "Şirinova"),
]
HISTORY_DAY_COUNT = 92
# Random purchases end this long ago, so that Home always lists the same recent transactions.
RECENT_PERIOD = timedelta(hours=30)

Action = Callable[[], object]


@register_control("Accounts")
def seed_demo_cardholder(phone: Phone = DEMO_PHONE, has_biometrics: bool = False) -> Record:
    """Create Aysel with three months of activity and the passcode 482915. It takes a while."""
    with get_api_app().app_context():
        if find_user(phone):
            raise ValueError(f"a user already has phone {phone}")
    now = get_current_time()
    start = get_day_start(now) - timedelta(days=HISTORY_DAY_COUNT, hours=-10)
    with time_machine.travel(start.timestamp()):
        client = sign_in(phone, "Aysel", "Məmmədova")
        friends = [sign_in(*friend) for friend in FRIENDS]

    run_events(
        [
            *build_first_events(client, friends, start),
            *generate_routine_events(client, friends, get_local_date(start), now),
            *build_occasional_events(client, friends, now),
        ]
    )
    for signed_in_client in (client, *friends):
        signed_in_client.sign_out()

    with get_api_app().app_context():
        user = get_user_by_phone(phone)
        return {
            "user_id": user.id,
            "phone": phone,
            "token": cardholders.create_unlocked_token(user),
            "biometric_credential": cardholders.enable_biometrics(user) if has_biometrics else None,
        }


def build_first_events(
    client: SeedClient, friends: list[SeedClient], start: datetime
) -> list[Event]:
    actions: list[Action] = [
        partial(activity.save_cards, client),
        partial(activity.save_payees, client),
        partial(activity.save_partners, client),
        activity.issue_utility_bills,
        *(partial(pay_cash_in, friend.phone, 30_000) for friend in friends),
    ]
    return [Event(start + timedelta(minutes=5 + index), act) for index, act in enumerate(actions)]


def generate_routine_events(
    client: SeedClient, friends: list[SeedClient], first_day: date, now: datetime
) -> Iterator[Event]:
    monthly_actions = list_monthly_actions(client, friends)
    for day_index in range(1, HISTORY_DAY_COUNT + 1):
        day = first_day + timedelta(days=day_index)
        events = [*generate_purchases(client.phone, day)] + [
            Event(datetime.combine(day, local_time, BAKU_TIMEZONE), action)
            for day_of_month, local_time, action in monthly_actions
            if day_of_month == day.day
        ]
        yield from (event for event in events if event.occurs_at < now - RECENT_PERIOD)
        yield from (event for event in list_job_events(day) if event.occurs_at < now)


def list_monthly_actions(
    client: SeedClient, friends: list[SeedClient]
) -> list[tuple[int, time, Action]]:
    reshad, nigar, ilham, _ = friends
    return [
        (1, time(11, 24), partial(activity.top_up_balance, client, 50_000)),
        (3, time(20, 41), partial(activity.top_up_own_number, client, 1_500)),
        (4, time(21, 8), partial(activity.pay_payee, client, activity.INTERNET, 2_500)),
        (7, time(14, 17), partial(client.send_transfer, nigar, 1_800, "Lunch")),
        (11, time(9, 52), partial(activity.top_up_balance, client, 45_000)),
        (14, time(19, 3), partial(activity.pay_saved_card, client, 8_000)),
        (16, time(12, 36), partial(activity.pay_payee, client, activity.MOTHER, 1_000)),
        (18, time(22, 14), partial(ilham.send_transfer, client, 3_200, "My share of dinner")),
        (21, time(10, 9), partial(activity.top_up_balance, client, 40_000)),
        (23, time(18, 47), partial(client.send_transfer, reshad, 2_000, "Football pitch")),
        (26, time(13, 5), partial(activity.top_up_own_number, client, 500)),
    ]


def list_job_events(day: date) -> list[Event]:
    """List what the worker and the billers do on `day`."""
    timed_actions: list[tuple[time, Action]] = []
    if day.day == 1:
        timed_actions += [
            (time(0, 5), partial(run_job, Job["pay_bonuses"])),
            (time(0, 10), partial(run_job, Job["deliver_bonus_data"])),
            (time(8), activity.issue_utility_bills),
        ]
    if day.day in (autopay_day for autopay_day, _ in activity.AUTOPAY_SETTINGS.values()):
        timed_actions.append((time(9), partial(run_job, Job["run_autopay"])))
    return [
        Event(datetime.combine(day, local_time, BAKU_TIMEZONE), action)
        for local_time, action in timed_actions
    ]


def build_occasional_events(
    client: SeedClient, friends: list[SeedClient], now: datetime
) -> list[Event]:
    reshad, nigar, _, gunel = friends
    # The days before today, and the time in Baku.
    earlier_actions: list[tuple[int, time, Action]] = [
        (63, time(20, 12), partial(activity.pay_electricity_bill, client, 2_160)),
        (55, time(16, 30), partial(pay_cash_in, client.phone, 15_000, "T-1010")),
        (47, time(12, 2), partial(client.send_transfer, gunel, 5_000, "Happy birthday!")),
        (32, time(21, 45), partial(activity.pay_electricity_bill, client, 2_530)),
        (24, time(15, 26), partial(activity.return_part_of_purchase, client)),
        (13, time(18, 9), partial(pay_cash_in, client.phone, 10_000)),
        (8, time(21, 33), partial(nigar.send_transfer, client, 1_400, "Taxi")),
        (6, time(23, 2), partial(activity.pay_foreign_website, client, has_online_enabled=False)),
        (6, time(23, 5), partial(activity.open_decline_ticket, client)),
        (6, time(23, 11), partial(activity.reply_to_decline_ticket, client)),
        (6, time(23, 14), partial(activity.pay_foreign_website, client, has_online_enabled=True)),
        (6, time(23, 15), partial(activity.send_closing_message, client)),
        (2, time(8, 30), partial(activity.read_notifications, client)),
    ]
    # The minutes before now.
    recent_actions: list[tuple[int, Action]] = [
        (1_620, partial(make_purchase, client.phone, 1_850, merchant_id="M-SAMOVAR")),
        (1_490, partial(activity.pay_electricity_bill, client, 2_840)),
        (1_375, partial(reshad.send_transfer, client, 2_500, "For the tickets")),
        (215, partial(activity.pay_payee, client, activity.MOTHER, 1_000)),
        (8, partial(make_purchase, client.phone, 4_680, merchant_id="M-BEREKET")),
    ]
    today = get_local_date(now)
    return [
        Event(datetime.combine(today - timedelta(days), local_time, BAKU_TIMEZONE), action)
        for days, local_time, action in earlier_actions
    ] + [Event(now - timedelta(minutes=minutes), action) for minutes, action in recent_actions]
