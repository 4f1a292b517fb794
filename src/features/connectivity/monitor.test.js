import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { startConnectivityMonitor } from './monitor';

const RETRY_DELAY_MS = 3_000;

startConnectivityMonitor();
const [notifyNetworkChange] = NetInfo.addEventListener.mock.lastCall;

function mockHealthStatus(status) {
  global.fetch = jest.fn(async () => ({ status }));
}

async function changeNetwork(state) {
  notifyNetworkChange(state);
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  { status: 204, isInternetReachable: false, expected: true },
  { status: 200, isInternetReachable: true, expected: false },
  { status: 503, isInternetReachable: true, expected: false },
])(
  'online is $expected for health status $status when the system reports $isInternetReachable',
  async ({ status, isInternetReachable, expected }) => {
    onlineManager.setOnline(!expected);
    mockHealthStatus(status);

    await changeNetwork({ isConnected: true, isInternetReachable });

    expect(onlineManager.isOnline()).toBe(expected);
  },
);

test('comes back online by itself when the server answers again', async () => {
  global.fetch = jest.fn().mockRejectedValue(new Error('Connection refused'));
  await changeNetwork({ isConnected: true });
  mockHealthStatus(204);

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(onlineManager.isOnline()).toBe(true);
});
