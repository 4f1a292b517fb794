import { onlineManager } from '@tanstack/react-query';

import { setSessionToken } from '../../services/api';
import { fetchSession, lockSession, revokeSession, unlockSession } from '../../services/auth';
import { createSessionStorage } from './sessionStorage';

const SIGNED_OUT = {
  // 'signedOut', 'onboarding', 'locked' or 'unlocked'.
  status: 'signedOut',
  token: null,
  // The server's description of the session.
  session: null,
  lockoutEndsAtMs: null,
  hasBiometricCredential: false,
  // True from the first passcode until the user leaves the Card ready screen.
  isCardReadyDue: false,
  // `{ kind, passcode }`, in memory only, while the app offers to enable biometrics.
  biometricOffer: null,
  // The credential that opened the app offline, until the server has checked it.
  offlineApproval: null,
  // `{ reason, phone }` after the server ended the session.
  revocation: null,
};
const LOCKED = { status: 'locked', biometricOffer: null, offlineApproval: null };

const getDeadlineMs = (seconds) => (seconds ? Date.now() + seconds * 1000 : null);
const getInitialStatus = (session) => (session.state === 'onboarding' ? 'onboarding' : 'locked');

/** Holds the session and the lock. The state is null until `restoreSession` resolves. */
export function createSessionStore(adapters) {
  const storage = createSessionStorage(adapters);
  const listeners = new Set();
  let state = null;
  let lastRequest = Promise.resolve();
  let queuedRefresh = null;

  function setState(nextState) {
    state = nextState;
    setSessionToken(state.token);
    listeners.forEach((listener) => listener());
  }

  function updateState(changes) {
    if (!state.token) return;
    setState({ ...state, ...changes });
    storage.save(state);
  }

  function applySession(session, changes) {
    const hasSetFirstPasscode = state.status === 'onboarding' && session.state !== 'onboarding';
    updateState({
      session,
      lockoutEndsAtMs: getDeadlineMs(session.lockout_seconds),
      isCardReadyDue: state.isCardReadyDue || hasSetFirstPasscode,
      ...changes,
    });
  }

  /** Runs session requests one at a time, so that a late lock cannot undo an unlock. */
  function enqueueRequest(sendRequest) {
    const request = lastRequest.then(sendRequest);
    lastRequest = request.catch(() => {});
    return request;
  }

  async function restoreSession() {
    const stored = await storage.load();
    const restored = stored && { ...stored, status: getInitialStatus(stored.session) };
    setState({ ...SIGNED_OUT, ...restored });
  }

  function startSession(token, session) {
    setState({ ...SIGNED_OUT, status: getInitialStatus(session), token, session });
    applySession(session);
  }

  function clearSession(revocation = null) {
    if (!state.token) return;
    setState({ ...SIGNED_OUT, revocation });
    storage.clear();
  }

  async function confirmOfflineUnlock() {
    try {
      applySession(await unlockSession(state.offlineApproval), { offlineApproval: null });
    } catch (error) {
      if (error.isOutcomeUnknown) return;
      updateState(LOCKED);
      refreshSession();
    }
  }

  async function synchronizeSession() {
    const { token, status, offlineApproval } = state;
    if (!token || !onlineManager.isOnline()) return;
    if (offlineApproval) return confirmOfflineUnlock();
    const session = await (status === 'locked' ? lockSession() : fetchSession());
    if (state.token !== token || state.offlineApproval) return;
    // The server can lock the app, but only the passcode or the credential opens it.
    const isStatusKept = session.state === state.status;
    applySession(session, isStatusKept ? {} : LOCKED);
  }

  /** Brings the app and the server into agreement. It never rejects: a reconnection repeats it. */
  function refreshSession() {
    queuedRefresh ??= enqueueRequest(() => {
      queuedRefresh = null;
      return synchronizeSession();
    }).catch(() => {});
    return queuedRefresh;
  }

  /** Opens the app with the session that `sendRequest` returns for `passcode`. */
  function openSession(sendRequest, passcode, shouldOfferBiometrics) {
    return enqueueRequest(async () => {
      const session = await sendRequest();
      const kind = shouldOfferBiometrics && (await adapters.biometrics.getKind());
      applySession(session, {
        status: 'unlocked',
        biometricOffer: kind ? { kind, passcode } : null,
      });
    });
  }

  function unlockWithPasscode(passcode) {
    const { is_trusted: isTrusted, biometric_enabled: isBiometricEnabled } = state.session;
    const isCredentialLost = isBiometricEnabled && !state.hasBiometricCredential;
    return openSession(() => unlockSession({ passcode }), passcode, !isTrusted || isCredentialLost);
  }

  async function unlockWithBiometrics(approval) {
    const isLockoutKnown = state.lockoutEndsAtMs > Date.now() || state.session.requires_recovery;
    if (onlineManager.isOnline()) {
      try {
        return await openSession(() => unlockSession(approval));
      } catch (error) {
        if (error.code !== 'network_error') throw error;
      }
    }
    if (!isLockoutKnown) updateState({ status: 'unlocked', offlineApproval: approval });
  }

  function lockApp() {
    if (state.status !== 'unlocked') return;
    updateState(LOCKED);
    refreshSession();
  }

  /** Works offline too: the phone forgets the token, and the next sign-in revokes the session. */
  async function signOut() {
    if (onlineManager.isOnline()) await revokeSession().catch(() => {});
    clearSession();
  }

  function handleApiError({ code, details }) {
    if (!state?.token) return;
    switch (code) {
      case 'unauthenticated':
        clearSession({ reason: details.reason, phone: state.session.phone });
        break;
      case 'passcode_locked':
        lockApp();
        updateState({ lockoutEndsAtMs: getDeadlineMs(details.retry_after_seconds) });
        break;
      case 'recovery_required':
        lockApp();
        updateState({ session: { ...state.session, requires_recovery: true } });
        break;
      case 'invalid_biometric_credential':
        updateState({ hasBiometricCredential: false });
        break;
      case 'passcode_already_set':
      case 'session_locked':
        if (state.status !== 'locked') refreshSession();
        break;
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession,
    handleApiError,
    actions: {
      startSession,
      refreshSession,
      unlockWithPasscode,
      unlockWithBiometrics,
      /** `savePasscode(passcode)` is the request of set-up or of recovery. */
      unlockWithNewPasscode: (savePasscode, passcode) =>
        openSession(() => savePasscode(passcode), passcode, true),
      lockApp,
      signOut,
      applySession: (session) => applySession(session),
      setBiometricEnabled: (isEnabled) =>
        updateState({
          hasBiometricCredential: isEnabled,
          session: { ...state.session, biometric_enabled: isEnabled },
        }),
      forgetBiometricCredential: () => updateState({ hasBiometricCredential: false }),
      closeBiometricOffer: () => updateState({ biometricOffer: null }),
      finishSignUp: () => updateState({ isCardReadyDue: false }),
    },
  };
}
