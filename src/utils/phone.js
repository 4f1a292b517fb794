const MOBILE_NUMBER_PATTERN = /^(?:\+994|00994|994)?0?((?:10|5[015]|60|7[07]|99)\d{7})$/;
// Spaces, brackets, dots, dashes and direction marks.
const SEPARATOR_PATTERN = /[\s().\-\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]/g;
const NATIONAL_NUMBER_LENGTH = 9;

export const COUNTRY_CODE = '+994';

const removeSeparators = (text) => text.replace(SEPARATOR_PATTERN, '');

/** Returns `text` in E.164 form, or null unless it is an Azerbaijani mobile number. */
export function normalizePhoneNumber(text) {
  const match = MOBILE_NUMBER_PATTERN.exec(removeSeparators(text));
  return match ? COUNTRY_CODE + match[1] : null;
}

/** Returns why `text` is refused: 'foreign', 'too_short', 'too_long' or 'not_mobile'; else null. */
export function findPhoneNumberProblem(text) {
  if (normalizePhoneNumber(text)) return null;
  const compactText = removeSeparators(text);
  if (/^(\+|00)(?!994)/.test(compactText)) return 'foreign';
  const { length } = compactText.replace(/^(\+994|00994|994(?=\d{7}))?0?/, '');
  if (length === NATIONAL_NUMBER_LENGTH) return 'not_mobile';
  return length < NATIONAL_NUMBER_LENGTH ? 'too_short' : 'too_long';
}

const groupNationalDigits = (digits) =>
  [digits.slice(0, 2), digits.slice(2, 5), digits.slice(5, 7), digits.slice(7)]
    .filter(Boolean)
    .join(' ');

/** Formats an E.164 number as +994 50 123 45 67. */
export function formatPhoneNumber(phone) {
  return `${COUNTRY_CODE} ${groupNationalDigits(phone.slice(COUNTRY_CODE.length))}`;
}

/** Formats what is typed or pasted after the fixed +994. Other text stays, to be explained. */
export function formatPhoneInput(text) {
  const phone = normalizePhoneNumber(text);
  if (phone) return groupNationalDigits(phone.slice(COUNTRY_CODE.length));
  const match = /^0?(\d{1,9})$/.exec(removeSeparators(text));
  return match && !match[1].startsWith('0') ? groupNationalDigits(match[1]) : text;
}
