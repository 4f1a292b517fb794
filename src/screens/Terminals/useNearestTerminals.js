import { useMemo } from 'react';

import { useLocation } from '../../features/location/useLocation';
import { useTerminalCatalog } from '../../services/terminals';
import { sortByDistance } from '../../utils/distance';

/** Returns the terminals of `district`, or all of them. With a position, the nearest is first. */
export function useNearestTerminals(district) {
  const query = useTerminalCatalog();
  const { position } = useLocation();
  const terminals = useMemo(() => {
    const items = query.data?.items ?? [];
    const isInDistrict = (terminal) => !district || terminal.district === district;
    return sortByDistance(items.filter(isInDistrict), position);
  }, [query.data, district, position]);
  return { query, terminals, position };
}
