import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useBiometricApproval } from '../../features/approval/useBiometricApproval';
import { useSession } from '../../features/session/SessionContext';

/** Unlocks by passcode or biometrics. It opens the biometric prompt once, unless `isBlocked`. */
export function useUnlock({ isBlocked }) {
  const { unlockWithPasscode, unlockWithBiometrics } = useSession();
  const biometric = useBiometricApproval();
  const [error, setError] = useState(null);
  const [isUnlocking, setIsUnlocking] = useState(false);
  // A lockout that ends on screen must not open a prompt by itself.
  const isPromptDueRef = useRef(!isBlocked);

  async function runUnlock(unlock) {
    setError(null);
    setIsUnlocking(true);
    await unlock().catch(setError);
    setIsUnlocking(false);
  }

  const submitPasscode = (passcode) => runUnlock(() => unlockWithPasscode(passcode));
  const promptBiometrics = () =>
    runUnlock(async () => {
      const approval = await biometric.readApproval();
      if (approval) await unlockWithBiometrics(approval);
    });

  const promptOnce = useEffectEvent(() => {
    if (isPromptDueRef.current && !isBlocked) promptBiometrics();
    isPromptDueRef.current = false;
  });
  const hasBiometrics = Boolean(biometric);
  useEffect(() => {
    if (hasBiometrics) promptOnce();
  }, [hasBiometrics]);

  return {
    submitPasscode,
    biometricAction: biometric && {
      label: biometric.label,
      icon: biometric.icon,
      onPress: promptBiometrics,
    },
    isUnlocking,
    error,
  };
}
