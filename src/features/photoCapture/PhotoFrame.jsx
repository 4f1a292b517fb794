import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';

// Width divided by height.
const ASPECT_RATIOS = { id_front: 1.586, id_back: 1.586, passport: 1.42, selfie: 0.76 };
const SCREEN_MARGIN = 16;
const MAX_OVAL_HEIGHT = 370;
// The header, the instructions and the controls.
const RESERVED_HEIGHT = 370;
const CORNER_RADIUS = 20;
const STROKE_WIDTH = 4;

function buildOutlinePath(width, height, isOval) {
  const inset = STROKE_WIDTH / 2;
  const [right, bottom] = [width - inset, height - inset];
  const radiusX = isOval ? width / 2 - inset : CORNER_RADIUS;
  const radiusY = isOval ? height / 2 - inset : CORNER_RADIUS;
  const arcTo = (x, y) => `A${radiusX} ${radiusY} 0 0 1 ${x} ${y}`;
  return [
    `M${inset + radiusX} ${inset}`,
    `H${right - radiusX}${arcTo(right, inset + radiusY)}`,
    `V${bottom - radiusY}${arcTo(right - radiusX, bottom)}`,
    `H${inset + radiusX}${arcTo(inset, bottom - radiusY)}`,
    `V${inset + radiusY}${arcTo(inset + radiusX, inset)}Z`,
  ].join('');
}

/** Shows `children` through a face oval or a card frame, above the instructions. */
export function PhotoFrame({ photoKind, title, description, children }) {
  const { colors } = useTheme();
  const screenSize = useWindowDimensions();
  const isOval = photoKind === 'selfie';
  const aspectRatio = ASPECT_RATIOS[photoKind];
  const maxHeight = Math.min(MAX_OVAL_HEIGHT, screenSize.height - RESERVED_HEIGHT);
  const width = Math.floor(Math.min(screenSize.width - 2 * SCREEN_MARGIN, maxHeight * aspectRatio));
  const height = Math.floor(width / aspectRatio);
  const outlinePath = buildOutlinePath(width, height, isOval);

  return (
    <View className="grow items-center justify-center gap-6">
      <View style={{ width, height }}>
        <View className="m-px flex-1 overflow-hidden bg-control">{children}</View>
        {/* Android's camera surface ignores a border radius, so a mask covers its corners. */}
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${width}V${height}H0Z${outlinePath}`}
            fillRule="evenodd"
            fill={colors.background}
          />
          <Path d={outlinePath} fill="none" stroke={colors.brand} strokeWidth={STROKE_WIDTH} />
        </Svg>
      </View>
      <View className="gap-1 px-2">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {description}
        </Text>
      </View>
    </View>
  );
}
