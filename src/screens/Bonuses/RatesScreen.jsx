import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Laptop from 'lucide-react-native/icons/laptop';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { Badge, GroupLabel, ListRow, QueryView, RowGroup, Screen } from '../../components';
import { MERCHANT_CATEGORY_ICONS } from '../../constants/categories';
import { useFormat } from '../../hooks/useFormat';
import { useBonuses } from '../../services/bonuses';

const EXCLUSION_ICONS = { transfers: ArrowLeftRight, foreign: Globe, cashLike: Banknote };
const RULE_ICONS = { cashback: Coins, data: Wifi, payout: CalendarCheck, refunds: Undo2 };

function RateTable({ rules }) {
  const { t } = useTranslation('bonuses');
  const navigation = useNavigation();
  const { formatRate } = useFormat();
  const earningRates = rules.rates
    .filter((rate) => rate.rate_bp > 0)
    .sort((first, second) => second.rate_bp - first.rate_bp);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={BadgePercent}
          iconTone="accent"
          title={t('rates.partners.title')}
          subtitle={t('rates.partners.description')}
          onPress={() => navigation.navigate('Partners')}
        />
      </RowGroup>
      <GroupLabel>{t('rates.everyday')}</GroupLabel>
      <RowGroup>
        {earningRates.map(({ category, rate_bp: rateBp }) => (
          <ListRow
            key={category}
            icon={MERCHANT_CATEGORY_ICONS[category]}
            title={t(`common:merchantCategories.${category}.many`)}
            trailing={<Badge label={formatRate(rateBp)} />}
          />
        ))}
        <ListRow
          icon={Laptop}
          title={t('rates.online.title')}
          subtitle={t('rates.online.description')}
          trailing={<Badge label={formatRate(rules.online_rate_bp)} />}
        />
      </RowGroup>
    </>
  );
}

/** A titled group with one explanation, at `rates.<name>.<key>`, for each key of `icons`. */
function ExplanationGroup({ name, icons, values }) {
  const { t } = useTranslation('bonuses');
  return (
    <>
      <GroupLabel>{t(`rates.${name}.title`)}</GroupLabel>
      <RowGroup>
        {Object.entries(icons).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`rates.${name}.${key}.title`, values)}
            subtitle={t(`rates.${name}.${key}.description`, values)}
            numberOfLines={6}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function RatesScreen() {
  const { t } = useTranslation('bonuses');
  const { formatMoney, formatMegabytes, formatGigabytes } = useFormat();
  const query = useBonuses();
  const formatRules = (rules) => ({
    cashbackCap: formatMoney(rules.cashback_cap_minor, { isCompact: true }),
    dataCap: formatGigabytes(rules.gb_cap_mb),
    stepAmount: formatMoney(rules.data_step_minor, { isCompact: true }),
    stepData: formatMegabytes(rules.data_step_mb),
  });
  return (
    <Screen title={t('rates.title')}>
      <QueryView query={query}>
        {({ rules }) => (
          <>
            <RateTable rules={rules} />
            <ExplanationGroup name="exclusions" icons={EXCLUSION_ICONS} />
            <ExplanationGroup name="rules" icons={RULE_ICONS} values={formatRules(rules)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
