import { getMonthStage, listChartMonths } from './months';

const MONTHS = [
  { month: '2027-02', status: 'accruing', cashback_minor: 100 },
  { month: '2027-01', status: 'accruing', cashback_minor: 200 },
  { month: '2026-11', status: 'paid', cashback_minor: 300 },
];

test.each([
  [0, 'accruing'],
  [1, 'due'],
  [2, 'paid'],
])('month %d is %s', (index, expectedStage) => {
  expect(getMonthStage(MONTHS[index], MONTHS)).toBe(expectedStage);
});

test('the chart has a zero bar for a month without payments', () => {
  const amounts = listChartMonths(MONTHS).map(({ cashbackMinor }) => cashbackMinor);

  expect(amounts).toEqual([0, 0, 300, 0, 200, 100]);
});
