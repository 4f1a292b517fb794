import { Pressable, View } from 'react-native';

import { Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** A refusal below an amount. `action` is an optional `{ prefix, label, onPress }` that resolves it. */
export function ProblemMessage({ message, action, children }) {
  useAnnouncement(message);

  return (
    <View className="items-center gap-2">
      <Text role="alert" variant="small" weight="semibold" tone="danger" className="text-center">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          hitSlop={4}
          onPress={action.onPress}
          className="min-h-9 justify-center rounded-full bg-surface px-3.5 active:opacity-70"
        >
          <Text variant="small" weight="semibold" className="text-center">
            {action.prefix}
            <Text variant="small" weight="semibold" tone="accent">
              {action.label}
            </Text>
          </Text>
        </Pressable>
      )}
      {children}
    </View>
  );
}
