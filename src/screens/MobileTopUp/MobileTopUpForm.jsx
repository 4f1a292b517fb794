import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Screen, ScreenHeader } from '../../components';
import { ContactPickerSheet } from '../../features/contacts/ContactPickerSheet';
import { useQuote } from '../../features/payment/useQuote';
import { useIsCompact } from '../../hooks/useIsCompact';
import { fetchPaymentQuote } from '../../services/billers';
import { AmountSection } from './AmountSection';
import { MobileTopUpSheet } from './MobileTopUpSheet';
import { NumberField } from './NumberField';
import { NumberStrip } from './NumberStrip';
import { SaveNumberButton } from './SaveNumberButton';
import { useMobileRecipient } from './useMobileRecipient';
import { useTopUpAmount } from './useTopUpAmount';

export function MobileTopUpForm({ numbers, operators, initialPhone, initialAmountMinor }) {
  const { t } = useTranslation('mobile');
  const isCompact = useIsCompact();
  const inputRef = useRef(null);
  const recipient = useMobileRecipient({ numbers, operators, initialPhone });
  const { phone, number, operator } = recipient;
  const entry = useTopUpAmount({ phone, number, initialAmountMinor });
  const [openSheet, setOpenSheet] = useState(null);
  const [failedTopUp, setFailedTopUp] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const request =
    operator && entry.amountMinor > 0
      ? { biller_id: operator.id, subscriber_no: phone, amount_minor: entry.amountMinor }
      : null;
  const quoteState = useQuote('mobile', request, fetchPaymentQuote);
  const isSameRecipient =
    failedTopUp?.destination === phone && failedTopUp?.biller_id === operator?.id;
  const refusalReason = isSameRecipient ? failedTopUp.failure_reason : null;

  function startTypingNumber() {
    recipient.setPhoneText('');
    inputRef.current?.focus();
  }

  function reviewTopUp() {
    entry.keepAmount();
    setFailedTopUp(null);
    setOpenSheet('confirm');
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} trailing={<SaveNumberButton recipient={recipient} />} />
      }
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!quoteState.isReady}
          onPress={reviewTopUp}
        />
      }
    >
      <View className={`grow ${isCompact ? 'gap-1.5' : 'gap-3'}`}>
        <NumberStrip
          numbers={numbers}
          recipient={recipient}
          onTypeNumber={startTypingNumber}
          onOpenContacts={() => setOpenSheet('contacts')}
        />
        <NumberField
          inputRef={inputRef}
          recipient={recipient}
          operators={operators}
          refusalReason={refusalReason}
        />
        <AmountSection
          entry={entry}
          recipient={recipient}
          quoteState={quoteState}
          hasNumberError={!phone || Boolean(refusalReason)}
        />
      </View>
      <ContactPickerSheet
        isVisible={openSheet === 'contacts'}
        onSelect={recipient.selectContact}
        onTypeNumber={startTypingNumber}
        onClose={closeSheet}
      />
      {request && (
        <MobileTopUpSheet
          isVisible={openSheet === 'confirm'}
          request={request}
          recipient={recipient}
          quote={quoteState.quote}
          onRecipientRefused={setFailedTopUp}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
