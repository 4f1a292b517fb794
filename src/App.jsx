import './global.css';

import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components';
import { FONT_FILES } from './constants/fonts';
import { AdaptersContext } from './context/AdaptersContext';
import { ThemeScope } from './context/ThemeContext';
import { UserCacheProvider } from './features/cache/UserCacheProvider';
import { ErrorBoundary } from './features/crashes/ErrorBoundary';
import { useRestoredLanguage } from './features/language/useLanguage';
import { LiveUpdates } from './features/live/LiveUpdates';
import { SessionProvider } from './features/session/SessionProvider';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLanguageRestored = useRestoredLanguage();
  if (!(areFontsLoaded || fontError) || !isLanguageRestored) return null;

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeScope className="flex-1 bg-background">
              <ErrorBoundary onError={adapters.crashReporter.report}>
                <SessionProvider>
                  <UserCacheProvider>
                    <LiveUpdates />
                    <RootNavigator />
                  </UserCacheProvider>
                </SessionProvider>
                <ToastHost />
              </ErrorBoundary>
            </ThemeScope>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
