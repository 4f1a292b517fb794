import { formatDate, getDayKey, getMonthKey } from './dates';

test('assigns a late evening in UTC to the next month in Baku', () => {
  expect(getMonthKey('2027-01-31T20:30:00Z')).toBe('2027-02');
});

test('does not shift a calendar date', () => {
  expect(getDayKey('2000-05-15')).toBe('2000-05-15');
});

test.each([
  ['2027-02-01', '1 fevral'],
  ['2027-06-01', '1 iyun'],
])('writes the Azerbaijani month of %s in lowercase', (date, expectedText) => {
  expect(formatDate(date, 'd MMMM', 'az')).toBe(expectedText);
});
