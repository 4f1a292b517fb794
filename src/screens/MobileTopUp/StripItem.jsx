import { Pressable, View } from 'react-native';

import { Avatar, Icon, Text } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';

/** Draws `icon`, or the initials of `label` when there is none. */
export function StripItem({ label, icon, width, isSelected = false, ...pressableProps }) {
  const size = useIsCompact() ? 38 : 50;
  return (
    <Pressable className="items-center active:opacity-60" style={{ width }} {...pressableProps}>
      <View
        className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-background'}`}
      >
        {icon ? (
          <View
            className={`items-center justify-center rounded-full ${isSelected ? 'bg-accent-soft' : 'bg-surface'}`}
            style={{ width: size, height: size }}
          >
            <Icon icon={icon} tone={isSelected ? 'accent' : 'text'} />
          </View>
        ) : (
          <Avatar name={label} size={size} />
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        tone={isSelected ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="mt-0.5 px-0.5"
      >
        {label}
      </Text>
    </Pressable>
  );
}
