import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';

export function ProgressBar({ label, value, max, tone = 'accent' }) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: 300 }),
  }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[
          {
            height: 6,
            minWidth: value > 0 ? 6 : 0,
            borderRadius: 3,
            backgroundColor: colors[tone],
          },
          fillStyle,
        ]}
      />
    </View>
  );
}
