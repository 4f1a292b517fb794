import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasscodePad, TextButton } from '../../components';
import { usePasscodeErrorText } from '../../features/approval/usePasscodeErrorText';
import { playSuccessHaptic } from '../../utils/haptics';
import { findPasscodeWeakness, isWeakPasscode } from '../../utils/passcode';
import { PasscodeLayout } from './PasscodeLayout';

function findRefusal(passcode, currentPasscode) {
  if (isWeakPasscode(passcode)) return { code: `passcode_${findPasscodeWeakness(passcode)}` };
  return passcode === currentPasscode ? { code: 'passcode_unchanged' } : null;
}

/** A whole screen that takes a passcode twice, then awaits `onSubmit(passcode)`. */
export function NewPasscodeForm({ header, title, currentPasscode, onSubmit }) {
  const { t } = useTranslation('auth');
  const getErrorText = usePasscodeErrorText();
  const [firstEntry, setFirstEntry] = useState(null);
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function restartEntry(refusal = null) {
    setFirstEntry(null);
    setError(refusal);
  }

  async function submitPasscode() {
    setError(null);
    setIsSubmitting(true);
    try {
      await onSubmit(firstEntry);
      playSuccessHaptic();
    } catch (requestError) {
      setError(requestError);
    } finally {
      setIsSubmitting(false);
    }
  }

  function handleComplete(passcode) {
    if (passcode === firstEntry) return submitPasscode();
    // Either entry may hold the typo, so both are typed again.
    if (firstEntry) return restartEntry({ code: 'passcode_mismatch' });
    const refusal = findRefusal(passcode, currentPasscode);
    setError(refusal);
    return setFirstEntry(refusal ? null : passcode);
  }

  const action = error?.isOutcomeUnknown ? (
    <TextButton label={t('common:actions.retry')} variant="body" onPress={submitPasscode} />
  ) : (
    <TextButton
      label={t('newPasscode.restart')}
      variant="body"
      isDisabled={isSubmitting}
      onPress={restartEntry}
    />
  );
  return (
    <PasscodeLayout
      header={header}
      title={firstEntry ? t('newPasscode.confirmTitle') : title}
      subtitle={t(firstEntry ? 'newPasscode.confirmSubtitle' : 'newPasscode.subtitle')}
      action={firstEntry && action}
    >
      <PasscodePad
        onComplete={handleComplete}
        errorText={getErrorText(error)}
        errorKey={error}
        isDisabled={isSubmitting}
      />
    </PasscodeLayout>
  );
}
