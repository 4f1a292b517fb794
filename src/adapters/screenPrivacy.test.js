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
    ['enable', 'enableAppSwitcherProtectionAsync', [1]],
    ['disable', 'disableAppSwitcherProtectionAsync', []],
  ],
  android: [
    ['enable', 'preventScreenCaptureAsync', ['appSwitcher']],
    ['disable', 'allowScreenCaptureAsync', ['appSwitcher']],
  ],
});

test.each(EXPECTED_CALLS)('%s calls %s', async (methodName, functionName, expectedArguments) => {
  await screenPrivacy[methodName]();

  expect(ScreenCapture[functionName]).toHaveBeenCalledWith(...expectedArguments);
});
