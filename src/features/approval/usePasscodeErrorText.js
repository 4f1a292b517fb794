import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/useErrorText';

const WARNING_ATTEMPT_COUNT = 2;
// The lock screen explains these. Below it, their text would be stale after the unlock.
const LOCKING_ERROR_CODES = ['passcode_locked', 'recovery_required', 'session_locked'];

export const isLockingError = (error) => LOCKING_ERROR_CODES.includes(error.code);

/** Returns a function that translates a passcode pad's error, and warns before the last attempts. */
export function usePasscodeErrorText() {
  const { t } = useTranslation('auth');
  const getErrorText = useErrorText();

  return function getPasscodeErrorText(error) {
    if (!error || isLockingError(error)) return null;
    const { attempts_left: attemptsLeft, penalty } = error.details ?? {};
    const hasWarning = penalty && attemptsLeft <= WARNING_ATTEMPT_COUNT;
    return getErrorText(error) + (hasWarning ? `\n${t(`penalties.${penalty}`)}` : '');
  };
}
