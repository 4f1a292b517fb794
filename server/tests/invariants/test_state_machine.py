"""Random sequences of money operations and clock changes, compared with a simple model."""

from datetime import datetime, timedelta
from functools import partial

import time_machine
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from dev.cardholders import create_unlocked_token
from tests.support import bank_cards
from tests.support.builders import build_cardholder, generate_phone
from tests.support.money_model import AUTOPAY_MINOR, ModelAccount, ModelDebit
from tests.support.outcomes import get_outcome
from tests.support.payments import MOBILE_NUMBER, save_payee, set_autopay
from tests.support.purchases import build_purchase
from zumrud.bonuses.models import BonusMonth
from zumrud.bonuses.tasks import pay_bonuses
from zumrud.clock import BAKU_TIMEZONE
from zumrud.database import db
from zumrud.extensions import limiter
from zumrud.payments.tasks import run_autopay
from zumrud.purchases.tasks import release_authorizations
from zumrud.reconciliation.service import find_violations

START = datetime(2027, 1, 31, 22, tzinfo=BAKU_TIMEZONE)
OPENING_BALANCES_MINOR = [1_000_000, 30_000]
RATE_PERCENT_BY_MCC = {"5411": 5, "5812": 1, "6051": 0}

user_indexes = st.sampled_from([0, 1])
# The sampled amounts reach the fee's minimum, the cashback cap and the daily limit in a few steps.
amounts = st.integers(100, 20_000) | st.sampled_from([5_099, 5_100, 199_000, 250_000, 500_000])
durations = st.sampled_from([timedelta(hours=2), timedelta(days=7), timedelta(days=28)])


