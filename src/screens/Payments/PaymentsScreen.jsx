import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchField, SectionHeader, TabHeader } from '../../components';
import { useBillers } from '../../services/billers';
import { usePayees } from '../../services/payees';
import { BillerSearchResults } from './BillerSearchResults';
import { CategoryGrid } from './CategoryGrid';
import { SavedPayees } from './SavedPayees';

export function PaymentsScreen() {
  const { t } = useTranslation('payments');
  const billersQuery = useBillers();
  const payeesQuery = usePayees();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.Payments')} />}
      onRefresh={() => Promise.all([billersQuery.refetch(), payeesQuery.refetch()])}
    >
      <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      {searchText.trim() ? (
        <BillerSearchResults searchText={searchText} onClear={() => setSearchText('')} />
      ) : (
        <>
          <SavedPayees query={payeesQuery} />
          <SectionHeader title={t('categories')} />
          <CategoryGrid />
        </>
      )}
    </Screen>
  );
}
