import { useTheme } from '../context/ThemeContext';

/** Draws a Lucide icon in a theme colour. It is decorative: label the control that holds it. */
export function Icon({ icon: LucideIcon, tone = 'text', size = 22, ...iconProps }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      color={colors[tone]}
      size={size}
      aria-hidden
      style={{ flexShrink: 0 }}
      {...iconProps}
    />
  );
}
