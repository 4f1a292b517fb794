import { vars } from 'nativewind';
import { createContext, use, useSyncExternalStore } from 'react';
import { Appearance, View } from 'react-native';

import { fixedColors, themes } from '../constants/colors';

const buildTheme = ([name, colors]) => [
  name,
  {
    isDark: name !== 'light',
    colors: { ...fixedColors, ...colors },
    variables: vars(
      Object.fromEntries(Object.entries(colors).map(([key, value]) => [`--color-${key}`, value])),
    ),
  },
];
const THEME_BY_NAME = Object.fromEntries(Object.entries(themes).map(buildTheme));

const ThemeContext = createContext(THEME_BY_NAME.light);

function subscribeToAppearance(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const getSystemThemeName = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** A View whose children use the system theme, or the always-dark one when `isNight` is set. */
export function ThemeScope({ isNight = false, style, ...viewProps }) {
  const systemThemeName = useSyncExternalStore(subscribeToAppearance, getSystemThemeName);
  const theme = THEME_BY_NAME[isNight ? 'night' : systemThemeName];
  return (
    <ThemeContext value={theme}>
      <View style={[theme.variables, style]} {...viewProps} />
    </ThemeContext>
  );
}

/** Returns `{ colors, isDark }`, for props that take no class. */
export const useTheme = () => use(ThemeContext);
