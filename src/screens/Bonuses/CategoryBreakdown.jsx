import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, ListRow, ProgressBar, RowGroup, SectionHeader, Text } from '../../components';
import { MERCHANT_CATEGORY_ICONS } from '../../constants/categories';
import { useFormat } from '../../hooks/useFormat';

function CategoryRow({ total, month }) {
  const { t } = useTranslation('bonuses');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const name = t(`common:merchantCategories.${total.category}.many`);
  const cashback = formatMoney(total.cashback_minor);
  const spendText = t('breakdown.spent', { amount: formatMoney(total.spend_minor) });

  function openTransactions() {
    const filters = { bonus_month: month.month, merchant_category: total.category };
    navigation.navigate('TransactionList', { title: name, filters });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${cashback}, ${spendText}`}
      onPress={openTransactions}
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <IconTile icon={MERCHANT_CATEGORY_ICONS[total.category]} tone="accent" />
      <View aria-hidden className="flex-1 gap-1">
        <View className="flex-row justify-between gap-3">
          <Text weight="semibold" className="shrink">
            {name}
          </Text>
          <Text weight="semibold">{cashback}</Text>
        </View>
        <ProgressBar label={name} value={total.cashback_minor} max={month.cashback_minor} />
        <Text variant="caption" tone="muted">
          {spendText}
        </Text>
      </View>
    </Pressable>
  );
}

export function CategoryBreakdown({ month, stage, rules }) {
  const { t } = useTranslation('bonuses');
  const navigation = useNavigation();
  const { formatRate } = useFormat();
  const highestRateBp = Math.max(...rules.rates.map((rate) => rate.rate_bp));
  const emptyKey = stage === 'accruing' ? 'breakdown.empty' : 'breakdown.refunded';
  return (
    <>
      <SectionHeader
        title={t('breakdown.title')}
        actionLabel={t('breakdown.rates')}
        onAction={() => navigation.navigate('BonusRates')}
      />
      <RowGroup>
        {month.categories.map((total) => (
          <CategoryRow key={total.category} total={total} month={month} />
        ))}
        {month.categories.length === 0 && (
          <ListRow
            icon={Sparkles}
            iconTone="accent"
            title={t(`${emptyKey}.title`)}
            subtitle={t(`${emptyKey}.description`, { rate: formatRate(highestRateBp) })}
            numberOfLines={4}
          />
        )}
      </RowGroup>
    </>
  );
}
