import { chooseDefaultRegion, isInView } from './regions';

const SIZE = { width: 390, height: 600 };
const BAKU_POINTS = [0, 1, 2, 3].map((index) => ({ lat: 40.37 + index / 100, lng: 49.84 }));
const GANJA = { lat: 40.68, lng: 46.36 };
const POINTS = [...BAKU_POINTS, GANJA];

const listVisiblePoints = (position) =>
  POINTS.filter((point) => isInView(point, chooseDefaultRegion(POINTS, position, SIZE), SIZE));

test('shows the city with most points when there is no position', () => {
  expect(listVisiblePoints(null)).toEqual(BAKU_POINTS);
});

test('shows the points near the position', () => {
  expect(listVisiblePoints({ lat: 40.69, lng: 46.35 })).toEqual([GANJA]);
});

test('ignores a position abroad', () => {
  expect(listVisiblePoints({ lat: 41.01, lng: 28.98 })).toEqual(BAKU_POINTS);
});
