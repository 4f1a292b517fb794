import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUserStorageKey, deleteOtherUsersData } from './userStorage';

const AYSEL_KEY = buildUserStorageKey('aysel', 'cache');
const NIGAR_KEY = buildUserStorageKey('nigar', 'cache');

beforeEach(() =>
  AsyncStorage.multiSet([AYSEL_KEY, NIGAR_KEY, 'language'].map((key) => [key, '1'])),
);

test('keeps only the current user and the phone settings', async () => {
  await deleteOtherUsersData('aysel');

  expect(await AsyncStorage.getAllKeys()).toEqual([AYSEL_KEY, 'language']);
});

test('deletes the data of every user when signed out', async () => {
  await deleteOtherUsersData(null);

  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});