class MoneyMachine(RuleBasedStateMachine):
    def __init__(self, sandbox, clock):
        super().__init__()
        self.sandbox, self.clock, self.now = sandbox, clock, START
        clock.move_to(START.timestamp())
        self.users = [build_cardholder(balance_minor=amount) for amount in OPENING_BALANCES_MINOR]
        self.accounts = [ModelAccount(amount) for amount in OPENING_BALANCES_MINOR]
        payee_id = save_payee(self.users[1], **MOBILE_NUMBER).json["id"]
        set_autopay(self.users[1], payee_id, day=1, max_minor=AUTOPAY_MINOR)
        self.accounts[1].schedule_autopay(START)
        # (account, debit, the function that delivers the provider's outcome).
        self.provider_debits = []
        # (account, debit, the processor's purchase).
        self.purchases = []
        # (the function that repeats a request, its first response).
        self.requests = []

    def send_request(self, index, path, body):
        limiter.reset()
        send_again = partial(self.users[index].client.post, path, body)
        response = send_again()
        self.requests.append((send_again, response))
        return response

    def send_debit(self, index, debit, path, expected_status, **fields):
        """Return the transaction's id, or None if the model and the server both refuse it."""
        body = self.users[index].build_payment(debit.amount_minor, **fields)
        response = self.send_request(index, path, body)
        refusals = self.accounts[index].list_refusals(debit)
        assert get_outcome(response) in (refusals or [expected_status])
        if not refusals:
            self.accounts[index].start_debit(debit)
        return response.json.get("id")

    @rule(index=user_indexes, amount_minor=amounts)
    def pay_cash_in(self, index, amount_minor):
        self.sandbox.run(
            "pay_cash_in", phone=self.users[index].user.phone, amount_minor=amount_minor
        )
        self.accounts[index].balance_minor += amount_minor

    @rule(
        index=user_indexes, amount_minor=amounts, decision=st.sampled_from(["approve", "decline"])
    )
    def top_up_from_card(self, index, amount_minor, decision):
        response = self.send_request(index, "/topups", bank_cards.build_topup(amount_minor))
        self.sandbox.run("decide_challenge", transaction_id=response.json["id"], decision=decision)
        if decision == "approve":
            self.accounts[index].balance_minor += amount_minor

    @rule(index=user_indexes, amount_minor=amounts)
    def transfer_to_user(self, index, amount_minor):
        debit = ModelDebit("transfer", amount_minor, self.now, status="completed")
        recipient_id = str(self.users[1 - index].user.id)
        if self.send_debit(index, debit, "/transfers", "completed", recipient_id=recipient_id):
            self.accounts[1 - index].balance_minor += amount_minor

    @rule(index=user_indexes, amount_minor=amounts)
    def transfer_to_card(self, index, amount_minor):
        debit = ModelDebit("transfer", amount_minor, self.now, max(amount_minor // 100, 50))
        card_number = bank_cards.SLOW_PAYOUT_CARD
        if payout_id := self.send_debit(
            index, debit, "/transfers", "pending", card_number=card_number
        ):
            settle = partial(self.sandbox.run, "settle_payout", transaction_id=payout_id)
            self.provider_debits.append((self.accounts[index], debit, settle))

    @rule(
        index=user_indexes,
        kind=st.sampled_from(["mobile", "bill"]),
        amount_minor=st.integers(100, 20_000) | st.just(20_000),
    )
    def pay_biller(self, index, kind, amount_minor):
        debit = ModelDebit(kind, amount_minor, self.now, rate_percent=1)
        phone = generate_phone()
        biller_id, subscriber_no = (
            ("azercell", phone) if kind == "mobile" else ("azersu", phone[1:])
        )
        payee = {"biller_id": biller_id, "subscriber_no": subscriber_no}
        self.sandbox.run("set_amount_due", **payee, due_minor=amount_minor)
        self.sandbox.run("hold_biller_payments", subscriber_no=subscriber_no)
        if self.send_debit(index, debit, "/payments", "pending", **payee):
            settle = partial(self.sandbox.run, "settle_biller_payment", subscriber_no=subscriber_no)
            self.provider_debits.append((self.accounts[index], debit, settle))

    @precondition(lambda self: filter_by_status(self.provider_debits, "pending", "completed"))
    @rule(data=st.data(), is_failure=st.booleans())
    def settle_provider_debit(self, data, is_failure):
        account, debit, settle = draw_record(
            data, filter_by_status(self.provider_debits, "pending", "completed")
        )
        if debit.status == "pending" and not is_failure:
            settle(status="succeeded")
            account.complete_debit(debit, self.now)
        else:
            settle(status="failed" if debit.status == "pending" else "reversed")
            account.return_debit(debit)

    @rule(index=user_indexes, amount_minor=amounts, mcc=st.sampled_from(list(RATE_PERCENT_BY_MCC)))
    def authorize_purchase(self, index, amount_minor, mcc):
        account = self.accounts[index]
        debit = ModelDebit(
            "purchase", amount_minor, self.now, rate_percent=RATE_PERCENT_BY_MCC[mcc]
        )
        purchase = build_purchase(self.users[index], amount_minor, mcc=mcc)
        refusals = account.list_refusals(debit)
        assert purchase.authorize().json["decline_reason"] in (refusals or [None])
        if not refusals:
            account.start_debit(debit)
            self.purchases.append((account, debit, purchase))

    @rule(index=user_indexes, amount_minor=amounts)
    def clear_without_authorization(self, index, amount_minor):
        account = self.accounts[index]
        debit = ModelDebit("purchase", amount_minor, self.now, rate_percent=5)
        purchase = build_purchase(self.users[index], amount_minor)
        purchase.clear()
        account.start_debit(debit)
        account.complete_debit(debit, self.now)
        self.purchases.append((account, debit, purchase))

    @precondition(lambda self: filter_by_status(self.purchases, "pending"))
    @rule(data=st.data(), change_minor=st.sampled_from([0, 300, -50, None]))
    def clear_or_void_purchase(self, data, change_minor):
        account, debit, purchase = draw_record(data, filter_by_status(self.purchases, "pending"))
        if change_minor is None:
            purchase.void()
            account.return_debit(debit)
            return
        debit.amount_minor += change_minor
        account.balance_minor -= change_minor
        purchase.clear(amount_minor=debit.amount_minor)
        account.complete_debit(debit, self.now)

    @precondition(lambda self: filter_by_status(self.purchases, "completed"))
    @rule(data=st.data(), amount_minor=amounts)
    def refund_purchase(self, data, amount_minor):
        account, debit, purchase = draw_record(data, filter_by_status(self.purchases, "completed"))
        amount_minor = min(amount_minor, debit.amount_minor - debit.refunded_minor)
        purchase.refund(amount_minor=amount_minor)
        account.refund_debit(debit, amount_minor)
        if debit.refunded_minor == debit.amount_minor:
            debit.status = "returned"

    @rule(index=user_indexes, is_frozen=st.sampled_from([False, False, True]))
    def set_frozen(self, index, is_frozen):
        user = self.users[index]
        user.client.post(
            "/card/freeze" if is_frozen else "/card/unfreeze", {"approval": user.approval}
        )
        self.accounts[index].is_frozen = is_frozen

    @precondition(lambda self: self.requests)
    @rule(data=st.data())
    def repeat_request(self, data):
        send_again, first_response = draw_record(data, self.requests)
        response = send_again()
        assert [response.json.get(name) for name in ("id", "code")] == [
            first_response.json.get(name) for name in ("id", "code")
        ]

    @rule(duration=durations, runs_jobs=st.booleans())
    def advance_clock(self, duration, runs_jobs):
        self.now += duration
        self.clock.move_to(self.now.timestamp())
        for user in self.users:
            user.client.token = create_unlocked_token(user.user)
        if runs_jobs:
            self.run_jobs()

    def run_jobs(self):
        pay_bonuses()
        run_autopay()
        release_authorizations()
        for account in self.accounts:
            account.pay_bonuses(self.now)
            account.run_autopay(self.now)
        for account, debit, _ in filter_by_status(self.purchases, "pending"):
            if self.now - debit.created_at >= timedelta(days=7):
                account.return_debit(debit)

    @invariant()
    def check_balances_and_bonuses(self):
        for user, account in zip(self.users, self.accounts, strict=True):
            assert user.get_balance() == account.balance_minor
            query = select(BonusMonth.month, BonusMonth.cashback_minor, BonusMonth.gb_mb)
            assert set(db.session.execute(query.filter_by(user_id=user.user.id))) == {
                (name, month.cashback_minor, month.data_mb)
                for name, month in account.months.items()
            }

    def teardown(self):
        assert find_violations() == []
        for user in self.users:
            statement = user.client.get("/transactions/statement", month=f"{self.now:%Y-%m}").json
            assert statement["closing_balance_minor"] == user.get_balance()


def filter_by_status(records, *statuses):
    return [record for record in records if record[1].status in statuses]


def draw_record(data, records):
    return records[data.draw(st.integers(0, len(records) - 1))]


def test_server_agrees_with_the_model(sandbox):
    machine_settings = settings(
        max_examples=12,
        stateful_step_count=40,
        derandomize=True,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    with time_machine.travel(START.timestamp(), tick=False) as clock:
        run_state_machine_as_test(lambda: MoneyMachine(sandbox, clock), settings=machine_settings)
