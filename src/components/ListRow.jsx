import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5';

/**
 * `leading` replaces the icon tile and `trailing` the chevron. `action` is a second control, drawn
 * beside the pressable area so that screen readers reach both.
 */
export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'muted',
  icon,
  iconTone,
  leading,
  value,
  trailing,
  action,
  onPress,
  isDisabled = false,
  numberOfLines = 2,
  ...pressableProps
}) {
  const hasChevron = onPress && !action && trailing === undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
      <View className="flex-1">
        <Text weight="semibold" tone={titleTone} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone={subtitleTone} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && <Text tone="muted">{value}</Text>}
      {hasChevron ? <Icon icon={ChevronRight} tone="muted" size={20} /> : trailing}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`flex-1 ${ROW_CLASSES} ${isDisabled ? 'opacity-40' : 'active:opacity-60'}`}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={`flex-1 ${ROW_CLASSES}`}>{content}</View>
      )}
      {action && <View className="-ml-2 pr-4">{action}</View>}
    </View>
  );
}
