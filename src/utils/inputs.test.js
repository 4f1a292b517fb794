import phoneNumberCases from '../../test-cases/phone-numbers.json';
import searchKeyCases from '../../test-cases/search-keys.json';
import { findPhoneNumberProblem, formatPhoneInput, normalizePhoneNumber } from './phone';
import { buildSearchKey, createSearchMatcher } from './search';

test.each(phoneNumberCases)('normalizes phone number %j to %j', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

test.each([
  ['0124981234', 'not_mobile'],
  ['050123456', 'too_short'],
  ['05012345678', 'too_long'],
  ['+79161234567', 'foreign'],
  ['50 123 45 67', null],
])('finds the problem of phone number %j to be %j', (text, expected) => {
  expect(findPhoneNumberProblem(text)).toBe(expected);
});

test.each([
  ['0501', '50 1'],
  ['+994 (0)50 123 45 67', '50 123 45 67'],
  ['99 412 34 560', '99 412 34 560'],
  ['+79161234567', '+79161234567'],
])('formats phone input %j as %j', (text, expected) => {
  expect(formatPhoneInput(text)).toBe(expected);
});

test.each(searchKeyCases)('gives %s and %s one search key', (text, query) => {
  expect(buildSearchKey(text)).toBe(buildSearchKey(query));
});

test.each([
  ['market berek', true],
  ['', true],
  ['aptek', false],
  ['!!', false],
])('matching query %j against Bərəkət Market gives %s', (query, expected) => {
  expect(createSearchMatcher(query)(buildSearchKey('Bərəkət Market'))).toBe(expected);
});
