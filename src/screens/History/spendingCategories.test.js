import { buildSegments } from './spendingCategories';

const buildCategories = (...amounts) =>
  amounts.map((amountMinor) => ({ key: amountMinor, label: `${amountMinor}`, amountMinor }));

test('gives four categories a segment each', () => {
  const segments = buildSegments(buildCategories(40, 30, 20, 10), 'The rest');

  expect(segments.map((segment) => segment.label)).toEqual(['40', '30', '20', '10']);
});

test('sums the smallest of five categories into the last segment', () => {
  const segments = buildSegments(buildCategories(40, 30, 20, 10, 5), 'The rest');

  expect(segments.slice(3)).toMatchObject([{ label: 'The rest', amountMinor: 15 }]);
});
