import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useAmountDue } from '../../services/billers';

/** Returns `{ dueMinor, dueText }` of a saved bill. Both are undefined until they are known. */
export function useAmountDueText({ biller, subscriber_no: subscriberNo }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormat();
  const query = useAmountDue(biller.id, biller.has_amount_due ? subscriberNo : null);
  if (!query.data) return { dueText: query.isError ? t('dueUnknown') : undefined };

  const dueMinor = query.data.due_minor;
  return {
    dueMinor,
    dueText: dueMinor ? t('due', { amount: formatMoney(dueMinor) }) : t('nothingDue'),
  };
}
