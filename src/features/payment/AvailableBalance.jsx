import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../services/account';

export function AvailableBalance() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const account = useAccount().data;
  return (
    <Text variant="small" tone="muted" className="text-center">
      {account ? t('payment.available', { amount: formatMoney(account.balance_minor) }) : ' '}
    </Text>
  );
}
