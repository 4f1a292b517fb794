import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useBackgroundLock } from './useBackgroundLock';

test.each([
  ['background', 299_999, 0],
  ['background', 300_000, 1],
  ['background', -60_000, 1],
  ['inactive', 300_000, 0],
])('a return from %s after %i ms locks %i times', (appState, elapsedMs, expectedCount) => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  const lockApp = jest.fn();
  renderHook(() => useBackgroundLock(lockApp));
  const [, emitAppState] = addListener.mock.lastCall;

  emitAppState(appState);
  jest.setSystemTime(Date.now() + elapsedMs);
  emitAppState('active');

  expect(lockApp).toHaveBeenCalledTimes(expectedCount);
});
