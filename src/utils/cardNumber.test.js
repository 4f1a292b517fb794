import cardNumberCases from '../../test-cases/card-numbers.json';
import {
  formatCardNumber,
  formatExpiry,
  isExpired,
  isValidExpiry,
  maskCardNumber,
  normalizeCardNumber,
} from './cardNumber';

afterEach(() => jest.useRealTimers());

test.each(cardNumberCases)('normalizes card number %j to %j', (text, expected) => {
  expect(normalizeCardNumber(text)).toBe(expected);
});

test.each([
  ['4111', '4111'],
  ['41111', '4111 1'],
  ['Kart: 4111-1111-1111-1111\n', '4111 1111 1111 1111'],
])('formats card number %j as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test('masks all but the last four digits', () => {
  expect(maskCardNumber('5555 5555 5555 4444')).toBe('•••• 4444');
});

test.each([
  ['', ''],
  ['1', '1'],
  ['3', '03'],
  ['12/', '12'],
  ['122', '12/2'],
  ['1229', '12/29'],
  ['1/29', '01/29'],
  ['3 / 2029', '03/29'],
  ['12/202', '12/202'],
])('formats expiry %j as %j', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test.each(['00/29', '13/29', '12/2', '12/202'])('refuses expiry %j', (text) => {
  expect(isValidExpiry(text)).toBe(false);
});

test.each([
  ['2027-01-31T19:59Z', false],
  ['2027-01-31T20:00Z', true],
])('at %s, the expiry of 01/27 is %s', (now, expected) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(isExpired('01/27')).toBe(expected);
});
