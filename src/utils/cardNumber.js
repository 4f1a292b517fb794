import { getMonthKey } from './dates';

// Spaces, hyphens and direction marks.
const SEPARATOR_PATTERN = /[\s\-\u200e\u200f\u202a-\u202e]/g;
const EXPIRY_PATTERN = /^(0[1-9]|1[0-2])\/(\d{2})$/;

export const extractDigits = (text) => text.replace(/\D/g, '');

function passesLuhnCheck(digits) {
  const values = [...digits].reverse().map((digit, index) => Number(digit) * (1 + (index % 2)));
  return values.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Returns the digits of `text`, or null unless they are a valid card number. */
export function normalizeCardNumber(text) {
  const digits = text.replace(SEPARATOR_PATTERN, '');
  return /^\d{13,19}$/.test(digits) && passesLuhnCheck(digits) ? digits : null;
}

/** Formats the digits of `text` in groups of four. */
export const formatCardNumber = (text) => extractDigits(text).replace(/(\d{4})(?=\d)/g, '$1 ');

export const maskCardNumber = (text) => `•••• ${extractDigits(text).slice(-4)}`;

/** Formats a typed, pasted or autofilled expiry as MM/YY, or as much of it as there is. */
export function formatExpiry(text) {
  const digits = extractDigits(text.trim().replace(/^(?=[2-9]|1\D)/, '0'));
  const year = digits.slice(2).replace(/^20(?=\d{2})/, '');
  return [digits.slice(0, 2), year.slice(0, 4)].filter(Boolean).join('/');
}

export const isValidExpiry = (text) => EXPIRY_PATTERN.test(text);

/** A card is valid through the last day of its MM/YY month in Baku. */
export const isExpired = (expiry) =>
  expiry.replace(EXPIRY_PATTERN, '20$2-$1') < getMonthKey(Date.now());
