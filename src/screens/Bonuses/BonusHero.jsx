import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientPanel, LogoWatermark, ProgressBar, Text } from '../../components';
import { gradients } from '../../constants/colors';
import { ThemeScope } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';

/** A month's cashback and data against their caps. `stage` comes from `getMonthStage`. */
export function BonusHero({ month, stage, rules }) {
  const { t } = useTranslation('bonuses');
  const { formatMoney, formatMegabytes, formatGigabytes, formatDate, formatMonth } = useFormat();
  const date = formatDate(month.payout_date, 'd MMMM');
  return (
    <ThemeScope isNight>
      <GradientPanel
        testID="bonus-hero"
        colors={gradients.card}
        className="gap-2 rounded-hero border border-card-edge p-5"
      >
        <LogoWatermark size={200} opacity={0.1} style={{ top: -80, right: -36 }} />
        <Text variant="small" tone="on-card">
          {t(`hero.${stage}`, { date, month: formatMonth(month.month) })}
        </Text>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text testID="month-cashback" variant="display" tone="white">
            {formatMoney(month.cashback_minor)}
          </Text>
          <Text variant="small" tone="on-card">
            {t('ofCap', { cap: formatMoney(rules.cashback_cap_minor, { isCompact: true }) })}
          </Text>
        </View>
        <ProgressBar
          label={t('cashback')}
          value={month.cashback_minor}
          max={rules.cashback_cap_minor}
        />
        <View accessible className="mt-2 flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" tone="on-card">
            {t('bonusData')}
          </Text>
          <Text variant="small" tone="on-card">
            <Text testID="month-data" variant="small" weight="bold" tone="white">
              {formatMegabytes(month.gb_mb)}
            </Text>
            {` ${t('ofCap', { cap: formatGigabytes(rules.gb_cap_mb) })}`}
          </Text>
        </View>
        <ProgressBar label={t('bonusData')} tone="info" value={month.gb_mb} max={rules.gb_cap_mb} />
      </GradientPanel>
    </ThemeScope>
  );
}
