import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientPanel, IconButton, LogoWatermark, Text } from '../../components';
import { gradients, themes } from '../../constants/colors';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isToday } from '../../utils/dates';
import { CURRENCY_SIGN, splitAmount } from '../../utils/money';
import { CardTop } from './CardTop';

export function BalancePanel({ account, updatedAt, isOutdated, isHidden, onToggleHidden }) {
  const { t } = useTranslation('home');
  const { language, formatTime, formatDate } = useFormat();
  const isOnline = useIsOnline();
  const isFrozen = account.card?.status === 'frozen';
  const { whole, fraction } = splitAmount(account.balance_minor, language);
  const time = isToday(updatedAt) ? formatTime(updatedAt) : formatDate(updatedAt, 'd MMM, HH:mm');

  return (
    <View>
      {account.card && <CardTop card={account.card} />}
      <GradientPanel
        colors={isFrozen ? gradients.frozenBalance : gradients.balance}
        className="min-h-[124px] rounded-hero px-5 pb-5 pt-3"
      >
        <LogoWatermark
          size={190}
          color={isFrozen ? themes.light.info : themes.light.accent}
          opacity={0.16}
          style={{ right: -34, top: -2 }}
        />
        <View className="-mb-1 flex-row items-center">
          <Text variant="small" weight="medium" tone="ink" className="shrink">
            {isOnline && !isOutdated ? t('balance') : t('balanceAsOf', { time })}
          </Text>
          <View className="-ml-1">
            <IconButton
              icon={isHidden ? EyeOff : Eye}
              label={t(isHidden ? 'showBalance' : 'hideBalance')}
              tone="ink"
              isPlain
              iconProps={{ size: 18 }}
              onPress={onToggleHidden}
            />
          </View>
        </View>
        <Text testID="balance" variant="display" tone="ink" numberOfLines={1} adjustsFontSizeToFit>
          {isHidden ? '••••' : whole}
          <Text variant="title" tone="ink" style={{ lineHeight: 46 }}>
            {`${isHidden ? '' : fraction}\u00a0${CURRENCY_SIGN}`}
          </Text>
        </Text>
        {isFrozen && (
          <Text variant="small" tone="ink" className="mt-1">
            {t('frozenDescription')}
          </Text>
        )}
      </GradientPanel>
    </View>
  );
}
