import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTransaction } from '../../services/transactions';

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const query = useTransaction(route.params.transactionId);
  return (
    <Screen footer={<Button label={t('actions.done')} onPress={navigation.goBack} />}>
      <QueryView query={query}>
        {(transaction) => <Text variant="display">{formatMoney(transaction.amount_minor)}</Text>}
      </QueryView>
    </Screen>
  );
}
