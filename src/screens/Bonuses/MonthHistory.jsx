import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListRow, RowGroup, SectionHeader, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getMonthStage, listChartMonths } from './months';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

function CashbackChart({ months, selectedKey }) {
  const { formatDate, formatMoney, formatMonth } = useFormat();
  const bars = listChartMonths(months);
  const highestMinor = Math.max(1, ...bars.map(({ cashbackMinor }) => cashbackMinor));

  function renderBar({ key, cashbackMinor }) {
    const isSelected = key === selectedKey;
    const labelProps = {
      variant: 'caption',
      weight: isSelected ? 'bold' : 'regular',
      tone: isSelected ? 'text' : 'muted',
      numberOfLines: 1,
      maxFontSizeMultiplier: 1,
    };
    const earnedClass = isSelected ? 'bg-accent' : 'bg-accent opacity-30';
    return (
      <View
        key={key}
        accessible
        role="img"
        aria-label={`${formatMonth(key)}, ${formatMoney(cashbackMinor)}`}
        className="flex-1 items-center justify-end gap-1"
      >
        {cashbackMinor > 0 && (
          <Text {...labelProps}>{formatMoney(cashbackMinor, { unit: '' }).trim()}</Text>
        )}
        <View
          className={`w-8 rounded-lg ${cashbackMinor > 0 ? earnedClass : 'bg-border'}`}
          style={{ height: MIN_BAR_HEIGHT + (cashbackMinor / highestMinor) * MAX_BAR_HEIGHT }}
        />
        <Text {...labelProps}>{formatDate(key, 'LLL')}</Text>
      </View>
    );
  }

  return <View className="flex-row px-3 py-3">{bars.map(renderBar)}</View>;
}

export function MonthHistory({ months, selectedKey, onSelect }) {
  const { t } = useTranslation('bonuses');
  const { formatMoney, formatMegabytes, formatMonth } = useFormat();
  return (
    <>
      <SectionHeader title={t('pastMonths')} />
      <RowGroup>
        <CashbackChart months={months} selectedKey={selectedKey} />
        {months.slice(1).map((month) => {
          const stage = getMonthStage(month, months);
          return (
            <ListRow
              key={month.month}
              title={formatMonth(month.month)}
              subtitle={`${formatMoney(month.cashback_minor)} · ${formatMegabytes(month.gb_mb)}`}
              trailing={
                <Badge
                  label={t(`stages.${stage}`)}
                  tone={stage === 'paid' ? 'accent' : 'warning'}
                />
              }
              onPress={() => onSelect(month.month)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
