import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A filter or a preset. `hasMenu` marks one that opens a sheet. */
export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  hasMenu = false,
  className = 'px-4',
  ...pressableProps
}) {
  const tone = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70 ${isSelected ? 'bg-text' : 'bg-surface'} ${className}`}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text
        variant="small"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {label}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} tone={tone} size={16} />}
    </Pressable>
  );
}
