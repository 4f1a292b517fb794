import { useIsFocused } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { TransactionList } from '../../features/transactions/TransactionList';
import { useTransactions } from '../../services/transactions';

/** Lists the transactions that match the route's `filters`, under its `title`. */
export function TransactionListScreen({ navigation, route }) {
  const { t } = useTranslation('history');
  const { title, filters } = route.params;
  const query = useTransactions(filters, { isVisible: useIsFocused() });

  return (
    <Screen title={title} isScrollable={false}>
      <TransactionList
        query={query}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('empty.title')}
            description={t('empty.listDescription')}
            actionLabel={t('empty.goBack')}
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
