from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.clock import get_current_time, get_local_date
from zumrud.database import Model, UuidPrimaryKey
from zumrud.search import build_search_key

# Crockford's base 32, which has no letters that look like digits.
REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


class TransactionType(StrEnum):
    TOPUP_CARD = "topup_card"
    TOPUP_TERMINAL = "topup_terminal"
    P2P_OUT = "p2p_out"
    P2P_IN = "p2p_in"
    CARD_TRANSFER = "card_transfer"
    BILL = "bill"
    MOBILE = "mobile"
    PURCHASE = "purchase"
    REFUND = "refund"
    CASHBACK = "cashback"


CREDIT_TYPES = (
    TransactionType.TOPUP_CARD,
    TransactionType.TOPUP_TERMINAL,
    TransactionType.P2P_IN,
    TransactionType.REFUND,
    TransactionType.CASHBACK,
)


class TransactionStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
    REVERSED = "reversed"


class MerchantCategory(StrEnum):
    SUPERMARKET = "supermarket"
    PHARMACY = "pharmacy"
    FUEL = "fuel"
    AUTO_PARTS = "auto_parts"
    MOBILE = "mobile"
    UTILITY = "utility"
    TAXI = "taxi"
    RESTAURANT = "restaurant"
    PARKING = "parking"
    CLOTHING = "clothing"
    CINEMA = "cinema"
    OTHER_LOCAL = "other_local"
    OTHER = "other"


class CashbackReason(StrEnum):
    """Why a payment earned less than its category's or partner's rate on its amount."""

    CAP_REACHED = "cap_reached"
    EXCLUDED = "excluded"
    FOREIGN = "foreign"
    ONLINE = "online"
    REFUNDED = "refunded"


class Transaction(Model):
    __tablename__ = "transactions"
    __table_args__ = (
        CheckConstraint("amount_minor > 0 AND fee_minor >= 0", name="positive_amount"),
        Index(None, "user_id", "created_at", "id"),
        Index(
            None,
            "user_id",
            "idempotency_key",
            unique=True,
            postgresql_where="idempotency_key IS NOT NULL",
        ),
        Index(
            None,
            "type",
            "provider_reference",
            unique=True,
            postgresql_where="provider_reference IS NOT NULL",
        ),
        Index(None, "user_id", "type", "created_at", "id"),
        *(
            Index(None, "user_id", name, "created_at", "id", postgresql_where=f"{name} IS NOT NULL")
            for name in ("biller_id", "bonus_month", "partner_id")
        ),
        Index(
            None, "user_id", "destination", "created_at", postgresql_where="biller_id IS NOT NULL"
        ),
        Index(None, "type", "created_at", postgresql_where="status = 'pending'"),
        Index(None, "original_id", postgresql_where="original_id IS NOT NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    # Always positive. `is_credit` gives the direction.
    amount_minor: Mapped[int]
    fee_minor: Mapped[int]
    merchant_category: Mapped[MerchantCategory]
    # The title of the history row: a merchant, a biller, a nickname or a masked name or card.
    counterparty: Mapped[str]
    # A phone number, a masked card number or a subscriber number.
    destination: Mapped[str | None]
    note: Mapped[str | None]
    search_key: Mapped[str]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    # A code that the app translates, for a failed or reversed transaction.
    failure_reason: Mapped[str | None]

    idempotency_key: Mapped[UUID | None]
    # The error body of a business refusal, which a retry under the same key gets again.
    refusal: Mapped[dict[str, Any] | None]
    # The provider's own id, when the provider started the transaction.
    provider_reference: Mapped[str | None]
    # When a poll last sent a pending debit to its provider again.
    resent_at: Mapped[datetime | None]
    staff_alerted_at: Mapped[datetime | None]

    # The purchase that a refund returns.
    original_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    counterparty_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The biller of a bill, or the operator of a mobile top-up.
    biller_id: Mapped[str | None]
    # A `billers.BillerCategory` value, which selects the row's icon.
    biller_category: Mapped[str | None]
    partner_id: Mapped[UUID | None]
    saved_card_id: Mapped[UUID | None]

    # What the payment holds now: a refund or a reversal lowers these three.
    eligible_spend_minor: Mapped[int]
    cashback_minor: Mapped[int]
    gb_earned_mb: Mapped[int]
    cashback_rate_bp: Mapped[int]
    cashback_reason: Mapped[CashbackReason | None]
    bonus_month: Mapped[str | None]
    # Cashback that was already paid out, and was debited when this refund or reversal posted.
    cashback_debited_minor: Mapped[int]

    def __init__(self, **values: Any) -> None:
        """Set the defaults here, because a draft is read before its insert."""
        defaults = {
            "id": uuid4(),
            "created_at": get_current_time(),
            "status": TransactionStatus.PENDING,
            "fee_minor": 0,
            "merchant_category": MerchantCategory.OTHER,
            "eligible_spend_minor": 0,
            "cashback_minor": 0,
            "gb_earned_mb": 0,
            "cashback_rate_bp": 0,
            "cashback_debited_minor": 0,
        }
        super().__init__(**(defaults | values))
        self.update_search_key()

    def update_search_key(self) -> None:
        searchable_values = filter(None, [self.counterparty, self.destination, self.note])
        self.search_key = build_search_key(" ".join(searchable_values))

    @property
    def is_credit(self) -> bool:
        return self.type in CREDIT_TYPES

    @property
    def total_minor(self) -> int:
        return self.amount_minor + self.fee_minor

    @property
    def reference(self) -> str:
        """The receipt number: the year and month, then the first 40 bits of the id."""
        code = "".join(REFERENCE_ALPHABET[self.id.int >> bit & 31] for bit in range(123, 83, -5))
        return f"{get_local_date(self.created_at):%y%m}-{code[:4]}-{code[4:]}"
