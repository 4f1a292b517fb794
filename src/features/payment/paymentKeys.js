import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import { buildUserStorageKey } from '../cache/userStorage';

// An idempotency key is stored before its payment is sent, and deleted once the outcome is known.

const buildStorageKey = (userId, identity) => buildUserStorageKey(userId, `payment.${identity}`);

/** Returns the unresolved key of the payment with `identity`, or stores and returns a new one. */
export async function reservePaymentKey(userId, identity) {
  const storageKey = buildStorageKey(userId, identity);
  const storedRecord = JSON.parse(await AsyncStorage.getItem(storageKey));
  const key = storedRecord?.key ?? uuid.v4();
  await AsyncStorage.setItem(storageKey, JSON.stringify({ key, identity, sentAt: Date.now() }));
  return key;
}

export function deletePaymentKey(userId, identity) {
  return AsyncStorage.removeItem(buildStorageKey(userId, identity));
}

/** Returns `{ key, identity, sentAt }` for each payment whose outcome is unknown. */
export async function listPaymentKeys(userId) {
  const prefix = buildStorageKey(userId, '');
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await AsyncStorage.multiGet(storageKeys);
  return entries.filter(([, text]) => text).map(([, text]) => JSON.parse(text));
}

/** The identities that a mounted payment sheet has sent. The sheet resolves them, not recovery. */
export const identitiesOnScreen = new Set();
