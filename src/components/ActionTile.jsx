import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Fills its share of a `flex-row gap-2` row. */
export function ActionTile({ icon, label, onPress, isDisabled = false }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-[76px] flex-1 items-center gap-1.5 rounded-panel bg-surface px-1 pb-3 pt-4 ${isDisabled ? 'opacity-40' : 'active:opacity-70'}`}
    >
      <Icon icon={icon} tone="accent" size={24} />
      <Text
        variant="small"
        weight="semibold"
        maxFontSizeMultiplier={1.15}
        className="text-center"
        style={{ fontSize: 13, lineHeight: 17 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
