import { Text as NativeText } from 'react-native';

const VARIANTS = {
  amount: { size: 'text-amount tracking-tight', weight: 'bold', maxScale: 1 },
  display: { size: 'text-display tracking-tight', weight: 'bold', maxScale: 1.1 },
  title: { size: 'text-title tracking-tight', weight: 'bold', maxScale: 1.3 },
  subtitle: { size: 'text-subtitle', weight: 'bold', maxScale: 1.3 },
  heading: { size: 'text-heading', weight: 'bold', maxScale: 1.5 },
  body: { size: 'text-body', weight: 'regular', maxScale: 1.6 },
  small: { size: 'text-small', weight: 'regular', maxScale: 1.6 },
  caption: { size: 'text-caption', weight: 'regular', maxScale: 1.6 },
};
const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
const TONE_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  background: 'text-background',
  ink: 'text-ink',
  white: 'text-white',
  'on-card': 'text-on-card',
};
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** Size, weight and colour come from props. `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  isTabular = false,
  className = '',
  style,
  ...textProps
}) {
  const { size, weight: defaultWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={`${size} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={maxScale}
      style={[isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
