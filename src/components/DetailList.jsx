import { View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { Text } from './Text';

/** A panel of `{ label, value, tone }` rows. Falsy rows are skipped. */
export function DetailList({ rows }) {
  const paddingClass = useIsCompact() ? 'py-1.5' : 'py-2.5';
  return (
    <View className="rounded-panel bg-surface px-4 py-2">
      {rows.filter(Boolean).map(({ label, value, tone }) => (
        <View key={label} accessible className={`flex-row justify-between gap-4 ${paddingClass}`}>
          <Text tone="muted" className="max-w-[55%]" style={{ fontSize: 15 }}>
            {label}
          </Text>
          <Text
            weight="semibold"
            tone={tone}
            className="min-w-0 flex-1 text-right"
            style={{ fontSize: 15 }}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
