"""Authorizations: a pending debit or a decline, and the release of those that never clear."""

from dataclasses import dataclass

from zumrud.cards.models import CardStatus
from zumrud.cards.service import get_open_card
from zumrud.database import db
from zumrud.debits.checks import check_debit_allowed
from zumrud.debits.postings import fail_debit, start_debit
from zumrud.ledger.service import LockedAccount
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.purchases import messages
from zumrud.purchases.errors import ContactlessPaymentsDisabledError, OnlinePaymentsDisabledError
from zumrud.purchases.events import Channel, PurchaseEvent
from zumrud.purchases.records import build_purchase, find_purchase, lock_card_account
from zumrud.transactions.errors import PaymentRefusedError
from zumrud.transactions.models import Transaction, TransactionStatus
from zumrud.transactions.service import change_status, lock_transaction

VOIDED_REASON = "purchase_voided"
EXPIRED_REASON = "authorization_expired"


@dataclass(frozen=True)
class AuthorizationDecision:
    decline_reason: str | None

    @property
    def is_approved(self) -> bool:
        return self.decline_reason is None


def authorize_purchase(event: PurchaseEvent) -> AuthorizationDecision:
    """Debit the amount as pending, or decline it. A repeated event gets the stored decision."""
    account = lock_card_account(event.card_token)
    if purchase := find_purchase(account, event):
        is_failed = purchase.status == TransactionStatus.FAILED
        return AuthorizationDecision(purchase.failure_reason if is_failed else None)

    decline_reason = find_decline_reason(account, event)
    # A card verification moves no money, so it has no transaction.
    if event.amount_minor == 0:
        return AuthorizationDecision(decline_reason)

    purchase = build_purchase(account, event)
    if decline_reason:
        decline_purchase(purchase, decline_reason)
    else:
        start_debit(account, purchase)
    db.session.commit()
    return AuthorizationDecision(decline_reason)


def void_purchase(event: PurchaseEvent) -> None:
    """Return an authorization that the merchant cancelled. A cleared purchase needs a refund."""
    account = lock_card_account(event.card_token)
    purchase = find_purchase(account, event)
    if purchase is None:
        # The failed row declines the authorization if it arrives later.
        purchase = build_purchase(account, event)
        change_status(purchase, TransactionStatus.FAILED, reason=VOIDED_REASON)
    elif purchase.status == TransactionStatus.PENDING:
        release_purchase(account, purchase, VOIDED_REASON)
    db.session.commit()


def expire_authorization(purchase: Transaction) -> None:
    account = lock_transaction(purchase)
    if purchase.status == TransactionStatus.PENDING:
        release_purchase(account, purchase, EXPIRED_REASON)
    db.session.commit()


def find_decline_reason(account: LockedAccount, event: PurchaseEvent) -> str | None:
    try:
        check_channel_enabled(account, event.channel)
        check_debit_allowed(account.user_id, account.balance_minor, event.amount_minor)
    except PaymentRefusedError as error:
        return error.code
    return None


def check_channel_enabled(account: LockedAccount, channel: Channel) -> None:
    card = get_open_card(account.user_id)
    # A freeze stops every channel, so it is the reason to report.
    if card.status == CardStatus.FROZEN:
        return
    if channel == Channel.ONLINE and not card.online_enabled:
        raise OnlinePaymentsDisabledError
    if channel == Channel.CONTACTLESS and not card.contactless_enabled:
        raise ContactlessPaymentsDisabledError


def decline_purchase(purchase: Transaction, reason: str) -> None:
    change_status(purchase, TransactionStatus.FAILED, reason=reason)
    notify_user(
        purchase.user_id,
        messages.PURCHASE_DECLINED,
        purchase.id,
        merchant=purchase.counterparty,
        amount=Money(purchase.amount_minor),
        reason=messages.DECLINE_REASONS[reason],
    )


def release_purchase(account: LockedAccount, purchase: Transaction, reason: str) -> None:
    fail_debit(account, purchase, reason)
    notify_user(
        purchase.user_id,
        messages.PURCHASE_RELEASED,
        purchase.id,
        merchant=purchase.counterparty,
        amount=Money(purchase.amount_minor),
    )
