import { View } from 'react-native';

import { TextButton } from './Button';
import { Text } from './Text';

export function SectionHeader({ title, actionLabel, actionIcon, onAction }) {
  return (
    <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-3 px-1">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {onAction && <TextButton label={actionLabel} icon={actionIcon} onPress={onAction} />}
    </View>
  );
}

/** The quiet label above a group of settings or a day of history. */
export function GroupLabel({ children, className = '' }) {
  return (
    <Text
      role="heading"
      variant="small"
      weight="semibold"
      tone="muted"
      className={`px-1 pt-1 ${className}`}
    >
      {children}
    </Text>
  );
}
