import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, MESSAGE_STYLES, Text } from '../../components';
import { openNotification } from '../../features/notifications/openNotification';
import { useFormat } from '../../hooks/useFormat';

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const { formatRelativeDay, formatTime } = useFormat();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => openNotification(navigation, notification)}
      className="flex-row gap-3 px-4 py-3 active:opacity-60"
    >
      <IconTile {...MESSAGE_STYLES[notification.tone]} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{notification.title}</Text>
        <Text variant="small">{notification.body}</Text>
        <Text variant="caption" tone="muted">
          {`${formatRelativeDay(notification.created_at)} · ${formatTime(notification.created_at)}`}
        </Text>
      </View>
      {!notification.is_read && (
        <View
          role="img"
          aria-label={t('unread')}
          className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accent"
        />
      )}
    </Pressable>
  );
}
