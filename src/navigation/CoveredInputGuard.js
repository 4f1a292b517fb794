import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Keeps the keyboard and Android's back button from the screens below the lock screen. */
export function CoveredInputGuard() {
  useEffect(() => {
    Keyboard.dismiss();
    // The newest listener runs first: the cover's navigation container, this one, then the app's.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}
