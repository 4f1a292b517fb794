import { View } from 'react-native';

import { Icon, Text } from '../../components';

/** A marker's content: `text` or `icon`, with the number of points when it stands for several. */
export function MarkerPill({ text, icon, count, isSelected }) {
  const tone = isSelected ? 'background' : 'ink';
  return (
    // Android clips a marker to its bounds, so the padding holds the count.
    <View className="px-2.5 py-2">
      <View
        className={`h-8 min-w-8 flex-row items-center justify-center rounded-full border-2 border-surface ${text ? 'px-2' : ''} ${isSelected ? 'bg-text' : 'bg-brand'}`}
        style={{ boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)' }}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        {Boolean(text) && (
          <Text variant="small" weight="bold" tone={tone} allowFontScaling={false}>
            {text}
          </Text>
        )}
      </View>
      {count > 1 && (
        <View className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full border border-surface bg-text px-1">
          <Text
            variant="caption"
            weight="bold"
            tone="background"
            allowFontScaling={false}
            style={{ fontSize: 11 }}
          >
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PositionDot() {
  return (
    <View className="h-9 w-9 items-center justify-center">
      <View className="absolute h-9 w-9 rounded-full bg-info opacity-20" />
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-info" />
    </View>
  );
}
