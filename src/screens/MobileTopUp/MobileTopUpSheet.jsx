import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Avatar, IconTile, Notice } from '../../components';
import { PaymentSheet } from '../../features/payment/PaymentSheet';
import { useShowReceipt } from '../../features/payment/useShowReceipt';
import { useFormat } from '../../hooks/useFormat';
import { createPayment } from '../../services/billers';
import { formatPhoneNumber } from '../../utils/phone';

// The user can correct these on the form, so they do not lead to the receipt.
const RECIPIENT_REFUSALS = ['unknown_subscriber', 'wrong_operator'];

export function MobileTopUpSheet({ request, recipient, quote, onRecipientRefused, ...sheetProps }) {
  const { t } = useTranslation('mobile');
  const { formatMoney } = useFormat();
  const showReceipt = useShowReceipt();
  const { phone, operator, number } = recipient;
  const name = number?.is_own ? undefined : recipient.name;
  const unnamedTitle = t(number?.is_own ? 'confirm.ownTitle' : 'confirm.unnamedTitle');
  const amount = formatMoney(request.amount_minor);

  function handleSubmitted(transaction) {
    if (RECIPIENT_REFUSALS.includes(transaction.failure_reason)) onRecipientRefused(transaction);
    else showReceipt(transaction);
  }

  return (
    <PaymentSheet
      identity={['mobile', operator.id, phone]}
      sendPayment={(fields) => createPayment({ ...request, ...fields })}
      amountMinor={request.amount_minor}
      quote={quote}
      leading={
        name ? (
          <Avatar name={name} size={56} />
        ) : (
          <IconTile icon={Smartphone} tone="info" size={56} />
        )
      }
      title={name ? t('confirm.namedTitle', { name }) : unnamedTitle}
      notice={<QuoteNotice quote={quote} amount={amount} />}
      rows={[
        { label: t('number'), value: formatPhoneNumber(phone) },
        { label: t('operator'), value: operator.name },
      ]}
      confirmLabel={quote?.is_duplicate ? t('confirm.payAgain', { amount }) : undefined}
      onSubmitted={handleSubmitted}
      {...sheetProps}
    />
  );
}

function QuoteNotice({ quote, amount }) {
  const { t } = useTranslation('mobile');
  if (quote?.is_duplicate) {
    return <Notice tone="warning" message={t('confirm.duplicate', { amount })} />;
  }
  return quote?.is_first_payment ? <Notice message={t('confirm.firstPayment')} /> : null;
}
