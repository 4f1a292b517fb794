import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, PasscodePad, Sheet, Text } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBiometricApproval } from './useBiometricApproval';
import { isLockingError, usePasscodeErrorText } from './usePasscodeErrorText';

/**
 * Shows `children` for review, gets the passcode or biometric credential, and awaits
 * `onApprove(approval)`, which throws an `ApiError` on failure. With no `children` it asks at once.
 * The caller closes the sheet on success.
 */
export function ApprovalSheet({
  isVisible,
  onClose,
  onHidden,
  onApprove,
  title,
  description,
  confirmLabel,
  confirmVariant,
  requiresApproval = true,
  isConfirmDisabled = false,
  children,
}) {
  const { t } = useTranslation();
  const getErrorText = usePasscodeErrorText();
  const isOnline = useIsOnline();
  const biometric = useBiometricApproval();
  const [isPasscodeShown, setIsPasscodeShown] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(null);
  // State would let two taps in one frame both through.
  const isBusyRef = useRef(false);

  async function runExclusively(action) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      await action();
    } catch (requestError) {
      setError(isLockingError(requestError) ? null : requestError);
      setIsPasscodeShown(
        ['wrong_passcode', 'invalid_biometric_credential'].includes(requestError.code) || !children,
      );
    } finally {
      isBusyRef.current = false;
      setIsSubmitting(false);
    }
  }

  const startApproval = () =>
    runExclusively(async () => {
      if (!requiresApproval) return onApprove(undefined);
      const approval = await biometric?.readApproval();
      return approval ? onApprove(approval) : setIsPasscodeShown(true);
    });

  function handleHidden() {
    setIsPasscodeShown(false);
    setError(null);
    onHidden?.();
  }

  const shownError = error ?? (isOnline ? null : { code: 'network_error' });
  const sheetProps = {
    isVisible,
    onClose: () => !isSubmitting && onClose(),
    onHidden: handleHidden,
  };

  if (isPasscodeShown || !children) {
    return (
      <Sheet
        {...sheetProps}
        title={t('approval.title')}
        onShown={() => !children && biometric && startApproval()}
      >
        <Text tone="muted" className="-mt-1 text-center">
          {description ?? title}
        </Text>
        <PasscodePad
          onComplete={(passcode) => runExclusively(() => onApprove({ passcode }))}
          errorText={getErrorText(shownError)}
          errorKey={error}
          isDisabled={isSubmitting || !isOnline}
          extraKey={
            biometric && { label: biometric.label, icon: biometric.icon, onPress: startApproval }
          }
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={shownError} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        icon={requiresApproval ? biometric?.icon : undefined}
        isLoading={isSubmitting}
        isDisabled={!isSubmitting && (isConfirmDisabled || !isOnline)}
        onPress={startApproval}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} title={title} footer={footer}>
      {children}
    </Sheet>
  );
}
