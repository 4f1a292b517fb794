import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Notice, SectionHeader, useListContentStyle } from '../../components';
import { LocationRow } from '../../features/location/LocationRow';
import { useLocation } from '../../features/location/useLocation';
import { ALL_FILTER } from '../../features/partners/catalog';
import { TopPartners } from '../../features/partners/TopPartners';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { NoPartners } from './NoPartners';
import { PartnerRow } from './PartnerRow';

function StaleNotice({ query }) {
  const { t } = useTranslation('partners');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) return null;
  return (
    <Notice
      tone="warning"
      icon={isOnline ? undefined : WifiOff}
      message={t(isOnline ? 'stale.error' : 'stale.offline', {
        time: formatDate(query.dataUpdatedAt, 'd MMM, HH:mm'),
      })}
      actionLabel={t('common:actions.retry')}
      onAction={isOnline ? query.refetch : undefined}
    />
  );
}

function ListHeader({ search, order, onOrderPress, onLocationPress }) {
  const { t } = useTranslation('partners');
  const { query, partners, results, criteria, updateCriteria } = search;
  const isBrowsing = criteria.searchText.trim() === '' && criteria.filter === ALL_FILTER;
  return (
    <View className="gap-3 pb-3">
      <StaleNotice query={query} />
      {partners.length > 0 && (
        <LocationRow
          district={criteria.district}
          onPress={onLocationPress}
          onClearDistrict={() => updateCriteria({ district: null })}
        />
      )}
      {isBrowsing && results.length > 0 && (
        <>
          <SectionHeader title={t('highestCashback')} />
          <TopPartners partners={results} />
        </>
      )}
      {results.length > 0 && (
        <SectionHeader
          title={isBrowsing ? t('allPartners') : t('resultCount', { count: results.length })}
          actionLabel={t(`orders.${order}.short`)}
          actionIcon={ArrowDownUp}
          onAction={onOrderPress}
        />
      )}
    </View>
  );
}

export function PartnerList({ search, ...headerProps }) {
  const { query, savedQuery, results, savedIds, criteria } = search;
  const location = useLocation();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(() => {
    location.refresh();
    return Promise.all([query.refetch(), savedQuery.refetch()]);
  });

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <FlatList
      ref={listRef}
      testID="partner-list"
      data={results}
      renderItem={({ item, index }) => (
        <PartnerRow
          partner={item}
          district={criteria.district}
          isSaved={savedIds.has(item.id)}
          isFirst={index === 0}
          isLast={index === results.length - 1}
        />
      )}
      ListHeaderComponent={<ListHeader search={search} {...headerProps} />}
      ListEmptyComponent={<NoPartners search={search} />}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      // Two screens above and below, instead of ten: a keystroke then mounts few rows.
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
