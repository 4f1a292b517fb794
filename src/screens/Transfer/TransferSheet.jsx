import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { Avatar, IconTile } from '../../components';
import { PaymentSheet } from '../../features/payment/PaymentSheet';
import { useFormat } from '../../hooks/useFormat';
import { createTransfer } from '../../services/transfers';

export function TransferSheet({ destination, amountMinor, note, quoteState, ...sheetProps }) {
  const { t } = useTranslation('transfer');
  const { formatMoney } = useFormat();
  const { quote } = quoteState;
  const { type, key, name, number, isCard, requestFields } = destination;
  const leading =
    type === 'p2p_out' ? (
      <Avatar name={name} size={56} />
    ) : (
      <IconTile icon={CreditCard} tone="info" size={56} />
    );
  return (
    <PaymentSheet
      identity={[type, key]}
      amountMinor={amountMinor}
      quote={quote}
      sendPayment={(fields) =>
        createTransfer({ ...fields, ...requestFields, amount_minor: amountMinor, note })
      }
      leading={leading}
      title={name ? t('confirm.toName', { name }) : t('confirm.toCard')}
      rows={[
        { label: isCard ? t('confirm.card') : t('confirm.phone'), value: number },
        note !== '' && { label: t('note'), value: note },
      ]}
      confirmLabel={t('confirm.send', {
        amount: formatMoney(quote?.total_minor ?? amountMinor),
      })}
      {...sheetProps}
    />
  );
}
