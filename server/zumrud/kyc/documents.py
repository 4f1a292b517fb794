"""Identity details as people type them. The app's src/utils/documents.js has the same rules."""

import re
import unicodedata
from datetime import date

from zumrud.identifiers import normalize_identifier
from zumrud.users.models import DocumentType

ADULT_AGE_YEARS = 18
PERSONAL_CODE_PATTERN = re.compile(r"[0-9A-HJ-NP-Z]{7}")
DOCUMENT_NUMBER_PATTERNS = {
    DocumentType.ID_CARD: re.compile(r"[A-Z]{2}[0-9]{7}|AZE[0-9]{7,8}"),
    DocumentType.PASSPORT: re.compile(r"[A-Z][0-9]{7,8}"),
}
APOSTROPHE_PATTERN = re.compile("[‘’ʼ`]")
NAME_PATTERN = re.compile(r"[^\W\d_]+(?:[ '-][^\W\d_]+)*")


def normalize_personal_code(text: str) -> str | None:
    personal_code = normalize_identifier(text).replace("O", "0")
    return personal_code if PERSONAL_CODE_PATTERN.fullmatch(personal_code) else None


def normalize_document_number(doc_type: DocumentType, text: str) -> str | None:
    doc_number = normalize_identifier(text.replace("№", ""))
    return doc_number if DOCUMENT_NUMBER_PATTERNS[doc_type].fullmatch(doc_number) else None


def normalize_name(text: str) -> str | None:
    name = " ".join(unicodedata.normalize("NFC", text).split())
    name = re.sub(" ?- ?", "-", APOSTROPHE_PATTERN.sub("'", name))
    return name if NAME_PATTERN.fullmatch(name) else None


def is_adult(birth_date: date, today: date) -> bool:
    # Comparing tuples makes 1 March the birthday of 29 February in a common year.
    birthday = (birth_date.year + ADULT_AGE_YEARS, birth_date.month, birth_date.day)
    return birthday <= (today.year, today.month, today.day)
