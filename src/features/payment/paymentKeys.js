import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import { buildUserStorageKey } from '../cache/userStorage';

// An idempotency key is stored before its payment is sent, and deleted once the outcome is known.

const buildStorageKey = (userId, identity) => buildUserStorageKey(userId, `payment.${identity}`);

/** Stores the unresolved key of the payment with `identity`, or a new one, and returns its record. */
export async function reservePaymentKey(userId, identity, amountMinor) {
  const storageKey = buildStorageKey(userId, identity);
  const storedRecord = JSON.parse(await AsyncStorage.getItem(storageKey));
  const record = { key: storedRecord?.key ?? uuid.v4(), identity, amountMinor, sentAt: Date.now() };
  await AsyncStorage.setItem(storageKey, JSON.stringify(record));
  return { ...record, isRetry: storedRecord !== null };
}

export function deletePaymentKey(userId, identity) {
  return AsyncStorage.removeItem(buildStorageKey(userId, identity));
}

/** Returns `{ key, identity, amountMinor, sentAt }` for each payment whose outcome is unknown. */
export async function listPaymentKeys(userId) {
  const prefix = buildStorageKey(userId, '');
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await AsyncStorage.multiGet(storageKeys);
  return entries.filter(([, text]) => text).map(([, text]) => JSON.parse(text));
}
