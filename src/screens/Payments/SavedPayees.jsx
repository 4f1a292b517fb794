import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, RowGroup, SectionHeader, SkeletonRows, TextButton } from '../../components';
import { isMobilePayee } from '../../features/payees/payees';
import { PayeeRow } from './PayeeRow';

// Each row asks its biller for the amount due, so the rest load only on request.
const COLLAPSED_COUNT = 3;

export function SavedPayees({ query }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (query.isLoading) return <SkeletonRows count={2} />;
  if (!query.data)
    return (
      <ErrorNotice
        error={query.error}
        actionLabel={t('common:actions.retry')}
        onAction={query.refetch}
      />
    );
  if (query.data.length === 0) return null;

  const payees = [...query.data].sort(
    (first, second) => isMobilePayee(first) - isMobilePayee(second),
  );
  const shownPayees = isExpanded ? payees : payees.slice(0, COLLAPSED_COUNT);
  const hiddenCount = payees.length - shownPayees.length;
  return (
    <>
      <SectionHeader
        title={t('saved')}
        actionLabel={t('manage')}
        onAction={() => navigation.navigate('SavedItems')}
      />
      <RowGroup>
        {shownPayees.map((payee) => (
          <PayeeRow key={payee.id} payee={payee} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={t('showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
