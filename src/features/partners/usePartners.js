import { useMemo } from 'react';

import { usePartnerCatalog } from '../../services/partners';
import { useLocation } from '../location/useLocation';
import { indexPartners, locatePartners } from './catalog';
import { SEARCH_KEY_BY_CATEGORY } from './categorySearchKeys';

const NO_PARTNERS = [];

// Several screens show the catalog, and it is indexed once for all of them.
const partnersByCatalog = new WeakMap();

function getIndexedPartners(catalog) {
  if (!partnersByCatalog.has(catalog)) {
    partnersByCatalog.set(catalog, indexPartners(catalog.items, SEARCH_KEY_BY_CATEGORY));
  }
  return partnersByCatalog.get(catalog);
}

/** Returns the catalog's query, and its partners in alphabetical order. */
export function usePartners() {
  const query = usePartnerCatalog();
  return { query, partners: query.data ? getIndexedPartners(query.data) : NO_PARTNERS };
}

/** Returns the `partners` in `district`, with `distanceM` when the position is known. */
export function useLocatedPartners(partners, district = null) {
  const { position } = useLocation();
  return useMemo(
    () => locatePartners(partners, { position, district }),
    [partners, position, district],
  );
}
