import { useTranslation } from 'react-i18next';

import { IconTile, Notice } from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { PaymentSheet } from '../../features/payment/PaymentSheet';
import { createPayment } from '../../services/billers';

export function BillPaymentSheet({ biller, bill, request, quote, ...sheetProps }) {
  const { t, i18n } = useTranslation('payments');
  const rows = [
    bill.subscriber_no && {
      label: biller.identifier_label[i18n.language],
      value: bill.subscriber_no,
    },
    bill.holder_name && { label: t('holder'), value: bill.holder_name },
  ];
  return (
    <PaymentSheet
      identity={['bill', biller.id, bill.subscriber_no]}
      amountMinor={request.amount_minor}
      quote={quote}
      leading={<IconTile {...getBillerStyle(biller)} size={56} />}
      title={biller.name}
      rows={rows}
      notice={quote?.is_duplicate && <Notice tone="warning" message={t('duplicate')} />}
      sendPayment={(submission) => createPayment({ ...request, ...submission })}
      {...sheetProps}
    />
  );
}
