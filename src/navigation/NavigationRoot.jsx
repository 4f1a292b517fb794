import {
  DefaultTheme,
  NavigationContainer,
  NavigationIndependentTree,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { useTheme } from '../context/ThemeContext';

/** An independent navigation tree, so that the lock screen can cover the app without resetting it. */
export function NavigationRoot({ children }) {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationIndependentTree>
      <NavigationContainer
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={hideSplashScreen}
      >
        {children}
      </NavigationContainer>
    </NavigationIndependentTree>
  );
}
