// The server's kyc/documents.py has the same rules. Both read the cases in test-cases/.

const ADULT_AGE_YEARS = 18;
const CYRILLIC_LETTERS = 'АВСЕНКМОРТХУ';
const LATIN_LETTERS = 'ABCEHKMOPTXY';
const SEPARATOR_PATTERN = /[\s\-\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069№]/g;
const PERSONAL_CODE_PATTERN = /^[0-9A-HJ-NP-Z]{7}$/;
const DOCUMENT_NUMBER_PATTERNS = {
  id_card: /^([A-Z]{2}[0-9]{7}|AZE[0-9]{7,8})$/,
  passport: /^[A-Z][0-9]{7,8}$/,
};
const NAME_PATTERN = /^\p{L}+([ '-]\p{L}+)*$/u;

function normalizeIdentifier(text) {
  return [...text.replace(SEPARATOR_PATTERN, '').toUpperCase()]
    .map((letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter)
    .join('');
}

/** Returns the FIN, or null if `text` is not one. */
export function normalizePersonalCode(text) {
  const personalCode = normalizeIdentifier(text).replaceAll('O', '0');
  return PERSONAL_CODE_PATTERN.test(personalCode) ? personalCode : null;
}

export function normalizeDocumentNumber(documentType, text) {
  const documentNumber = normalizeIdentifier(text);
  return DOCUMENT_NUMBER_PATTERNS[documentType].test(documentNumber) ? documentNumber : null;
}

export function normalizeName(text) {
  const name = text
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/ ?- ?/g, '-');
  return NAME_PATTERN.test(name) ? name : null;
}

/** Both dates are YYYY-MM-DD. */
export function isAdult(birthDate, today) {
  // Comparing text makes 1 March the birthday of 29 February in a common year.
  const birthday = `${Number(birthDate.slice(0, 4)) + ADULT_AGE_YEARS}${birthDate.slice(4)}`;
  return birthday <= today;
}
