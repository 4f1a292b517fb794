import { useRef } from 'react';

import { changePasscode, unlockSession } from '../../services/auth';

/** Returns `changePasscode`, made safe to repeat after a lost response. */
export function useChangePasscode() {
  const unconfirmedPasscodeRef = useRef(null);

  return async function changePasscodeOnce(currentPasscode, newPasscode) {
    const unconfirmedPasscode = unconfirmedPasscodeRef.current;
    try {
      await changePasscode(currentPasscode, newPasscode);
    } catch (error) {
      if (error.isOutcomeUnknown) unconfirmedPasscodeRef.current = newPasscode;
      if (error.code !== 'wrong_passcode' || !unconfirmedPasscode) throw error;
      // The lost request made its change. A correct passcode also resets the attempt counter.
      if (unconfirmedPasscode === newPasscode) await unlockSession({ passcode: newPasscode });
      else await changePasscode(unconfirmedPasscode, newPasscode);
    }
  };
}
