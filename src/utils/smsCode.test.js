import { extractSmsCode } from './smsCode';

test.each([
  ['048291', '', '048291'],
  ['048 291', '', '048291'],
  ['Your Zumrud code is 048291.', '', '048291'],
  ['73048 291', '73', '048291'],
  ['0482917', '048291', '048291'],
  ['04a', '04', '04'],
  ['0', '04', '0'],
])('extracts from %j after %j the code %j', (text, previousDigits, expected) => {
  expect(extractSmsCode(text, previousDigits)).toBe(expected);
});
