import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playKeyHaptic } from '../utils/haptics';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={`h-[30px] w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-switch-on' : 'bg-control'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

/** A `ListRow` that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  function toggleSwitch() {
    playKeyHaptic();
    onChange(!isOn);
  }
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={<SwitchTrack isOn={isOn} />}
      {...rowProps}
    />
  );
}
