import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  OptionSheet,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  TabHeader,
} from '../../components';
import { TopPartnersSkeleton } from '../../features/partners/TopPartners';
import { useFormat } from '../../hooks/useFormat';
import { useBonuses } from '../../services/bonuses';
import { usePartnerCatalog } from '../../services/partners';
import { BonusHero } from './BonusHero';
import { CapNotice } from './CapNotice';
import { CategoryBreakdown } from './CategoryBreakdown';
import { MonthHistory } from './MonthHistory';
import { getMonthStage } from './months';
import { PartnerOffers } from './PartnerOffers';
import { PayoutDetails } from './PayoutDetails';

function BonusesSkeleton() {
  return (
    <>
      <Skeleton height={178} radius={24} />
      <Skeleton width={200} height={24} />
      <TopPartnersSkeleton />
      <Skeleton width={120} height={24} />
      <SkeletonRows count={3} />
    </>
  );
}

function MonthOverview({ overview: { months, rules }, month, onSelectMonth }) {
  const stage = getMonthStage(month, months);
  return (
    <>
      <BonusHero month={month} stage={stage} rules={rules} />
      {stage === 'accruing' ? (
        <>
          <CapNotice month={month} rules={rules} />
          <PartnerOffers />
        </>
      ) : (
        <PayoutDetails month={month} />
      )}
      <CategoryBreakdown month={month} stage={stage} rules={rules} />
      {months.length > 1 && (
        <MonthHistory months={months} selectedKey={month.month} onSelect={onSelectMonth} />
      )}
    </>
  );
}

export function BonusesScreen({ navigation, route }) {
  const { t } = useTranslation('bonuses');
  const { formatMoney, formatMonth } = useFormat();
  const query = useBonuses();
  const catalogQuery = usePartnerCatalog();
  const [selectedKey, setSelectedKey] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const months = query.data?.months ?? [];
  const month = months.find((item) => item.month === selectedKey) ?? months[0];

  // Home's tiles show the current month, so coming back from another tab does too.
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        if (state.routes[state.index].key !== route.key) setSelectedKey(null);
      }),
    [navigation, route.key],
  );

  const monthChip = months.length > 1 && (
    <Chip
      label={formatMonth(month.month)}
      aria-label={`${t('chooseMonth')}: ${formatMonth(month.month)}`}
      hasMenu
      onPress={() => setIsSheetVisible(true)}
    />
  );
  return (
    <>
      <Screen
        // Another month starts at the top.
        key={selectedKey}
        header={<TabHeader title={t('common:tabs.Bonuses')} trailing={monthChip} />}
        onRefresh={() => Promise.all([query.refetch(), catalogQuery.refetch()])}
      >
        <QueryView query={query} skeleton={<BonusesSkeleton />}>
          {(overview) => (
            <MonthOverview overview={overview} month={month} onSelectMonth={setSelectedKey} />
          )}
        </QueryView>
      </Screen>
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('chooseMonth')}
        options={months.map((item) => ({
          value: item.month,
          label: formatMonth(item.month),
          description: `${formatMoney(item.cashback_minor)} · ${t(`stages.${getMonthStage(item, months)}`)}`,
        }))}
        value={month?.month}
        onSelect={setSelectedKey}
      />
    </>
  );
}
