import { useLanguageSync } from '../features/language/useLanguageSync';
import { usePushToasts } from '../features/notifications/usePushToasts';
import { usePaymentRecovery } from '../features/payment/usePaymentRecovery';

/** Runs the signed-in app's background behaviour that needs to navigate. */
export function MainServices() {
  usePaymentRecovery();
  usePushToasts();
  useLanguageSync();
  return null;
}
