import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, QueryView, RowGroupItem, Screen, useListContentStyle } from '../../components';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useMarkNotificationsRead, useNotifications } from '../../services/notifications';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const { t, i18n } = useTranslation('notifications');
  const query = useNotifications(i18n.language);
  const { mutate: markRead } = useMarkNotificationsRead();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const notifications = query.data ?? [];

  const newestUnreadId = notifications.find((notification) => !notification.is_read)?.id;
  useEffect(() => {
    if (newestUnreadId) markRead(newestUnreadId);
  }, [newestUnreadId, markRead]);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlatList
        data={notifications}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={item} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState icon={Bell} title={t('emptyTitle')} description={t('emptyDescription')} />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
