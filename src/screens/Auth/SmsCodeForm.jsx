import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, ErrorNotice, FieldError, Icon, Shake, showToast, Text } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorText } from '../../hooks/useErrorText';
import { formatCountdown } from '../../utils/countdown';
import { SMS_CODE_LENGTH } from '../../utils/smsCode';
import { SmsCodeInput } from './SmsCodeInput';
import { useSmsCodeSender } from './useSmsCodeSender';

const VOID_CODE_ERRORS = ['sms_code_expired', 'sms_code_attempts_exhausted'];
const isCodeRefusal = (error) => ['wrong_sms_code', ...VOID_CODE_ERRORS].includes(error?.code);

/** Awaits `verifyCode(code)` on the sixth digit. `sentCode` is `{ phone, resendAtMs }`. */
export function SmsCodeForm({ sentCode, onResent, verifyCode }) {
  const { t } = useTranslation('auth');
  const getErrorText = useErrorText();
  const inputRef = useRef(null);
  const verification = useMutation({
    mutationFn: verifyCode,
    // After any other failure the digits stay, for Retry.
    onError: (error) => isCodeRefusal(error) && inputRef.current?.clear(),
  });
  const sender = useSmsCodeSender((resentCode) => {
    verification.reset();
    inputRef.current.clear();
    onResent(resentCode);
    showToast({ title: t('code.resent') });
  });
  const refusal = isCodeRefusal(verification.error) ? verification.error : null;

  function handleChange(digits) {
    if (digits.length === SMS_CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  return (
    <>
      <Shake trigger={refusal}>
        <SmsCodeInput
          ref={inputRef}
          onChange={handleChange}
          isInvalid={Boolean(refusal)}
          isReadOnly={verification.isPending || VOID_CODE_ERRORS.includes(refusal?.code)}
        />
      </Shake>
      {refusal && <FieldError message={getErrorText(refusal)} className="justify-center" />}
      <ErrorNotice
        error={refusal ? null : verification.error}
        actionLabel={t('common:actions.retry')}
        onAction={() => verification.mutate(verification.variables)}
      />
      <ErrorNotice error={sender.error} />
      {verification.isPending ? (
        <CheckingStatus />
      ) : (
        <ResendControl sentCode={sentCode} sender={sender} />
      )}
    </>
  );
}

function StatusLine({ leading, text }) {
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      {leading}
      <Text variant="small" tone="muted" isTabular className="shrink">
        {text}
      </Text>
    </View>
  );
}

function CheckingStatus() {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-hidden color={colors.muted} />;
  return <StatusLine leading={spinner} text={t('code.checking')} />;
}

function ResendControl({ sentCode, sender }) {
  const { t } = useTranslation('auth');
  const secondsLeft = useCountdown(sentCode.resendAtMs);
  if (secondsLeft > 0) {
    const text = t('code.resendIn', { time: formatCountdown(secondsLeft) });
    return <StatusLine leading={<Icon icon={Timer} tone="muted" size={16} />} text={text} />;
  }
  return (
    <Button
      label={t('code.resend')}
      variant="soft"
      isSmall
      isLoading={sender.isSending}
      onPress={() => sender.sendCode(sentCode.phone)}
      className="self-center"
    />
  );
}
