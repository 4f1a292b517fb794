import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components';
import { TransactionList } from '../../features/transactions/TransactionList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { useMonthSummary, useTransactions } from '../../services/transactions';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFilters } from './HistoryFilters';
import { HistoryHeader } from './HistoryHeader';
import { useAccountMonths } from './months';
import { MonthSummary } from './MonthSummary';

// Null means no restriction. An undefined month follows the calendar.
const DEFAULT_SELECTION = { month: undefined, typeGroup: null, searchText: null };
const EMPTY_SELECTION = { month: null, typeGroup: null, searchText: null };

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation('history');
  const { formatMonth } = useFormat();
  const isVisible = useIsFocused();
  const months = useAccountMonths();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const { month = months[0], typeGroup, searchText } = selection;
  const updateSelection = (changes) => setSelection({ ...selection, ...changes });

  const debouncedText = useDebouncedValue(searchText?.trim());
  const search = (searchText && debouncedText) || null;
  const filters = { month, type_group: typeGroup, search };
  const isWholeMonth = month !== null && typeGroup === null && searchText === null;
  const isPersisted = isWholeMonth && month === months[0];
  const query = useTransactions(filters, { isVisible, isPersisted });
  const hasSummary = isWholeMonth && !query.isLoadingError;
  const summaryQuery = useMonthSummary(hasSummary ? month : null, { isVisible });
  const previousMonth = month && months[months.indexOf(month) + 1];

  return (
    <Screen
      isScrollable={false}
      header={
        <HistoryHeader
          searchText={searchText}
          onChangeSearchText={(text) => updateSelection({ searchText: text })}
          onOpenSearch={() => setSelection({ ...EMPTY_SELECTION, searchText: '' })}
          onCloseSearch={() => setSelection(DEFAULT_SELECTION)}
          onOpenStatement={() => navigation.navigate('Statement', { month: month ?? months[0] })}
        />
      }
    >
      <HistoryFilters
        months={months}
        month={month}
        onSelectMonth={(value) => updateSelection({ month: value })}
        typeGroup={typeGroup}
        onSelectTypeGroup={(value) => updateSelection({ typeGroup: value })}
      />
      <TransactionList
        // Other filters start at the top of the list.
        key={JSON.stringify(filters)}
        query={query}
        onRefresh={() => Promise.all([query.refetch(), hasSummary && summaryQuery.refetch()])}
        header={hasSummary && query.data?.length > 0 ? <MonthSummary query={summaryQuery} /> : null}
        emptyState={
          <HistoryEmptyState
            isSearching={search !== null}
            onClearFilters={() => setSelection(EMPTY_SELECTION)}
          />
        }
        footer={
          previousMonth && (
            <Button
              label={t('previousMonth', { month: formatMonth(previousMonth) })}
              variant="secondary"
              isSmall
              onPress={() => updateSelection({ month: previousMonth })}
              className="self-center"
            />
          )
        }
      />
    </Screen>
  );
}
