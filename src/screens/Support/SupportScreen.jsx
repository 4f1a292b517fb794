import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  RowGroupItem,
  Screen,
  SkeletonRows,
  useListContentStyle,
} from '../../components';
import { useSession } from '../../features/session/SessionContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTickets } from '../../services/support';
import { TicketRow } from './TicketRow';

export function SupportScreen({ navigation }) {
  const { t } = useTranslation('support');
  const isLocked = useSession().status === 'locked';
  const query = useTickets();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={<Button label={t('newChat')} onPress={() => navigation.navigate('SupportChat')} />}
    >
      {isLocked && (
        <View className="px-4 pb-3">
          <Notice icon={Lock} message={t('lockedNotice')} />
        </View>
      )}
      <QueryView
        query={query}
        skeleton={
          <View className="px-4">
            <SkeletonRows count={3} />
          </View>
        }
      >
        {(tickets) => (
          <FlatList
            data={tickets}
            contentContainerStyle={contentStyle}
            refreshControl={refreshControl}
            ListEmptyComponent={
              <EmptyState
                icon={MessagesSquare}
                tone="accent"
                title={t('emptyTitle')}
                description={t('emptyDescription')}
              />
            }
            renderItem={({ item, index }) => (
              <RowGroupItem isFirst={index === 0} isLast={index === tickets.length - 1}>
                <TicketRow
                  ticket={item}
                  onPress={() => navigation.navigate('SupportChat', { ticketId: item.id })}
                />
              </RowGroupItem>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
