"""The money rules, restated without the server's code, for the state machine to compare with."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta

AUTOPAY_MINOR = 1_000
CASHBACK_CAP_MINOR = 10_000
DATA_CAP_MB = 10_240
DAILY_LIMITS = {
    "transfer": (500_000, "transfer_limit_exceeded"),
    "mobile": (50_000, "mobile_daily_limit_exceeded"),
}


@dataclass
class ModelDebit:
    # "transfer", "mobile", "bill" or "purchase".
    kind: str
    amount_minor: int
    # In Baku time, like every moment of the model.
    created_at: datetime
    fee_minor: int = 0
    rate_percent: int = 0
    status: str = "pending"
    refunded_minor: int = 0
    cashback_minor: int = 0
    month: "ModelMonth | None" = None


@dataclass
class ModelMonth:
    spend_minor: int = 0
    cashback_minor: int = 0
    data_mb: int = 0
    is_paid: bool = False

    def change_spend(self, change_minor):
        self.spend_minor += change_minor
        # Delivered data stays.
        if not self.is_paid:
            self.data_mb = min(self.spend_minor // 1_000 * 100, DATA_CAP_MB)


@dataclass
class ModelAccount:
    balance_minor: int
    is_frozen: bool = False
    # The next run of a monthly mobile top-up, on the 1st at 09:00.
    autopay_at: datetime | None = None
    debits: list[ModelDebit] = field(default_factory=list)
    months: dict[str, ModelMonth] = field(default_factory=lambda: defaultdict(ModelMonth))

    def list_refusals(self, debit):
        """Return the code of every rule that forbids `debit`."""
        limit_minor, limit_code = DAILY_LIMITS.get(debit.kind, (None, None))
        conditions = {
            "card_frozen": self.is_frozen,
            "insufficient_balance": self.balance_minor < debit.amount_minor + debit.fee_minor,
            limit_code: limit_minor and self.sum_day(debit) + debit.amount_minor > limit_minor,
        }
        return [code for code, is_met in conditions.items() if is_met]

    def sum_day(self, debit):
        return sum(
            earlier.amount_minor
            for earlier in self.debits
            if (earlier.kind, earlier.created_at.date()) == (debit.kind, debit.created_at.date())
            and earlier.status in ("pending", "completed")
        )

    def start_debit(self, debit):
        self.debits.append(debit)
        self.balance_minor -= debit.amount_minor + debit.fee_minor

    def complete_debit(self, debit, now):
        debit.status = "completed"
        if not debit.rate_percent:
            return
        debit.month = self.months[f"{now:%Y-%m}"]
        debit.cashback_minor = min(
            debit.amount_minor * debit.rate_percent // 100,
            CASHBACK_CAP_MINOR - debit.month.cashback_minor,
        )
        debit.month.cashback_minor += debit.cashback_minor
        debit.month.change_spend(debit.amount_minor)

    def return_debit(self, debit):
        """Fail a pending debit, or reverse a completed one."""
        debit.status = "returned"
        self.balance_minor += debit.fee_minor
        self.refund_debit(debit, debit.amount_minor)

    def refund_debit(self, debit, amount_minor):
        self.balance_minor += amount_minor
        debit.refunded_minor += amount_minor
        if debit.month is None:
            return
        earned_minor = (debit.amount_minor - debit.refunded_minor) * debit.rate_percent // 100
        revoked_minor = max(0, debit.cashback_minor - earned_minor)
        debit.cashback_minor -= revoked_minor
        debit.month.cashback_minor -= revoked_minor
        debit.month.change_spend(-amount_minor)
        if debit.month.is_paid:
            self.balance_minor -= revoked_minor

    def schedule_autopay(self, now):
        run_at = now.replace(day=1, hour=9)
        self.autopay_at = run_at if run_at > now else (run_at + timedelta(days=31)).replace(day=1)

    def run_autopay(self, now):
        if self.autopay_at is None or self.autopay_at > now:
            return
        debit = ModelDebit("mobile", AUTOPAY_MINOR, now, rate_percent=1)
        if not self.list_refusals(debit):
            self.start_debit(debit)
            self.complete_debit(debit, now)
        self.schedule_autopay(now)

    def pay_bonuses(self, now):
        for name, month in self.months.items():
            if name < f"{now:%Y-%m}" and not month.is_paid:
                month.is_paid = True
                self.balance_minor += month.cashback_minor
