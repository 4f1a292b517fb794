import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  EmptyState,
  QueryView,
  RowGroupItem,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  useListContentStyle,
} from '../../components';
import { useLocation } from '../../features/location/useLocation';
import { usePartners } from '../../features/partners/usePartners';
import { sortByDistance } from '../../utils/distance';
import { BranchRow } from './BranchRow';
import { PartnerEarnings } from './PartnerEarnings';
import { PartnerSummary } from './PartnerSummary';
import { SaveButton } from './SaveButton';

function PartnerSkeleton() {
  return (
    <View className="gap-3 px-4">
      <View className="items-center gap-3">
        <Skeleton width={76} height={76} radius={24} />
        <Skeleton width={200} height={28} />
        <Skeleton width={160} height={18} />
      </View>
      <Skeleton height={86} radius={24} />
      <Skeleton height={100} />
      <SkeletonRows count={3} />
    </View>
  );
}

/** Branches come nearest first, or else those of the `district` that the list was showing. */
function PartnerDetails({ partner, district, exampleAmountMinor }) {
  const { t } = useTranslation('partners');
  const navigation = useNavigation();
  const { position } = useLocation();
  const contentStyle = useListContentStyle();
  const branches = useMemo(() => {
    const isInDistrict = (branch) => Number(branch.district === district);
    const districtFirst = [...partner.branches].sort(
      (first, second) => isInDistrict(second) - isInDistrict(first),
    );
    return sortByDistance(districtFirst, position);
  }, [partner, district, position]);
  const openMap = (branchId) => navigation.push('PartnerMap', { partnerId: partner.id, branchId });

  const header = (
    <View className="gap-3 pb-3">
      <PartnerSummary partner={partner} exampleAmountMinor={exampleAmountMinor} />
      <PartnerEarnings partner={partner} />
      <SectionHeader title={t('branches')} actionLabel={t('map.show')} onAction={openMap} />
    </View>
  );
  return (
    <FlatList
      data={branches}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === branches.length - 1}>
          <BranchRow branch={item} onPress={() => openMap(item.id)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
    />
  );
}

export function PartnerScreen({ navigation, route }) {
  const { t } = useTranslation('partners');
  const { partnerId, district } = route.params;
  const { query, partners } = usePartners();
  const partner = partners.find(({ id }) => id === partnerId);

  function renderContent(catalog) {
    if (partner) {
      return (
        <PartnerDetails
          partner={partner}
          district={district}
          exampleAmountMinor={catalog.example_amount_minor}
        />
      );
    }
    // The stored catalog may be older than the partner.
    if (query.isFetching) return <PartnerSkeleton />;
    return (
      <EmptyState
        icon={Store}
        title={t('removed.title')}
        description={t('removed.description')}
        actionLabel={t('empty.browse')}
        onAction={() => navigation.popTo('Partners')}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader trailing={partner && <SaveButton partnerId={partnerId} />} />}
      isScrollable={false}
    >
      <QueryView query={query} skeleton={<PartnerSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
