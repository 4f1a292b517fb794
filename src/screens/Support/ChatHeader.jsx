import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton, LogoMark, Text } from '../../components';

export function ChatHeader({ ticket }) {
  const { t } = useTranslation('support');
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
      <BackButton />
      <View className="h-11 w-11 items-center justify-center rounded-full bg-tab-bar">
        <LogoMark size={24} />
      </View>
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {t('chat.title')}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {ticket ? `${t(`statuses.${ticket.status}`)} · #${ticket.reference}` : t('newChat')}
        </Text>
      </View>
    </View>
  );
}
