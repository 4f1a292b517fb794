import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../services/account';

export function HistoryEmptyState({ isSearching, onClearFilters }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasNoTransactions = useAccount().data?.recent_transactions.length === 0;

  if (hasNoTransactions) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('empty.title')}
        description={t('empty.description')}
        actionLabel={t('common:payment.topUp')}
        onAction={isOnline ? () => navigation.navigate('TopUp') : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('noResults.title')}
      description={t(isSearching ? 'noResults.search' : 'noResults.filters')}
      actionLabel={t('noResults.showAll')}
      onAction={onClearFilters}
    />
  );
}
