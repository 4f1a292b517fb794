import { useMemo, useState } from 'react';

import { countDistricts } from '../../features/location/districts';
import { ALL_FILTER, filterPartners, sortPartners } from '../../features/partners/catalog';
import { useLocatedPartners, usePartners } from '../../features/partners/usePartners';
import { useSavedPartnerIds } from '../../services/partners';

export const NO_CRITERIA = { searchText: '', filter: ALL_FILTER, district: null };

/** The search text, filter and district of the list or the map, and the partners that match. */
export function usePartnerSearch(order, initialCriteria = NO_CRITERIA) {
  const [criteria, setCriteria] = useState(initialCriteria);
  const { searchText, filter, district } = criteria;
  const { query, partners } = usePartners();
  const savedQuery = useSavedPartnerIds();
  const savedIds = useMemo(() => new Set(savedQuery.data), [savedQuery.data]);

  const locatedPartners = useLocatedPartners(partners, district);
  const sortedPartners = useMemo(
    () => sortPartners(locatedPartners, order),
    [locatedPartners, order],
  );
  const results = useMemo(
    () => filterPartners(sortedPartners, { searchText, filter, savedIds }),
    [sortedPartners, searchText, filter, savedIds],
  );
  const districts = useMemo(
    () =>
      countDistricts(
        partners.flatMap(({ branches }) => [...new Set(branches.map((branch) => branch.district))]),
      ),
    [partners],
  );

  return {
    query,
    savedQuery,
    partners,
    results,
    districts,
    savedIds,
    criteria,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };
}
