import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountDisplay,
  AmountKeypad,
  Badge,
  Button,
  RowGroup,
  Screen,
  TextButton,
} from '../../components';
import { AvailableBalance } from '../../features/payment/AvailableBalance';
import { PaymentProblem } from '../../features/payment/PaymentProblem';
import { useQuote } from '../../features/payment/useQuote';
import { BankCardRow } from '../../features/savedCards/BankCardRow';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../services/account';
import { fetchTransferQuote } from '../../services/transfers';
import { NoteField } from './NoteField';
import { RecipientRow } from './RecipientRow';
import { TransferSheet } from './TransferSheet';

export function AmountStep({ destination, onChangeDestination, entry, note, onChangeNote }) {
  const { t } = useTranslation('transfer');
  const [isConfirming, setIsConfirming] = useState(false);
  const { amountMinor } = entry;
  const quoteRequest = amountMinor ? { type: destination.type, amount_minor: amountMinor } : null;
  const quoteState = useQuote('transfer', quoteRequest, fetchTransferQuote);

  const changeButton = (
    <TextButton label={t('common:actions.change')} onPress={onChangeDestination} />
  );
  const footer = (
    <Button
      label={amountMinor ? t('common:actions.continue') : t('topUp:enterAmount')}
      isDisabled={!quoteState.isReady}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <RowGroup>
        {destination.type === 'p2p_out' ? (
          <RecipientRow destination={destination} action={changeButton} />
        ) : (
          <BankCardRow
            card={{ label: destination.name, masked_pan: destination.number }}
            action={changeButton}
          />
        )}
      </RowGroup>
      <View className="grow items-center justify-center gap-1">
        <AmountDisplay entry={entry} isInvalid={Boolean(quoteState.quote?.refusal)} />
        <TransferStatus quoteState={quoteState} />
      </View>
      <NoteField value={note} onChangeText={onChangeNote} />
      <AmountKeypad entry={entry} />
      <TransferSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        destination={destination}
        amountMinor={amountMinor}
        note={note.trim()}
        quoteState={quoteState}
      />
    </Screen>
  );
}

/** The fee, then the balance or the reason why the transfer cannot go ahead. */
function TransferStatus({ quoteState }) {
  const { t } = useTranslation('transfer');
  const { formatMoney } = useFormat();
  const isFrozen = useAccount().data?.card?.status === 'frozen';
  const { quote, refetch } = quoteState;
  // A frozen card is reported before any amount is typed.
  const problem = quoteState.problem ?? (isFrozen && { code: 'card_frozen' });
  return (
    <View className="min-h-16 items-center gap-2">
      {quote?.fee_minor > 0 && (
        <Badge tone="info" label={t('fee', { amount: formatMoney(quote.fee_minor) })} />
      )}
      {quote?.fee_minor === 0 && !problem && <Badge label={t('noFee')} />}
      {problem ? <PaymentProblem problem={problem} onRetry={refetch} /> : <AvailableBalance />}
    </View>
  );
}
