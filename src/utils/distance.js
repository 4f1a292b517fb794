import { getDecimalSeparator } from './money';

const EARTH_RADIUS_M = 6_371_000;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance in metres between two `{ lat, lng }` points. */
export function calculateDistance(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns copies of `points` with `distanceM`, nearest first, or `points` without a `position`. */
export function sortByDistance(points, position) {
  if (!position) return points;
  return points
    .map((point) => ({ ...point, distanceM: calculateDistance(position, point) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Rounds to the precision that a phone's position has: 350 m, 1.8 km, 24 km. */
export function roundDistance(distanceM, language) {
  const metres = Math.max(10, Math.round(distanceM / 10) * 10);
  if (metres < 1000) return { unit: 'metres', value: String(metres) };
  const kilometres = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return {
    unit: 'kilometres',
    value: String(kilometres).replace('.', getDecimalSeparator(language)),
  };
}
