import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

/** A field that opens a picker or a sheet. */
export function SelectField({
  label,
  value,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...frameProps
}) {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text
            weight="medium"
            tone={value ? 'text' : 'muted'}
            style={{ fontSize: 17, lineHeight: 24 }}
          >
            {value || placeholder}
          </Text>
        </View>
        <Icon icon={icon} size={20} />
      </Pressable>
    </FieldFrame>
  );
}
