import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';

export function UnreadBadge({ count }) {
  const { t } = useTranslation('support');
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('unreadReplies', { count })}
      className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-brand px-1.5"
    >
      <Text variant="caption" weight="bold" tone="ink">
        {count}
      </Text>
    </View>
  );
}
