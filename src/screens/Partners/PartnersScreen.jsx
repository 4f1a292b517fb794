import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { LocationSheet } from '../../features/location/LocationSheet';
import { useLocation } from '../../features/location/useLocation';
import { TopPartnersSkeleton } from '../../features/partners/TopPartners';
import { FilterChips } from './FilterChips';
import { OrderSheet } from './OrderSheet';
import { PartnerList } from './PartnerList';
import { usePartnerSearch } from './usePartnerSearch';

function PartnersSkeleton() {
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4">
      <View className="flex-row gap-2">
        <Skeleton width={56} height={44} radius={22} />
        <Skeleton width={96} height={44} radius={22} />
        <Skeleton width={148} height={44} radius={22} />
      </View>
      <Skeleton width={168} height={24} />
      <TopPartnersSkeleton />
      <Skeleton width={120} height={24} />
      <SkeletonRows count={6} />
    </View>
  );
}

export function PartnersScreen({ navigation }) {
  const { t } = useTranslation('partners');
  const { position } = useLocation();
  const [openSheet, setOpenSheet] = useState(null);
  const [preferredOrder, setPreferredOrder] = useState('distance');
  const order = preferredOrder === 'distance' && !position ? 'rate' : preferredOrder;
  const search = usePartnerSearch(order);
  const { query, partners, districts, criteria, updateCriteria } = search;

  const mapButton = (
    <IconButton
      icon={MapIcon}
      label={t('map.open')}
      isDisabled={partners.length === 0}
      onPress={() => navigation.navigate('PartnerMap', { criteria })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('title')} trailing={mapButton} />}
      isScrollable={false}
      hasOfflineBanner={false}
    >
      <View className="gap-3 px-4 pb-3">
        <SearchField
          label={t('search')}
          value={criteria.searchText}
          onChangeText={(searchText) => updateCriteria({ searchText })}
        />
        {partners.length > 0 && (
          <FilterChips
            partners={partners}
            filter={criteria.filter}
            onChange={(filter) => updateCriteria({ filter })}
          />
        )}
      </View>
      <QueryView query={query} skeleton={<PartnersSkeleton />}>
        {() => (
          <PartnerList
            search={search}
            order={order}
            onOrderPress={() => setOpenSheet('order')}
            onLocationPress={() => setOpenSheet('location')}
          />
        )}
      </QueryView>
      <OrderSheet
        isVisible={openSheet === 'order'}
        onClose={() => setOpenSheet(null)}
        order={order}
        onSelect={setPreferredOrder}
        hasPosition={Boolean(position)}
        onLocationNeeded={() => setOpenSheet('location')}
      />
      <LocationSheet
        isVisible={openSheet === 'location'}
        onClose={() => setOpenSheet(null)}
        districts={districts}
        district={criteria.district}
        onDistrictChange={(district) => updateCriteria({ district })}
      />
    </Screen>
  );
}
