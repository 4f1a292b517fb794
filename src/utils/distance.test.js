import { calculateDistance, roundDistance, sortByDistance } from './distance';

const BAKU = { lat: 40.3716, lng: 49.839 };
const GANJA = { lat: 40.68, lng: 46.36 };

test('measures the distance from Baku to Ganja', () => {
  expect(calculateDistance(BAKU, GANJA) / 1000).toBeCloseTo(296, 0);
});

test('sorts the nearest point first', () => {
  expect(sortByDistance([GANJA, BAKU], BAKU)[0]).toEqual({ ...BAKU, distanceM: 0 });
});

test.each([
  [0, 'en', '10 metres'],
  [347, 'en', '350 metres'],
  [996, 'en', '1 kilometres'],
  [1840, 'en', '1.8 kilometres'],
  [1840, 'az', '1,8 kilometres'],
  [24_400, 'en', '24 kilometres'],
])('rounds %d m in %s to %s', (distanceM, language, expected) => {
  const { value, unit } = roundDistance(distanceM, language);

  expect(`${value} ${unit}`).toBe(expected);
});
