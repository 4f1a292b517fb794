import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const EXPECTED_CALLS = Platform.select({
  ios: [
    ['enable', ScreenCapture.enableAppSwitcherProtectionAsync, [1]],
    ['disable', ScreenCapture.disableAppSwitcherProtectionAsync, []],
  ],
  android: [
    ['enable', ScreenCapture.preventScreenCaptureAsync, ['appSwitcher']],
    ['disable', ScreenCapture.allowScreenCaptureAsync, ['appSwitcher']],
  ],
});

test.each(EXPECTED_CALLS)(
  '%s calls the function of this platform',
  async (methodName, expectedFunction, expectedArguments) => {
    await screenPrivacy[methodName]();

    expect(expectedFunction).toHaveBeenCalledWith(...expectedArguments);
  },
);
