import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 41, longitude: 47 } })),
}));

test.each([
  [true, 'granted', true, 'granted'],
  [true, 'undetermined', true, 'undetermined'],
  [true, 'denied', true, 'denied'],
  [true, 'denied', false, 'blocked'],
  [false, 'denied', false, 'off'],
])(
  'reads services %s, %s and canAskAgain %s as %s',
  async (isOn, status, canAskAgain, expected) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await location.getAccess()).toBe(expected);
  },
);

test('uses a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 40, longitude: 49 } });

  expect(await location.getPosition()).toEqual({ lat: 40, lng: 49 });
});

test('asks for a new fix when there is no recent one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getPosition()).toEqual({ lat: 41, lng: 47 });
});
