import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  ErrorNotice,
  GroupLabel,
  QueryView,
  RowGroupItem,
  SkeletonRows,
  useListContentStyle,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { markDayBoundaries } from './markDayBoundaries';
import { TransactionRow } from './TransactionRow';

function DayRow({ transaction, isFirst, isLast }) {
  const { formatRelativeDay } = useFormat();
  return (
    <View className={isLast ? 'pb-3' : ''}>
      {isFirst && (
        <GroupLabel className="pb-2">{formatRelativeDay(transaction.created_at)}</GroupLabel>
      )}
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <TransactionRow transaction={transaction} isGroupedByDay />
      </RowGroupItem>
    </View>
  );
}

const renderItem = ({ item }) => <DayRow {...item} />;
const getItemKey = (item) => item.transaction.id;

/**
 * Fills a screen with the result of `useTransactions`, and loads pages as the user scrolls.
 * `footer` follows the last page.
 */
export function TransactionList({ query, header, emptyState, footer, onRefresh = query.refetch }) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => markDayBoundaries(query.data ?? []), [query.data]);

  // The list reports its end once per length. If a refetch is running then, the page waits for it.
  const [lengthAtEnd, setLengthAtEnd] = useState(null);
  const { hasNextPage, isFetching, isPaused, isError, fetchNextPage } = query;
  const needsNextPage =
    lengthAtEnd === items.length && hasNextPage && !isFetching && !isPaused && !isError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function renderFooter() {
    if (items.length === 0 || isPaused) return null;
    if (isError && !isFetching) {
      const retry = query.isFetchNextPageError ? fetchNextPage : query.refetch;
      return <ErrorNotice error={query.error} actionLabel={t('actions.retry')} onAction={retry} />;
    }
    return hasNextPage ? <SkeletonRows count={2} /> : footer;
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={renderFooter()}
      onEndReached={() => setLengthAtEnd(items.length)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
