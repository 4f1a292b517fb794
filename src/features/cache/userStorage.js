import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user.';

/** Returns an AsyncStorage key that is deleted when `userId` signs out. */
export const buildUserStorageKey = (userId, name) => `${KEY_PREFIX}${userId}.${name}`;

/** Deletes what is stored for every user but `currentUserId`, which is null when signed out. */
export async function deleteOtherUsersData(currentUserId) {
  const keys = await AsyncStorage.getAllKeys();
  const currentPrefix = buildUserStorageKey(currentUserId, '');
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(currentPrefix)),
  );
}
