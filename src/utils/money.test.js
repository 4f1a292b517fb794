import { applyAmountKey, formatMoney, parseAmount } from './money';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12,5', 1250],
  ['19.99', 1999],
  ['4.35', 435],
  [' 1 200 ₼', 120000],
  ['5.', 500],
  ['1.234', null],
  ['-5', null],
  ['1e3', null],
  ['.', null],
  ['', null],
])('parses amount %j as %j', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  ['en', '1,284.50\u00a0₼'],
  ['az', '1.284,50\u00a0₼'],
  ['ru', '1\u00a0284,50\u00a0₼'],
])('formats money in %s', (language, expected) => {
  expect(formatMoney(128450, language)).toBe(expected);
});

test('keeps the sign of a negative amount below one manat', () => {
  expect(formatMoney(-5, 'en')).toBe('−0.05\u00a0₼');
});

test.each([
  ['', '.', '0.'],
  ['0', '7', '7'],
  ['1.5', '.', '1.5'],
  ['1.55', '1', '1.55'],
  ['12', 'backspace', '1'],
])('keypad text %j and key %j give %j', (text, key, expected) => {
  expect(applyAmountKey(text, key)).toBe(expected);
});
