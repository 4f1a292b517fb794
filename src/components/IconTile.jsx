import { View } from 'react-native';

import { Icon } from './Icon';
import { SOFT_BACKGROUND_CLASSES } from './tones';

/** Use tone "text" for a neutral tile on a panel, and "muted" for one on the background. */
export function IconTile({ icon, tone = 'text', size = 44 }) {
  return (
    <View
      className={`items-center justify-center ${SOFT_BACKGROUND_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
