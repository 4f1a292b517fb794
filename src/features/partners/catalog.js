// The catalog passes three steps, each repeated only when its own input changes: index (a new
// catalog), locate and sort (a new position, district or order), filter (each keystroke).

import { buildSortKey, compareSortKeys } from '../../utils/alphabet';
import { calculateDistance } from '../../utils/distance';
import { buildSearchKey, createSearchMatcher } from '../../utils/search';

export const ALL_FILTER = 'all';
export const SAVED_FILTER = 'saved';

const TOP_PARTNER_COUNT = 6;
const NEARBY_DISTANCE_M = 25_000;

const compareByName = (first, second) => compareSortKeys(first.sortKey, second.sortKey);
const compareByDistance = (first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0);
const COMPARATORS = {
  rate: (first, second) => second.rateBp - first.rateBp || compareByDistance(first, second),
  distance: compareByDistance,
  name: compareByName,
};

/** Returns the API's partners in alphabetical order, with their search keys and branch objects. */
export function indexPartners(items, searchKeyByCategory) {
  return items
    .map((item) => ({
      id: item.id,
      name: item.name,
      category: item.category,
      rateBp: item.rate_bp,
      baseRateBp: item.base_rate_bp,
      exampleMinor: item.example_minor,
      sortKey: buildSortKey(item.name),
      searchKey: `${buildSearchKey(item.name)} ${searchKeyByCategory[item.category]}`,
      branches: item.branches.map(([address, district, lat, lng, opensMinute, closesMinute]) => ({
        id: `${item.id}/${district}/${address}`,
        partnerId: item.id,
        address,
        district,
        lat,
        lng,
        opensMinute,
        closesMinute,
      })),
    }))
    .sort(compareByName);
}

/** Keeps the branches in `district`, if any, and adds the distance to the nearest one. */
export function locatePartners(partners, { position, district }) {
  return partners.flatMap((partner) => {
    const branches = district
      ? partner.branches.filter((branch) => branch.district === district)
      : partner.branches;
    if (branches.length === 0) return [];
    const distanceM = position
      ? Math.min(...branches.map((branch) => calculateDistance(position, branch)))
      : undefined;
    return [{ ...partner, branches, distanceM }];
  });
}

/** `order` is 'rate', 'distance' or 'name'. The sort is stable, so ties stay alphabetical. */
export const sortPartners = (partners, order) => [...partners].sort(COMPARATORS[order]);

/** Returns the highest rates nearby, or anywhere when none is near or the position is unknown. */
export function listTopPartners(partners) {
  const nearbyPartners = partners.filter(({ distanceM }) => distanceM <= NEARBY_DISTANCE_M);
  const candidates = nearbyPartners.length > 0 ? nearbyPartners : partners;
  return sortPartners(candidates, 'rate').slice(0, TOP_PARTNER_COUNT);
}

/** `filter` is `ALL_FILTER`, `SAVED_FILTER` or a category. `savedIds` is a Set. */
export function filterPartners(partners, { searchText, filter, savedIds }) {
  const isMatch = createSearchMatcher(searchText);
  const isInFilter = (partner) =>
    filter === SAVED_FILTER ? savedIds.has(partner.id) : partner.category === filter;
  return partners.filter(
    (partner) => (filter === ALL_FILTER || isInFilter(partner)) && isMatch(partner.searchKey),
  );
}
