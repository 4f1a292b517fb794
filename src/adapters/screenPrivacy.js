import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const CAPTURE_KEY = 'appSwitcher';
const BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. */
export const screenPrivacy = Platform.select({
  ios: {
    enable: () => enableAppSwitcherProtectionAsync(BLUR_INTENSITY),
    disable: () => disableAppSwitcherProtectionAsync(),
  },
  // FLAG_SECURE blanks the preview, and blocks screenshots with it.
  android: {
    enable: () => preventScreenCaptureAsync(CAPTURE_KEY),
    disable: () => allowScreenCaptureAsync(CAPTURE_KEY),
  },
});
