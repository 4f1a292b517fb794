import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { STATUS_TONES } from '../../features/transactions/statuses';
import { useTransactionText } from '../../features/transactions/useTransactionText';

/** Says why a transaction is not completed, and where its money is. */
export function StatusNotice({ transaction }) {
  const { t } = useTranslation('receipt');
  const { getFailureText } = useTransactionText();
  const { status, type } = transaction;
  if (status === 'completed') return null;

  const explanation = t([`notices.${status}.${type}`, `notices.${status}.default`]);
  if (status === 'pending') return <Notice tone="warning" icon={Clock} message={explanation} />;
  return (
    <Notice
      tone={STATUS_TONES[status]}
      message={`${getFailureText(transaction)}. ${explanation}`}
    />
  );
}
