import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export function WaitingIndicator() {
  const { t } = useTranslation('kyc');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View className="flex-row items-center gap-2.5 self-center rounded-full bg-surface px-4 py-2.5">
      <ActivityIndicator aria-hidden color={colors.info} />
      <Text variant="small" weight="medium" className="shrink">
        {t(isOnline ? 'waiting.online' : 'waiting.offline')}
      </Text>
    </View>
  );
}
