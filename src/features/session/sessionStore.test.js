import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { buildErrorResponse, mockApi } from '../../../jest/render';
import { subscribeToApiErrors } from '../../services/api';
import { createSessionStore } from './sessionStore';

const PASSCODE = '482915';
const APPROVAL = { biometric_credential: 'credential' };
const LOCKED_SESSION = { state: 'locked', phone: '+994501234567', is_trusted: true };
const UNLOCKED_SESSION = { ...LOCKED_SESSION, state: 'unlocked' };

let unsubscribe;
afterEach(() => {
  unsubscribe();
  onlineManager.setOnline(true);
});

async function launchStore({ stored = {}, isInstalled = true } = {}) {
  const items = new Map([
    ['session', JSON.stringify({ token: 'token', session: UNLOCKED_SESSION, ...stored })],
  ]);
  const adapters = {
    secureStore: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      deleteItem: async (key) => items.delete(key),
    },
    biometrics: { getKind: async () => 'face', deleteCredential: jest.fn() },
  };
  if (isInstalled) await AsyncStorage.setItem('isInstalled', 'true');
  const store = createSessionStore(adapters);
  unsubscribe = subscribeToApiErrors(store.handleApiError);
  await store.restoreSession();
  return { ...store, ...store.actions, items, biometrics: adapters.biometrics };
}

async function launchOfflineUnlockedStore(options) {
  const store = await launchStore(options);
  onlineManager.setOnline(false);
  await store.unlockWithBiometrics(APPROVAL);
  return store;
}

test('locks at a cold start', async () => {
  const store = await launchStore();

  expect(store.getState().status).toBe('locked');
});

test('does not lock a user who has no passcode', async () => {
  const store = await launchStore({ stored: { session: { state: 'onboarding' } } });

  store.lockApp();

  expect(store.getState().status).toBe('onboarding');
});

test('deletes the keychain items of a previous installation', async () => {
  const store = await launchStore({ isInstalled: false });

  expect(store.getState().status).toBe('signedOut');
  expect(store.biometrics.deleteCredential).toHaveBeenCalled();
});

test('sends the unlock only after a pending lock has been answered', async () => {
  const events = [];
  mockApi({
    'POST /auth/lock': async () => {
      await jest.advanceTimersByTimeAsync(1000);
      events.push('lock answered');
      return LOCKED_SESSION;
    },
    'POST /auth/unlock': () => events.push('unlock received') && UNLOCKED_SESSION,
  });
  const store = await launchStore();

  await Promise.all([store.refreshSession(), store.unlockWithPasscode(PASSCODE)]);

  expect(events).toEqual(['lock answered', 'unlock received']);
});

test('locks when the server has locked the session', async () => {
  mockApi({ 'POST /auth/unlock': UNLOCKED_SESSION, 'GET /auth/session': LOCKED_SESSION });
  const store = await launchStore();
  await store.unlockWithPasscode(PASSCODE);

  await store.refreshSession();

  expect(store.getState().status).toBe('locked');
});

test('locks an open app when a request reports a lockout', async () => {
  mockApi({ 'POST /auth/lock': { ...LOCKED_SESSION, lockout_seconds: 900 } });
  const store = await launchStore();
  await store.unlockWithNewPasscode(async () => UNLOCKED_SESSION, PASSCODE);

  store.handleApiError({ code: 'passcode_locked', details: { retry_after_seconds: 900 } });
  await store.refreshSession();

  expect(store.getState()).toMatchObject({
    status: 'locked',
    lockoutEndsAtMs: Date.now() + 900_000,
  });
});

test('asks for the passcode when the response to its set-up was lost', async () => {
  mockApi({ 'GET /auth/session': UNLOCKED_SESSION });
  const store = await launchStore({ stored: { session: { state: 'onboarding' } } });

  await store.refreshSession();

  expect(store.getState()).toMatchObject({ status: 'locked', isCardReadyDue: true });
});

test('does not store the passcode that the biometric offer holds', async () => {
  const store = await launchStore();

  await store.unlockWithNewPasscode(async () => UNLOCKED_SESSION, PASSCODE);

  expect(store.getState().biometricOffer.passcode).toBe(PASSCODE);
  expect(store.items.get('session')).not.toContain(PASSCODE);
});

test('drops the passcode of the biometric offer on a lock', async () => {
  mockApi({ 'POST /auth/lock': LOCKED_SESSION });
  const store = await launchStore();
  await store.unlockWithNewPasscode(async () => UNLOCKED_SESSION, PASSCODE);

  store.lockApp();
  await store.refreshSession();

  expect(store.getState().biometricOffer).toBeNull();
});

test('opens offline with the biometric credential', async () => {
  const store = await launchOfflineUnlockedStore();

  expect(store.getState().status).toBe('unlocked');
});

test.each([
  ['a lockout', { lockoutEndsAtMs: Date.now() + 900_000 }],
  ['required recovery', { session: { ...LOCKED_SESSION, requires_recovery: true } }],
])('stays locked offline when %s is known', async (description, stored) => {
  const store = await launchOfflineUnlockedStore({ stored });

  expect(store.getState().status).toBe('locked');
});

test.each([
  ['unlocked', 'accepts it', () => UNLOCKED_SESSION],
  ['unlocked', 'fails', () => buildErrorResponse(500, 'internal_error')],
  ['locked', 'refuses it', () => buildErrorResponse(403, 'invalid_biometric_credential')],
  ['signedOut', 'has revoked the session', () => buildErrorResponse(401, 'unauthenticated')],
])('is %s after an offline unlock when the server %s', async (expected, description, answer) => {
  mockApi({ 'POST /auth/unlock': answer, 'POST /auth/lock': LOCKED_SESSION });
  const store = await launchOfflineUnlockedStore();

  onlineManager.setOnline(true);
  await store.refreshSession();

  expect(store.getState().status).toBe(expected);
});

test('keeps the reason and the number of a revoked session', async () => {
  const details = { reason: 'signed_in_elsewhere' };
  mockApi({ 'POST /auth/lock': () => buildErrorResponse(401, 'unauthenticated', details) });
  const store = await launchStore();

  await store.refreshSession();

  expect(store.getState().revocation).toEqual({ ...details, phone: LOCKED_SESSION.phone });
});

test('deletes the token and the credential on an offline sign-out', async () => {
  const store = await launchStore();
  onlineManager.setOnline(false);

  await store.signOut();

  expect(store.items.size).toBe(0);
  expect(store.biometrics.deleteCredential).toHaveBeenCalled();
});
