import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from './Icon';
import { SOFT_BACKGROUND_CLASSES } from './tones';

const CORE_CLASSES = {
  accent: 'bg-brand',
  danger: 'bg-danger',
  warning: 'bg-amber',
  info: 'bg-info',
};

/** The large outcome mark. It grows in again when `tone` changes. */
export function StatusMark({ icon, tone = 'accent', size = 104 }) {
  const scale = useSharedValue(0.6);
  useEffect(() => {
    scale.set(0.6);
    scale.set(withTiming(1, { duration: 250 }));
  }, [tone, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View
      className={`items-center justify-center self-center rounded-full ${SOFT_BACKGROUND_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Animated.View style={scaleStyle}>
        <View
          className={`items-center justify-center rounded-full ${CORE_CLASSES[tone]}`}
          style={{ width: size * 0.65, height: size * 0.65 }}
        >
          <Icon
            icon={icon}
            tone={['accent', 'warning'].includes(tone) ? 'ink' : 'surface'}
            size={size * 0.32}
          />
        </View>
      </Animated.View>
    </View>
  );
}
