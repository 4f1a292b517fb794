import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, RowGroup } from '../../components';
import { useBillers } from '../../services/billers';
import { usePayees } from '../../services/payees';
import { buildSearchKey, createSearchMatcher } from '../../utils/search';
import { BillerRow } from './BillerRow';
import { PayeeRow } from './PayeeRow';

const MAX_RESULT_COUNT = 30;

export function BillerSearchResults({ searchText, onClear }) {
  const { t } = useTranslation('payments');
  const billersQuery = useBillers();
  const payees = usePayees().data ?? [];
  const searchEntries = useMemo(
    () =>
      (billersQuery.data ?? []).map((biller) => {
        const texts = [
          biller.name,
          ...Object.values(biller.description),
          t(`common:billerCategories.${biller.category}`),
        ];
        return { biller, searchKey: buildSearchKey(texts.join(' ')) };
      }),
    [billersQuery.data, t],
  );

  const isMatch = createSearchMatcher(searchText);
  const rows = [
    ...payees
      .filter((payee) => isMatch(buildSearchKey(payee.nickname)))
      .map((payee) => <PayeeRow key={payee.id} payee={payee} />),
    ...searchEntries
      .filter(({ searchKey }) => isMatch(searchKey))
      .map(({ biller }) => <BillerRow key={biller.id} biller={biller} />),
  ];

  return (
    <QueryView query={billersQuery}>
      {() =>
        rows.length > 0 ? (
          <RowGroup>{rows.slice(0, MAX_RESULT_COUNT)}</RowGroup>
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('noResultsTitle', { text: searchText.trim() })}
            description={t('noResultsDescription')}
            actionLabel={t('common:actions.clearSearch')}
            onAction={onClear}
          />
        )
      }
    </QueryView>
  );
}
