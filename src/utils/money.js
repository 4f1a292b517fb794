// Amounts are integer qəpik. Text is parsed and formatted without floating point.

const SEPARATORS = {
  az: { thousands: '.', decimal: ',' },
  en: { thousands: ',', decimal: '.' },
  ru: { thousands: '\u00a0', decimal: ',' },
};
const AMOUNT_PATTERN = /^(\d{0,7})(?:[.,](\d{0,2}))?$/;
const MAX_KEYPAD_WHOLE_DIGITS = 5;

export const CURRENCY_CODE = 'AZN';
export const CURRENCY_SIGN = '₼';

export const getDecimalSeparator = (language) => SEPARATORS[language].decimal;

/** Returns the qəpik in `text`, or null unless it is an amount with at most two decimals. */
export function parseAmount(text) {
  const match = AMOUNT_PATTERN.exec(text.replace(/\s|₼|azn/gi, ''));
  if (!match || !/\d/.test(match[0])) return null;
  const [, whole, fraction = ''] = match;
  return Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
}

export function formatInteger(value, language) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].thousands);
}

/** Returns `{ whole: '−1,284', fraction: '.50' }`. */
export function splitAmount(amountMinor, language) {
  const magnitude = Math.abs(amountMinor);
  return {
    whole: (amountMinor < 0 ? '−' : '') + formatInteger(Math.floor(magnitude / 100), language),
    fraction: getDecimalSeparator(language) + String(magnitude % 100).padStart(2, '0'),
  };
}

/** `isCompact` drops a zero fraction; `isSigned` adds a plus to a positive amount. */
export function formatMoney(amountMinor, language, options = {}) {
  const { isCompact = false, isSigned = false, unit = CURRENCY_SIGN } = options;
  const { whole, fraction } = splitAmount(amountMinor, language);
  const sign = isSigned && amountMinor > 0 ? '+' : '';
  return `${sign}${whole}${isCompact && amountMinor % 100 === 0 ? '' : fraction}\u00a0${unit}`;
}

/** Formats basis points: 750 is 7.5%. */
export function formatRate(rateBp, language) {
  return `${String(rateBp / 100).replace('.', getDecimalSeparator(language))}%`;
}

/** Returns the keypad text of an amount: 1000 is '10', 1250 is '12.50'. */
export function toAmountText(amountMinor) {
  const whole = Math.floor(amountMinor / 100);
  const fraction = amountMinor % 100;
  return fraction ? `${whole}.${String(fraction).padStart(2, '0')}` : String(whole);
}

/** Returns `text` after a press of `key`: a digit, '.' or 'backspace'. */
export function applyAmountKey(text, key) {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  const nextText = text === '0' ? key : text + key;
  const [whole, fraction = ''] = nextText.split('.');
  return whole.length > MAX_KEYPAD_WHOLE_DIGITS || fraction.length > 2 ? text : nextText;
}
