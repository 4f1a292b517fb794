import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../services/account';
import { fetchTransactionByKey } from '../../services/transactions';
import { useSession } from '../session/SessionContext';
import { deletePaymentKey, listPaymentKeys } from './paymentKeys';
import { useIsRecoveryPaused } from './recoveryPause';

// A request that is younger than this may still reach the server, so its key is kept.
const MAX_REQUEST_AGE_MS = 2 * 60_000;

/** By payment identity, the function that finishes a payment whose form is still mounted. */
export const outcomeHandlers = new Map();

/**
 * Finds the outcome of payments whose response was lost: after an unlock, a reconnection, a change
 * of the account, and when a payment sheet closes.
 */
export function usePaymentRecovery() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { status, session } = useSession();
  const isOnline = useIsOnline();
  const isPaused = useIsRecoveryPaused();
  const accountUpdatedAt = useAccount().dataUpdatedAt;
  const canRecover = status === 'unlocked' && isOnline && !isPaused;

  const openReceipt = ({ id }) =>
    navigation.navigate('Receipt', { transactionId: id, isNew: true });

  const recoverPayment = useEffectEvent(async ({ key, identity, amountMinor, sentAt }, signal) => {
    try {
      const transaction = await fetchTransactionByKey(key);
      if (signal.aborted) return;
      (outcomeHandlers.get(identity) ?? openReceipt)(transaction);
    } catch (error) {
      const wasNotSent = error.status === 404 && Date.now() - sentAt >= MAX_REQUEST_AGE_MS;
      if (signal.aborted || !wasNotSent) return;
      showToast({
        kind: 'info',
        title: t('payment.notSentTitle', { amount: formatMoney(amountMinor) }),
        description: t('payment.notSentDescription'),
      });
    }
    await deletePaymentKey(session.user_id, identity);
  });

  useEffect(() => {
    if (!canRecover) return undefined;
    const controller = new AbortController();
    listPaymentKeys(session.user_id).then((records) =>
      records.forEach((record) => recoverPayment(record, controller.signal)),
    );
    return () => controller.abort();
  }, [canRecover, accountUpdatedAt, session.user_id]);
}
