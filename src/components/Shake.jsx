import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { playErrorHaptic } from '../utils/haptics';

const OFFSETS = [-10, 10, -6, 6, 0];

/** Shakes its children each time `trigger` changes to a truthy value. */
export function Shake({ trigger, children }) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!trigger) return;
    playErrorHaptic();
    offset.set(withSequence(...OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }, [trigger, offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
