import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { fetchTransactionByKey } from '../../services/transactions';
import { useSession } from '../session/SessionContext';
import { deletePaymentKey, identitiesOnScreen, listPaymentKeys } from './paymentKeys';

// A request that is younger than this may still reach the server, so its key is kept.
const MAX_REQUEST_AGE_MS = 2 * 60_000;

/** After an unlock or a reconnection, finds the outcome of payments whose response was lost. */
export function usePaymentRecovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, session } = useSession();
  const isOnline = useIsOnline();

  const recoverPayment = useEffectEvent(async ({ key, identity, sentAt }) => {
    try {
      const transaction = await fetchTransactionByKey(key);
      await deletePaymentKey(session.user_id, identity);
      navigation.navigate('Receipt', { transactionId: transaction.id, isNew: true });
    } catch (error) {
      if (error.status !== 404 || Date.now() - sentAt < MAX_REQUEST_AGE_MS) return;
      await deletePaymentKey(session.user_id, identity);
      showToast({
        kind: 'info',
        title: t('payment.notSentTitle'),
        description: t('payment.notSentDescription'),
      });
    }
  });

  useEffect(() => {
    if (status !== 'unlocked' || !isOnline) return;
    listPaymentKeys(session.user_id).then((records) =>
      records
        .filter(({ identity }) => !identitiesOnScreen.has(identity))
        .forEach((record) => recoverPayment(record)),
    );
  }, [status, isOnline, session.user_id]);
}
