import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, IconButton, Text } from '../../components';

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ account }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const unreadCount = account?.unread_notification_count ?? 0;
  const bellLabel = unreadCount
    ? t('unreadNotifications', { count: unreadCount })
    : t('notifications');

  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
      {account ? (
        <Pressable
          role="button"
          aria-label={t('openProfile')}
          onPress={() => navigation.navigate('Profile')}
          className="active:opacity-70"
        >
          <Avatar name={account.holder.full_name} isOwner />
        </Pressable>
      ) : (
        <IconButton
          icon={UserRound}
          label={t('openProfile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      <View className="flex-1">
        <Text variant="small" tone="muted">
          {t(`greeting.${getDayPeriod()}`)}
        </Text>
        {account && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {account.holder.first_name}
          </Text>
        )}
      </View>
      <IconButton
        icon={Bell}
        label={bellLabel}
        onPress={() => navigation.navigate('Notifications')}
      >
        {unreadCount > 0 && (
          <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger" />
        )}
      </IconButton>
    </View>
  );
}
