import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { screenCapture } from './screenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('blocks and allows captures under a key of its own', async () => {
  await screenCapture.block();
  await screenCapture.allow();

  expect(preventScreenCaptureAsync).toHaveBeenCalledWith('cardDetails');
  expect(allowScreenCaptureAsync).toHaveBeenCalledWith('cardDetails');
});
