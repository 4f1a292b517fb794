import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ErrorNotice, Skeleton, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { buildSegments, useSpendingCategories } from './spendingCategories';
import { SpendingSheet } from './SpendingSheet';

function Total({ label, amountMinor, tone, className }) {
  const { formatMoney } = useFormat();
  return (
    <View className={`shrink ${className}`}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="subtitle" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amountMinor)}
      </Text>
    </View>
  );
}

function CategoryBar({ segments }) {
  return (
    <>
      <View className="h-2.5 flex-row gap-[3px]">
        {segments.map(({ key, amountMinor, color }) => (
          <View
            key={key}
            className="min-w-2.5 rounded-full"
            style={{ flex: amountMinor, backgroundColor: color }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {segments.map(({ key, label, color }) => (
          <View key={key} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

function SummaryPanel({ summary }) {
  const { t } = useTranslation('history');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const categories = useSpendingCategories(summary);
  const hasSpending = categories.length > 0;

  return (
    <>
      <Pressable
        testID="month-summary"
        role={hasSpending ? 'button' : undefined}
        accessibilityHint={hasSpending ? t('summary.hint') : undefined}
        disabled={!hasSpending}
        onPress={() => setIsSheetVisible(true)}
        className="gap-3 rounded-panel bg-surface p-4 active:opacity-70"
      >
        <View className="flex-row justify-between gap-3">
          <Total
            label={t('summary.spent')}
            amountMinor={summary.spent_minor}
            className="items-start"
          />
          <Total
            label={t('summary.received')}
            amountMinor={summary.received_minor}
            tone="accent"
            className="items-end"
          />
        </View>
        {hasSpending && (
          <CategoryBar segments={buildSegments(categories, t('summary.remainder'))} />
        )}
      </Pressable>
      <SpendingSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        categories={categories}
        spentMinor={summary.spent_minor}
      />
    </>
  );
}

/** `query` is the result of `useMonthSummary`. */
export function MonthSummary({ query }) {
  const { t } = useTranslation();

  function renderContent() {
    if (query.data) return <SummaryPanel summary={query.data} />;
    if (query.isFetching) return <Skeleton height={129} />;
    return (
      <ErrorNotice error={query.error} actionLabel={t('actions.retry')} onAction={query.refetch} />
    );
  }
  return <View className="pb-3">{renderContent()}</View>;
}
