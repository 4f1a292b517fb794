import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SOFT_BACKGROUND_CLASSES } from './tones';

export function Badge({ label, icon, tone = 'accent', className = '' }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-tile px-2.5 py-1 ${SOFT_BACKGROUND_CLASSES[tone]} ${className}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="small" weight="bold" tone={tone} className="shrink" style={{ fontSize: 13 }}>
        {label}
      </Text>
    </View>
  );
}
