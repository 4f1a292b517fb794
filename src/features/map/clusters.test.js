import { buildClusters, MARKER_HEIGHT, MARKER_WIDTH } from './clusters';

const SIZE = { width: 400, height: 800 };
// One point on screen is 0.0001 degrees.
const REGION = { latitude: 40.4, longitude: 49.8, latitudeDelta: 0.08, longitudeDelta: 0.04 };

const buildPoint = (id, x, y) => ({ id, lat: 40.44 - y / 10_000, lng: 49.78 + x / 10_000 });
const listMemberIds = (points) =>
  buildClusters(points, REGION, SIZE).map(({ members }) => members.map(({ id }) => id));

test('merges overlapping markers under the earliest point, also across cells', () => {
  const points = [buildPoint('a', MARKER_WIDTH + 5, 100), buildPoint('b', MARKER_WIDTH - 5, 90)];

  expect(listMemberIds(points)).toEqual([['a', 'b']]);
});

test('keeps markers that do not overlap apart', () => {
  const points = [buildPoint('a', 100, 100), buildPoint('b', 100, 101 + MARKER_HEIGHT)];

  expect(listMemberIds(points)).toEqual([['a'], ['b']]);
});

test('leaves out a point that is out of view', () => {
  expect(listMemberIds([buildPoint('a', 600, 100)])).toEqual([]);
});

test('draws 10,000 points with about a screenful of markers', () => {
  const points = Array.from({ length: 10_000 }, (_, index) =>
    buildPoint(index, (index % 100) * 4, Math.floor(index / 100) * 8),
  );

  expect(buildClusters(points, REGION, SIZE).length).toBeLessThan(100);
});
