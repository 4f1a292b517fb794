"""A top-up changes status only on the acquirer's answer, never on a 3-D Secure redirect."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.debits.settlement import DEFAULT_FAILURE_REASON
from zumrud.ledger.models import SystemAccount
from zumrud.localization import Money
from zumrud.notifications.service import notify_user
from zumrud.providers.acquirer import AcquirerClient, Charge
from zumrud.providers.client import ProviderRefusedError, ProviderUnavailableError
from zumrud.providers.outcome import OutcomeStatus
from zumrud.saved_cards.models import CardPurpose
from zumrud.saved_cards.transaction_cards import save_requested_card
from zumrud.topups import messages
from zumrud.topups.models import TopupChallenge
from zumrud.transactions.lookups import (
    get_provider_transaction,
)
from zumrud.transactions.models import Transaction, TransactionStatus, TransactionType
from zumrud.transactions.service import change_status, complete_credit, lock_transaction

CHALLENGE_TIMEOUT = timedelta(minutes=15)
STATUS_MESSAGES = {
    TransactionStatus.COMPLETED: messages.TOPUP_COMPLETED,
    TransactionStatus.FAILED: messages.TOPUP_FAILED,
}


def apply_charge(transaction: Transaction, charge: Charge) -> bool:
    """Lock the account and apply `charge`. Return whether it changed the status."""
    account = lock_transaction(transaction)
    if transaction.status != TransactionStatus.PENDING:
        return False
    if charge.outcome.status == OutcomeStatus.PENDING:
        if charge.challenge_url:
            challenge = TopupChallenge(transaction_id=transaction.id, url=charge.challenge_url)
            db.session.merge(challenge)
        return False

    db.session.execute(delete(TopupChallenge).filter_by(transaction_id=transaction.id))
    if charge.outcome.status == OutcomeStatus.SUCCEEDED:
        complete_credit(account, transaction, SystemAccount.ACQUIRER)
        save_requested_card(transaction, CardPurpose.TOPUP)
    else:
        reason = charge.outcome.reason or DEFAULT_FAILURE_REASON
        change_status(transaction, TransactionStatus.FAILED, reason=reason)
    return True


def settle_topup(transaction_id: UUID, charge: Charge) -> None:
    """Apply a charge from a poll or a webhook, and notify the user. Safe to repeat."""
    transaction = get_provider_transaction(transaction_id, TransactionType.TOPUP_CARD)
    if apply_charge(transaction, charge):
        notify_user(
            transaction.user_id,
            STATUS_MESSAGES[transaction.status],
            transaction.id,
            amount=Money(transaction.amount_minor),
            card=transaction.destination,
        )
    db.session.commit()


def poll_charge(transaction: Transaction) -> None:
    """Ask about a pending top-up. Cancel it if it is abandoned or never reached the acquirer."""
    acquirer = AcquirerClient()
    try:
        if get_current_time() >= transaction.created_at + CHALLENGE_TIMEOUT:
            charge = acquirer.cancel_charge(transaction.id, "challenge_expired")
        else:
            charge = acquirer.fetch_charge(transaction.id) or acquirer.cancel_charge(
                transaction.id, "provider_unavailable"
            )
    except (ProviderUnavailableError, ProviderRefusedError):
        # Neither says anything about the charge, so the next poll asks again.
        return
    settle_topup(transaction.id, charge)
