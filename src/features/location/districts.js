import { buildSortKey, compareSortKeys } from '../../utils/alphabet';

/** Returns `{ name, count }` for each distinct value of `districtNames`, in alphabetical order. */
export function countDistricts(districtNames) {
  const countByName = new Map();
  for (const name of districtNames) countByName.set(name, (countByName.get(name) ?? 0) + 1);
  return [...countByName]
    .map(([name, count]) => ({ name, count }))
    .sort((first, second) => compareSortKeys(buildSortKey(first.name), buildSortKey(second.name)));
}
