import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Button, Sheet, Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';

const WIDTH = 320;
// Each line is [x, y, width]. `codePosition` is the top left corner of the highlight.
const LAYOUTS = {
  id_card: {
    height: 200,
    lines: [
      [124, 56, 110],
      [124, 78, 76],
      [124, 100, 140],
      [124, 140, 56],
      [124, 162, 40],
    ],
    codePosition: [194, 126],
  },
  passport: {
    height: 224,
    lines: [
      [124, 56, 110],
      [124, 78, 76],
      [124, 106, 52],
      [124, 128, 40],
      [20, 182, 280],
      [20, 198, 280],
    ],
    codePosition: [194, 98],
  },
};

function DocumentDrawing({ documentType }) {
  const { t } = useTranslation('kyc');
  const { colors } = useTheme();
  const { height, lines, codePosition } = LAYOUTS[documentType];
  const [codeX, codeY] = codePosition;
  return (
    <View aria-hidden className="w-full self-center" style={{ maxWidth: WIDTH, height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        <Rect width={WIDTH} height={height} rx={18} fill={colors.surface} />
        <Rect x={20} y={20} width={28} height={16} rx={4} fill={colors.info} opacity={0.5} />
        <Rect x={58} y={24} width={150} height={8} rx={4} fill={colors.control} />
        <Rect x={20} y={54} width={88} height={112} rx={12} fill={colors['info-soft']} />
        <Circle cx={64} cy={98} r={20} fill={colors.info} opacity={0.4} />
        <Path d="M30 166c0-28 14-40 34-40s34 12 34 40z" fill={colors.info} opacity={0.4} />
        {lines.map(([x, y, width]) => (
          <Rect key={y} x={x} y={y} width={width} height={8} rx={4} fill={colors.border} />
        ))}
        <Rect
          x={codeX}
          y={codeY}
          width={110}
          height={52}
          rx={12}
          fill={colors['accent-soft']}
          stroke={colors.accent}
          strokeWidth={2}
        />
        <SvgText
          x={codeX + 12}
          y={codeY + 19}
          fontFamily="Onest-Medium"
          fontSize={11}
          fill={colors.accent}
        >
          {t('personalCodeHelp.printedLabel')}
        </SvgText>
        <SvgText
          x={codeX + 12}
          y={codeY + 40}
          fontFamily="Onest-Bold"
          fontSize={18}
          fill={colors.text}
        >
          {t('personalCodeHelp.example')}
        </SvgText>
      </Svg>
    </View>
  );
}

export function PersonalCodeSheet({ documentType, isVisible, onClose }) {
  const { t } = useTranslation('kyc');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('personalCodeHelp.title')}
      onClose={onClose}
      footer={<Button label={t('personalCodeHelp.close')} onPress={onClose} />}
    >
      <DocumentDrawing documentType={documentType} />
      <Text tone="muted" className="px-2 pt-1 text-center">
        {t(`documents.${documentType}.personalCodeLocation`)}
      </Text>
    </Sheet>
  );
}
