import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverContext } from '../context/CoverContext';
import { ThemeScope, useTheme } from '../context/ThemeContext';
import { OfflineBanner } from './Notice';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

export function ScreenStatusBar() {
  const { isDark } = useTheme();
  const isVisible = useIsFocused() && !use(CoverContext);
  return isVisible ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}

/**
 * `title` gives the standard header with a back button; `header` replaces it. The other props are
 * those of `ScreenBody`. `isNight` keeps the screen dark in both themes.
 */
export function Screen({ title, header, isNight = false, hasOfflineBanner = true, ...bodyProps }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeScope
      isNight={isNight}
      className="flex-1 bg-background"
      style={{ paddingTop: Math.max(insets.top, 8) }}
    >
      <ScreenStatusBar />
      {header ?? (Boolean(title) && <ScreenHeader title={title} />)}
      {hasOfflineBanner && <OfflineBanner className="px-4 pb-3" />}
      <ScreenBody {...bodyProps} />
    </ThemeScope>
  );
}
