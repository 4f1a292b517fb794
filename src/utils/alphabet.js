// Intl.Collator's Azerbaijani data depends on the device.
const ALPHABET = ' 0123456789abcçdeəfgğhxıijkqlmnoöprsştuüvwyz';
const SORT_CHARACTER_BY_LETTER = Object.fromEntries(
  [...ALPHABET].map((letter, index) => [letter, String.fromCharCode(index)]),
);

/** Returns a key whose code unit order is the Azerbaijani alphabetical order of `text`. */
export function buildSortKey(text) {
  const lowercaseText = text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
  return lowercaseText.replace(/./g, (letter) => SORT_CHARACTER_BY_LETTER[letter] ?? letter);
}

export const compareSortKeys = (first, second) => Number(first > second) - Number(first < second);
