import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView } from '../../components';
import { ALL_FILTER, filterPartners, SAVED_FILTER } from '../../features/partners/catalog';
import { useFormat } from '../../hooks/useFormat';

/** Says which criterion emptied the list, and offers to remove it. */
export function NoPartners({ search }) {
  const { t } = useTranslation('partners');
  const { formatRate } = useFormat();
  const { query, savedQuery, partners, savedIds, criteria, updateCriteria } = search;
  const { searchText, filter } = criteria;
  const baseRateText = t('empty.baseRate', { rate: formatRate(query.data.highest_base_rate_bp) });
  const clearFilters = () => updateCriteria({ filter: ALL_FILTER, district: null });

  if (partners.length === 0) {
    return <EmptyState icon={Store} title={t('empty.catalog')} description={baseRateText} />;
  }
  if (filter === SAVED_FILTER && !partners.some(({ id }) => savedIds.has(id))) {
    return (
      <QueryView query={savedQuery}>
        {() => (
          <EmptyState
            icon={Heart}
            title={t('empty.saved')}
            description={t('empty.savedHint')}
            actionLabel={t('empty.browse')}
            onAction={() => updateCriteria({ filter: ALL_FILTER })}
          />
        )}
      </QueryView>
    );
  }
  if (filterPartners(partners, { searchText, filter: ALL_FILTER }).length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.search', { searchText: searchText.trim() })}
        description={baseRateText}
        actionLabel={t('common:actions.clearSearch')}
        onAction={() => updateCriteria({ searchText: '' })}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('empty.filters')}
      description={t('empty.filtersHint')}
      actionLabel={t('empty.clearFilters')}
      onAction={clearFilters}
    />
  );
}
