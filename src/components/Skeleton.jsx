import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { RowGroup } from './Panel';

export function Skeleton({ width = '100%', height, radius = 20 }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.3);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 700 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.control }, pulseStyle]}
    />
  );
}

export function SkeletonRows({ count = 5 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="h-16 flex-row items-center gap-3 px-4">
            <Skeleton width={44} height={44} radius={14} />
            <View className="flex-1 gap-2">
              <Skeleton width="55%" height={14} />
              <Skeleton width="35%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
