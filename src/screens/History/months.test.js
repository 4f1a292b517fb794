import { listMonths } from './months';

test.each([
  ['2026-11-30T10:00:00Z', '2027-01-01T10:00:00Z', ['2027-01', '2026-12', '2026-11']],
  ['2027-01-05T10:00:00Z', '2027-01-31T19:59:00Z', ['2027-01']],
  ['2027-01-05T10:00:00Z', '2027-01-31T20:30:00Z', ['2027-02', '2027-01']],
])('lists Baku’s months from %s to %s', (start, end, expectedMonths) => {
  expect(listMonths(start, end)).toEqual(expectedMonths);
});
