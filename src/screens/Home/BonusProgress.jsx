import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, ProgressBar, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

function BonusTile({ icon, tone, label, valueText, capText, value, max }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Bonuses')}
      className="flex-1 justify-between gap-2 rounded-panel bg-surface p-3.5 active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} tone={tone} size={16} />
        <Text variant="small" tone="muted" numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="heading">{valueText}</Text>
        <Text variant="caption" tone="muted">
          {t('ofCap', { cap: capText })}
        </Text>
      </View>
      <ProgressBar label={label} tone={tone} value={value} max={max} />
    </Pressable>
  );
}

export function BonusProgress({ bonuses }) {
  const { t } = useTranslation('home');
  const { formatMoney, formatMegabytes, formatGigabytes } = useFormat();
  return (
    <View className="flex-row gap-2">
      <BonusTile
        icon={Coins}
        tone="accent"
        label={t('cashback')}
        valueText={formatMoney(bonuses.cashback_minor)}
        capText={formatMoney(bonuses.cashback_cap_minor, { isCompact: true })}
        value={bonuses.cashback_minor}
        max={bonuses.cashback_cap_minor}
      />
      <BonusTile
        icon={Wifi}
        tone="info"
        label={t('bonusData')}
        valueText={formatMegabytes(bonuses.gb_mb)}
        capText={formatGigabytes(bonuses.gb_cap_mb)}
        value={bonuses.gb_mb}
        max={bonuses.gb_cap_mb}
      />
    </View>
  );
}
