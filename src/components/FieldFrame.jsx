import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message, className = '' }) {
  useAnnouncement(message);
  return (
    <View role="alert" className={`flex-row gap-1.5 px-2 ${className}`}>
      <View className="pt-0.5">
        <Icon icon={CircleAlert} tone="danger" size={16} />
      </View>
      <Text variant="small" weight="medium" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** The box of a field, with its error or hint below. */
export function FieldFrame({ error, hint, isFocused = false, trailing, className = '', children }) {
  const idleBorderClass = isFocused ? 'border-accent' : 'border-surface';
  return (
    <View className={`gap-2 ${className}`}>
      <View
        className={`min-h-[60px] flex-row items-center rounded-field border bg-surface ${error ? 'border-danger' : idleBorderClass}`}
      >
        {children}
        {trailing && <View className="-ml-3 pr-2">{trailing}</View>}
      </View>
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <Text variant="small" tone="muted" className="px-2">
          {hint}
        </Text>
      )}
    </View>
  );
}
