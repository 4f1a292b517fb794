import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { fixedColors } from '../constants/colors';
import { Text } from './Text';

// The points and opacity of each facet in assets/logo.svg.
export const LOGO_FACETS = [
  ['32,2 68,2 60,21 40,21', 0.85],
  ['68,2 90,24 71,32 60,21', 0.65],
  ['90,24 90,76 71,68 71,32', 0.5],
  ['90,76 68,98 60,79 71,68', 0.35],
  ['68,98 32,98 40,79 60,79', 0.45],
  ['32,98 10,76 29,68 40,79', 0.55],
  ['10,76 10,24 29,32 29,68', 0.72],
  ['10,24 32,2 40,21 29,32', 1],
  ['42,26 58,26 66,34 66,66 58,74 42,74 34,66 34,34', 1],
];

export function LogoMark({ size, color = fixedColors.brand }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO_FACETS.map(([points, opacity]) => (
        <Polygon key={points} points={points} fill={color} opacity={opacity} />
      ))}
    </Svg>
  );
}

/** The mark and the name, for dark backgrounds. */
export function Logo({ size = 26 }) {
  return (
    <View className="flex-row items-center" style={{ gap: size * 0.22 }}>
      <LogoMark size={size} />
      <Text
        variant="title"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.77, lineHeight: size }}
      >
        zumrud
      </Text>
    </View>
  );
}

/** The large tilted mark behind a panel's content. `style` positions it. */
export function LogoWatermark({ size, color, opacity = 0.12, style }) {
  return (
    <View
      className="absolute"
      style={[{ opacity, pointerEvents: 'none', transform: [{ rotate: '28deg' }] }, style]}
    >
      <LogoMark size={size} color={color} />
    </View>
  );
}
