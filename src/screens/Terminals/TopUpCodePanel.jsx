import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientPanel, IconButton, LogoWatermark, showToast, Text } from '../../components';
import { gradients } from '../../constants/colors';
import { ThemeScope } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { formatPhoneNumber } from '../../utils/phone';

/** `catalog` gives the amount limits, and is undefined until it loads. */
export function TopUpCodePanel({ phone, catalog }) {
  const { t } = useTranslation('terminals');
  const { formatMoney } = useFormat();

  async function copyCode() {
    await setStringAsync(phone);
    showToast({ title: t('code.copied') });
  }

  const terms = catalog
    ? t('code.termsWithLimits', {
        min: formatMoney(catalog.min_amount_minor, { isCompact: true }),
        max: formatMoney(catalog.max_amount_minor, { isCompact: true }),
      })
    : t('code.terms');

  return (
    <GradientPanel colors={gradients.card} className="rounded-hero border border-card-edge">
      <LogoWatermark size={190} opacity={0.14} style={{ right: -40, top: -14 }} />
      <ThemeScope isNight className="flex-row items-center gap-3 py-5 pl-5 pr-4">
        <View className="flex-1 gap-1">
          <Text variant="small" tone="on-card">
            {t('code.title')}
          </Text>
          <Text variant="subtitle" tone="white" numberOfLines={1} adjustsFontSizeToFit>
            {formatPhoneNumber(phone)}
          </Text>
          <Text variant="small" weight="medium" tone="accent">
            {terms}
          </Text>
        </View>
        <View className="rounded-full bg-brand">
          <IconButton icon={Copy} label={t('code.copy')} tone="ink" isPlain onPress={copyCode} />
        </View>
      </ThemeScope>
    </GradientPanel>
  );
}
