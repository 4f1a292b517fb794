import { markDayBoundaries } from './markDayBoundaries';

test('starts a new day at midnight in Baku', () => {
  const times = ['2027-01-11T06:00:00Z', '2027-01-10T20:00:00Z', '2027-01-10T19:59:00Z'];

  const items = markDayBoundaries(times.map((time) => ({ created_at: time })));

  expect(items).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
