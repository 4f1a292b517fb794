import { Pressable, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const { isDark } = useTheme();
  const selectedClass = isDark ? 'bg-control' : 'bg-surface';
  return (
    <View
      role="tablist"
      className={`flex-row rounded-full p-1 ${isDark ? 'bg-surface' : 'bg-border'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={`min-h-9 flex-1 items-center justify-center rounded-full px-2 active:opacity-70 ${isSelected ? selectedClass : ''}`}
          >
            <Text
              variant="small"
              weight="semibold"
              tone={isSelected ? 'text' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
