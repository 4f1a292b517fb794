import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sendSmsCode } from '../../services/auth';

const GATEWAY_ERROR_CODES = {
  provider_unavailable: 'sms_unavailable',
  provider_refused: 'sms_refused',
};

function describeSendError({ code, details }) {
  const minutes = Math.ceil(details.retry_after_seconds / 60);
  return { code: GATEWAY_ERROR_CODES[code] ?? code, details: { minutes } };
}

/** Sends an SMS code in the app's language, then calls `onSent({ phone, resendAtMs })`. */
export function useSmsCodeSender(onSent) {
  const { i18n } = useTranslation();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (phone) => sendSmsCode(phone, i18n.language),
  });
  return {
    sendCode: (phone) => mutate(phone, { onSuccess: onSent }),
    isSending: isPending,
    error: error && describeSendError(error),
    clearError: reset,
  };
}
