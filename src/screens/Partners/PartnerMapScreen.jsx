import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Notice, Screen, ScreenHeader } from '../../components';
import { LocationSheet } from '../../features/location/LocationSheet';
import { useLocation } from '../../features/location/useLocation';
import { ClusterMap } from '../../features/map/ClusterMap';
import { useFormat } from '../../hooks/useFormat';
import { sortByDistance } from '../../utils/distance';
import { BranchCard } from './BranchCard';
import { FilterChips } from './FilterChips';
import { NO_CRITERIA, usePartnerSearch } from './usePartnerSearch';

/** Names what narrows the map besides the chips, or says that nothing matches. */
function CriteriaNotice({ search: { results, criteria, updateCriteria } }) {
  const { t } = useTranslation('partners');
  const terms = [criteria.searchText.trim(), criteria.district].filter(Boolean);
  if (results.length > 0 && terms.length === 0) return null;
  return (
    <Notice
      message={
        results.length > 0 ? t('map.filteredBy', { terms: terms.join(' · ') }) : t('empty.filters')
      }
      actionLabel={t('map.showAll')}
      onAction={() => updateCriteria(NO_CRITERIA)}
    />
  );
}

/** Shows the list's `criteria`, or the branches of `partnerId` with `branchId` selected. */
export function PartnerMapScreen({ navigation, route }) {
  const { t } = useTranslation('partners');
  const { formatRate } = useFormat();
  const { position } = useLocation();
  const { criteria: initialCriteria, partnerId, branchId } = route.params;
  const [selectedId, setSelectedId] = useState(branchId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A cluster shows its first branch, so this order shows its highest rate.
  const search = usePartnerSearch('rate', initialCriteria);
  const { partners, results, districts, criteria, updateCriteria } = search;

  const partnerById = useMemo(() => new Map(results.map((item) => [item.id, item])), [results]);
  const onlyPartner = partnerById.get(partnerId);
  const branches = useMemo(
    () => onlyPartner?.branches ?? results.flatMap((partner) => partner.branches),
    [onlyPartner, results],
  );
  const selectedBranch = branches.find(({ id }) => id === selectedId);

  function describeBranch(branch) {
    const { name, rateBp } = partnerById.get(branch.partnerId);
    const rate = formatRate(rateBp);
    return { text: rate, label: `${name}, ${t('rateCashback', { rate })}, ${branch.address}` };
  }

  function openPartner() {
    if (onlyPartner) navigation.goBack();
    else navigation.push('Partner', { partnerId: selectedBranch.partnerId });
  }

  const locationButton = !position && !onlyPartner && (
    <IconButton
      icon={Navigation}
      label={t('location:prompt')}
      onPress={() => setIsSheetVisible(true)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={onlyPartner?.name ?? t('title')} trailing={locationButton} />}
      isScrollable={false}
    >
      {!onlyPartner && (
        <View className="gap-3 px-4 pb-3">
          <FilterChips
            partners={partners}
            filter={criteria.filter}
            onChange={(filter) => updateCriteria({ filter })}
          />
          <CriteriaNotice search={search} />
        </View>
      )}
      <ClusterMap
        points={branches}
        position={position}
        selectedId={selectedId}
        onSelect={setSelectedId}
        describePoint={describeBranch}
      >
        {selectedBranch && (
          <BranchCard
            partner={partnerById.get(selectedBranch.partnerId)}
            branch={sortByDistance([selectedBranch], position)[0]}
            onPress={openPartner}
          />
        )}
      </ClusterMap>
      <LocationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        districts={districts}
        district={criteria.district}
        onDistrictChange={(district) => updateCriteria({ district })}
      />
    </Screen>
  );
}
