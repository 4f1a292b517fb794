import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel, RowGroup } from '../../components';
import { TransactionRow } from '../../features/transactions/TransactionRow';
import { useTransaction } from '../../services/transactions';

export function AttachedTransaction({ transactionId }) {
  const { t } = useTranslation('support');
  const transaction = useTransaction(transactionId).data;
  if (!transaction) return null;
  return (
    <View className="gap-2">
      <GroupLabel>{t('chat.aboutTransaction')}</GroupLabel>
      <RowGroup>
        <TransactionRow transaction={transaction} />
      </RowGroup>
    </View>
  );
}
