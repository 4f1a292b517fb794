import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, Skeleton, Text } from '../../components';
import { useAccount } from '../../services/account';
import { formatPhoneNumber } from '../../utils/phone';

/** Reads the account, not the profile, because the account is available offline. */
export function HolderPanel({ onPress }) {
  const { t } = useTranslation('profile');
  const holder = useAccount().data?.holder;
  if (!holder) return <Skeleton height={88} />;

  const isVerified = holder.kyc_status === 'approved';
  const phone = formatPhoneNumber(holder.phone);
  const status = t(isVerified ? 'details.verified' : 'details.notVerified');
  return (
    <Pressable
      role="button"
      aria-label={`${t('details.title')}: ${holder.full_name}, ${phone}, ${status}`}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-panel bg-surface p-4 active:opacity-70"
    >
      <Avatar name={holder.full_name} size={56} isOwner />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {holder.full_name}
        </Text>
        <Text variant="small" tone="muted">
          {phone}
        </Text>
      </View>
      <Icon
        icon={isVerified ? BadgeCheck : BadgeAlert}
        tone={isVerified ? 'accent' : 'warning'}
        size={24}
      />
    </Pressable>
  );
}
