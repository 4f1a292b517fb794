import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailList, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ApprovalSheet } from '../approval/ApprovalSheet';
import { useSession } from '../session/SessionContext';
import { pauseRecovery } from './recoveryPause';
import { submitPayment } from './submitPayment';
import { outcomeHandlers } from './usePaymentRecovery';
import { useQuoteRows } from './useQuoteRows';
import { useShowReceipt } from './useShowReceipt';

const CHANGED_TOPICS = ['account', 'transactions', 'bonuses', 'payees', 'savedCards'];

/**
 * The confirm sheet of every payment: review, approval, submission, then the receipt.
 *
 * `sendPayment({ idempotency_key, approval })` calls the API. `identity` lists what makes this
 * payment distinct besides its amount; it is stored, so it must hold no card number. `quote` adds
 * the fee, earning and balance rows after `rows`. `onSubmitted(transaction)` replaces the receipt.
 */
export function PaymentSheet({
  identity,
  sendPayment,
  amountMinor,
  quote,
  leading,
  title,
  rows = [],
  notice,
  confirmLabel,
  onSubmitted,
  onError,
  isVisible,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isCompact = useIsCompact();
  const queryClient = useQueryClient();
  const userId = useSession().session.user_id;
  const showReceipt = useShowReceipt();
  const quoteRows = useQuoteRows(quote);
  const [sentIdentities] = useState(() => new Set());
  const isPaidRef = useRef(false);
  const payLabel =
    confirmLabel ?? t('payment.pay', { amount: formatMoney(quote?.total_minor ?? amountMinor) });

  useEffect(() => (isVisible ? pauseRecovery() : undefined), [isVisible]);
  useEffect(
    () => () => sentIdentities.forEach((sent) => outcomeHandlers.delete(sent)),
    [sentIdentities],
  );

  function finishPayment(transaction) {
    CHANGED_TOPICS.forEach((topic) => queryClient.invalidateQueries({ queryKey: [topic] }));
    (onSubmitted ?? showReceipt)(transaction);
  }

  async function handleApprove(approval) {
    // The button can still be tapped while the sheet slides away.
    if (isPaidRef.current) return;
    const fullIdentity = [...identity, amountMinor].join(':');
    sentIdentities.add(fullIdentity);
    outcomeHandlers.set(fullIdentity, finishPayment);
    // A live update can unmount the sheet before the response arrives.
    const resumeRecovery = pauseRecovery();
    try {
      const payment = { userId, identity: fullIdentity, amountMinor, approval, sendPayment };
      const transaction = await submitPayment(payment);
      isPaidRef.current = true;
      onClose();
      finishPayment(transaction);
    } catch (error) {
      onError?.(error);
      throw error;
    } finally {
      resumeRecovery();
    }
  }

  function handleHidden() {
    isPaidRef.current = false;
  }

  return (
    <ApprovalSheet
      description={`${title} · ${formatMoney(amountMinor)}`}
      confirmLabel={payLabel}
      onApprove={handleApprove}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={handleHidden}
      {...sheetProps}
    >
      <View className="items-center gap-1">
        {!isCompact && <View className="mb-2 mt-2">{leading}</View>}
        <Text role="heading" tone="muted" className="text-center">
          {title}
        </Text>
        <Text variant="display" numberOfLines={1}>
          {formatMoney(amountMinor)}
        </Text>
      </View>
      {notice}
      <DetailList rows={[...rows, ...quoteRows]} />
    </ApprovalSheet>
  );
}
