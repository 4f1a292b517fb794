// A region is react-native-maps' { latitude, longitude, latitudeDelta, longitudeDelta }. Within
// one country the projection is close enough to linear.

import { calculateDistance, sortByDistance, toRadians } from '../../utils/distance';

const BAKU_CENTRE = { lat: 40.39, lng: 49.85 };
// Degrees of latitude: about 1.5 km and 330 m.
const NEIGHBOURHOOD_DELTA = 0.014;
export const STREET_DELTA = 0.003;
// Leaves room for the markers, and for the controls above the map.
const PADDING_FACTOR = 1.5;
const NEARBY_POINT_COUNT = 8;
const MAX_NEARBY_DISTANCE_M = 50_000;
const CORE_SHARE = 0.6;

/** Returns the offset of `point` from the top left corner of a map that shows `region`. */
export function projectPoint({ lat, lng }, region, { width, height }) {
  return {
    x: ((lng - region.longitude) / region.longitudeDelta + 0.5) * width,
    y: ((region.latitude - lat) / region.latitudeDelta + 0.5) * height,
  };
}

export function isInView(point, region, size, margin = 0) {
  const { x, y } = projectPoint(point, region, size);
  return x >= -margin && x <= size.width + margin && y >= -margin && y <= size.height + margin;
}

function measureRange(values) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the region that shows all `points`, in the proportions of `size`. */
export function fitRegion(points, { width, height }, minLatitudeDelta = NEIGHBOURHOOD_DELTA) {
  const latRange = measureRange(points.map(({ lat }) => lat));
  const lngRange = measureRange(points.map(({ lng }) => lng));
  const deltaRatio = width / height / Math.cos(toRadians(latRange.middle));
  const latitudeDelta = Math.max(
    minLatitudeDelta,
    PADDING_FACTOR * Math.max(latRange.span, lngRange.span / deltaRatio),
  );
  return {
    latitude: latRange.middle,
    longitude: lngRange.middle,
    latitudeDelta,
    longitudeDelta: latitudeDelta * deltaRatio,
  };
}

const findMedian = (values) =>
  values.sort((first, second) => first - second)[Math.floor(values.length / 2)];

/** Returns the points around the median, so that a far city does not zoom the map out. */
function listCorePoints(points) {
  const median = {
    lat: findMedian(points.map(({ lat }) => lat)),
    lng: findMedian(points.map(({ lng }) => lng)),
  };
  const sortedPoints = sortByDistance(points, median);
  const radiusM = sortedPoints[Math.floor(points.length * CORE_SHARE)].distanceM;
  return sortedPoints.filter(({ distanceM }) => distanceM <= radiusM);
}

/** Returns the region around `position` and its nearest points, or else around most `points`. */
export function chooseDefaultRegion(points, position, size) {
  if (points.length === 0) return fitRegion([position ?? BAKU_CENTRE], size);
  const nearbyPoints = position
    ? points.filter((point) => calculateDistance(position, point) <= MAX_NEARBY_DISTANCE_M)
    : [];
  if (nearbyPoints.length === 0) return fitRegion(listCorePoints(points), size);
  const nearestPoints = sortByDistance(nearbyPoints, position).slice(0, NEARBY_POINT_COUNT);
  return fitRegion([position, ...nearestPoints], size);
}
