import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useState } from 'react';

import { formatPhoneInput } from '../../utils/phone';

const STORAGE_KEY = 'sentSmsCode';
// After this long past its resend time, a code has expired and is not worth resuming.
const RESUME_WINDOW_MS = 4 * 60_000;

const SignInDraftContext = createContext(null);

/** Returns `{ phoneText, setPhoneText, sentCode, setSentCode }`. */
export const useSignInDraft = () => use(SignInDraftContext);

async function loadDraft(initialPhone) {
  const sentCode = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (sentCode && Date.now() < sentCode.resendAtMs + RESUME_WINDOW_MS) {
    return { phoneText: formatPhoneInput(sentCode.phone), sentCode };
  }
  await deleteStoredSmsCode();
  return { phoneText: formatPhoneInput(initialPhone), sentCode: null };
}

export const deleteStoredSmsCode = () => AsyncStorage.removeItem(STORAGE_KEY);

/** Keeps the typed number across Back, and the number that awaits its code across a restart. */
export function SignInDraftProvider({ initialPhone, children }) {
  const [draft, setDraft] = useState(null);
  useEffect(() => {
    loadDraft(initialPhone).then(setDraft);
  }, [initialPhone]);
  if (!draft) return null;

  function setPhoneText(phoneText) {
    setDraft((current) => ({ ...current, phoneText }));
  }
  function setSentCode(sentCode) {
    setDraft((current) => ({ ...current, sentCode }));
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(sentCode));
  }
  return (
    <SignInDraftContext value={{ ...draft, setPhoneText, setSentCode }}>
      {children}
    </SignInDraftContext>
  );
}
