import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountDisplay,
  AmountKeypad,
  AmountPresets,
  Button,
  DetailList,
  Notice,
  Screen,
  Text,
} from '../../components';
import { AvailableBalance } from '../../features/payment/AvailableBalance';
import { QuoteStatus } from '../../features/payment/QuoteStatus';
import { useQuote } from '../../features/payment/useQuote';
import { useAmountEntry } from '../../hooks/useAmountEntry';
import { useFormat } from '../../hooks/useFormat';
import { fetchPaymentQuote } from '../../services/billers';
import { BillPaymentSheet } from './BillPaymentSheet';
import { BillSummary } from './BillSummary';

const PRESET_AMOUNTS_MINOR = [500, 1000, 2000, 5000];
const STALE_BILL_CODES = ['amount_due_changed', 'nothing_due'];

function InvoiceDetails({ biller }) {
  const { t, i18n } = useTranslation('payments');
  const rows = [
    { label: t('paidTo'), value: biller.name },
    { label: t('service'), value: biller.description[i18n.language] },
  ];
  return (
    <>
      <DetailList rows={rows} />
      <Notice message={t('invoiceNote')} />
    </>
  );
}

export function BillAmountForm({ biller, bill, initialAmountMinor, hasDueChanged, onDueChanged }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormat();
  const entry = useAmountEntry(initialAmountMinor);
  const [isConfirming, setIsConfirming] = useState(false);
  const isInvoice = biller.mode === 'invoice';
  const request = {
    biller_id: biller.id,
    subscriber_no: bill.subscriber_no,
    amount_minor: entry.amountMinor,
    expected_due_minor: bill.due_minor,
  };
  const quoteState = useQuote('bill', entry.amountMinor ? request : null, fetchPaymentQuote);
  const dueAmount = bill.due_minor && formatMoney(bill.due_minor);

  function handlePaymentError(error) {
    if (!STALE_BILL_CODES.includes(error.code)) return;
    setIsConfirming(false);
    onDueChanged();
  }

  return (
    <Screen
      title={biller.name}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!quoteState.isReady}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <BillSummary biller={biller} bill={bill} />
      {hasDueChanged && <Notice tone="warning" message={t('dueChanged', { amount: dueAmount })} />}
      <View className="grow justify-center gap-1.5">
        {Boolean(dueAmount) && !hasDueChanged && !isInvoice && (
          <Text variant="small" weight="medium" tone="muted" className="text-center">
            {t('amountDue', { amount: dueAmount })}
          </Text>
        )}
        <AmountDisplay entry={entry} isInvalid={Boolean(quoteState.problem)} />
        <QuoteStatus state={quoteState} />
      </View>
      {!dueAmount && <AmountPresets entry={entry} amountsMinor={PRESET_AMOUNTS_MINOR} />}
      {!quoteState.problem && <AvailableBalance />}
      {isInvoice ? <InvoiceDetails biller={biller} /> : <AmountKeypad entry={entry} />}
      <BillPaymentSheet
        isVisible={isConfirming}
        biller={biller}
        bill={bill}
        request={request}
        quote={quoteState.quote}
        onError={handlePaymentError}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
