import * as Device from 'expo-device';
import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { wallet } from './wallet';

jest.mock('expo-device', () => ({ __esModule: true, isDevice: true }));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [false, SecurityLevel.SECRET, 'unsupported_device'],
  [true, SecurityLevel.NONE, 'no_screen_lock'],
  [true, SecurityLevel.SECRET, 'not_offered'],
])('with isDevice %s and security level %d, reports %s', async (isDevice, level, reason) => {
  jest.replaceProperty(Device, 'isDevice', isDevice);
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await wallet.isAvailable()).toEqual({ isAvailable: false, reason });
});

test('never reports a card as added', async () => {
  await expect(wallet.provision({ payload: 'payload' })).rejects.toThrow('wallet.isAvailable');
});
