import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components';
import { PaymentSheet } from '../../features/payment/PaymentSheet';
import { useShowReceipt } from '../../features/payment/useShowReceipt';
import { useFormat } from '../../hooks/useFormat';
import { createTopUp } from '../../services/topups';
import { CURRENCY_CODE } from '../../utils/money';
import { NewCardSheet } from './NewCardSheet';
import { SourceSheet } from './SourceSheet';
import { buildSavedSource } from './useCardTopUp';

const SOURCE_ERROR_CODES = ['own_issuer_card', 'saved_card_not_found'];

export function TopUpSheets({ topUp }) {
  const { sheet, closeSheet, source, selectSource } = topUp;
  return (
    <>
      <SourceSheet
        isVisible={sheet === 'savedCards'}
        onClose={closeSheet}
        cards={topUp.savedCards}
        selectedId={source?.id}
        onSelect={(card) => selectSource(buildSavedSource(card))}
        onAddCard={() => topUp.openSheet('newCard')}
      />
      <NewCardSheet isVisible={sheet === 'newCard'} onClose={closeSheet} onSubmit={selectSource} />
      {source && <ConfirmSheet topUp={topUp} />}
    </>
  );
}

function ConfirmSheet({ topUp }) {
  const { t } = useTranslation('topUp');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const showReceipt = useShowReceipt();
  const { source, options } = topUp;
  const { amountMinor } = topUp.entry;

  function showOutcome(transaction) {
    if (transaction.status === 'pending') {
      navigation.navigate('TopUpChallenge', { transactionId: transaction.id });
    } else {
      showReceipt(transaction);
    }
  }

  return (
    <PaymentSheet
      isVisible={topUp.sheet === 'confirm'}
      onClose={topUp.closeSheet}
      requiresApproval={false}
      identity={['topup_card', source.id ?? source.masked_pan]}
      amountMinor={amountMinor}
      sendPayment={({ idempotency_key }) =>
        createTopUp({ idempotency_key, amount_minor: amountMinor, ...source.requestFields })
      }
      onSubmitted={showOutcome}
      onError={(error) => SOURCE_ERROR_CODES.includes(error.code) && topUp.rejectSource(error)}
      leading={<IconTile icon={CreditCard} tone="info" size={56} />}
      title={t('confirmTitle')}
      rows={[
        {
          label: t('fromCard'),
          value: [source.label, source.masked_pan].filter(Boolean).join(' '),
        },
        {
          label: t('common:payment.fee'),
          value: formatMoney(options.fee_minor, { unit: CURRENCY_CODE }),
        },
      ]}
      confirmLabel={t('common:actions.confirm')}
    />
  );
}
