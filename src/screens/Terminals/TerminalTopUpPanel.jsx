import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  EmptyState,
  QueryView,
  RowGroupItem,
  SectionHeader,
  Skeleton,
  useListContentStyle,
} from '../../components';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAccount } from '../../services/account';
import { CashSteps } from './CashSteps';
import { DistrictFilter } from './DistrictFilter';
import { TerminalRow } from './TerminalRow';
import { TopUpCodePanel } from './TopUpCodePanel';
import { useNearestTerminals } from './useNearestTerminals';

/** The cash half of the Top up screen. It fills the screen and scrolls by itself. */
export function TerminalTopUpPanel() {
  const { t } = useTranslation('terminals');
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const accountQuery = useAccount();
  const [district, setDistrict] = useState(null);
  const { query, terminals, position } = useNearestTerminals(district);
  const refreshControl = useRefreshControl(query.refetch);

  const openMap = (terminalId) => navigation.navigate('TerminalMap', { district, terminalId });

  const header = (
    <View className="gap-3 pb-3">
      <QueryView query={accountQuery} skeleton={<Skeleton height={116} radius={24} />}>
        {({ holder }) => <TopUpCodePanel phone={holder.phone} catalog={query.data} />}
      </QueryView>
      <CashSteps />
      <SectionHeader
        title={t(position ? 'list.nearest' : 'list.title')}
        actionLabel={t('list.onMap')}
        actionIcon={MapIcon}
        onAction={terminals.length > 0 ? () => openMap(null) : undefined}
      />
      {query.data?.items.length > 0 && (
        <DistrictFilter terminals={query.data.items} district={district} onChange={setDistrict} />
      )}
    </View>
  );
  const emptyView = (
    <QueryView query={query}>
      {() => (
        <EmptyState
          icon={MapPinOff}
          title={t('list.emptyTitle')}
          description={t('list.emptyDescription')}
        />
      )}
    </QueryView>
  );

  return (
    <FlatList
      data={terminals}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === terminals.length - 1}>
          <TerminalRow terminal={item} onPress={() => openMap(item.id)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      // The district sheet is a child of this list, which would swallow its first tap.
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
