"""Creates verified cardholders without going through onboarding."""

import secrets
from datetime import date

from zumrud.auth.passcodes import hash_passcode
from zumrud.cards.service import issue_card
from zumrud.crypto import calculate_digest
from zumrud.database import db
from zumrud.ledger.models import SystemAccount
from zumrud.ledger.service import lock_account, open_account
from zumrud.localization import Language
from zumrud.search import build_search_key
from zumrud.sessions.service import create_session, create_session_token, mark_unlocked
from zumrud.transactions.models import Transaction, TransactionType
from zumrud.transactions.service import complete_credit
from zumrud.users.models import DocumentType, KycStatus, User

PASSCODE = "482915"
PERSONAL_CODE_ALPHABET = "0123456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def create_cardholder(
    phone: str,
    first_name: str = "Aysel",
    last_name: str = "Məmmədova",
    balance_minor: int = 0,
    language: Language = Language.EN,
    findable: bool = False,
) -> User:
    personal_code = "".join(secrets.choice(PERSONAL_CODE_ALPHABET) for _ in range(7))
    user = User(
        phone=phone,
        language=language,
        terms_version="2027-01",
        first_name=first_name,
        last_name=last_name,
        name_search_key=build_search_key(f"{first_name} {last_name}"),
        birth_date=date(1994, 3, 14),
        doc_type=DocumentType.ID_CARD,
        doc_number="AA1234567",
        personal_code=personal_code,
        personal_code_digest=calculate_digest(personal_code),
        kyc_status=KycStatus.APPROVED,
        passcode_hash=hash_passcode(PASSCODE),
        findable=findable,
    )
    db.session.add(user)
    db.session.flush()
    open_account(user.id)
    db.session.commit()
    issue_card(user)
    if balance_minor:
        credit_balance(user, balance_minor)
    return user


def credit_balance(user: User, amount_minor: int) -> None:
    transaction = Transaction(
        user_id=user.id,
        type=TransactionType.TOPUP_TERMINAL,
        amount_minor=amount_minor,
        counterparty="28 May metrosu",
    )
    complete_credit(lock_account(user.id), transaction, SystemAccount.TERMINALS)
    db.session.commit()


def create_unlocked_token(user: User) -> str:
    session = create_session(user)
    mark_unlocked(session)
    db.session.commit()
    return create_session_token(session)


def enable_biometrics(user: User) -> str:
    """Return the user's new biometric credential."""
    credential = secrets.token_urlsafe(32)
    user.biometric_credential_digest = calculate_digest(credential)
    db.session.commit()
    return credential
