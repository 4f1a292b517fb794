import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView, Screen, Skeleton } from '../../components';
import { useAmountDue } from '../../services/billers';
import { BillAmountForm } from './BillAmountForm';
import { BillSummary } from './BillSummary';

const DONATION = { subscriber_no: null, holder_name: null, due_minor: null };

/** Looks the bill up, then shows its amount form or says that nothing is due. */
export function BillStep({ biller, subscriberNo, suggestedAmountMinor, onDone }) {
  const { t } = useTranslation('payments');
  const query = useAmountDue(biller.id, subscriberNo);
  const [hasDueChanged, setHasDueChanged] = useState(false);
  const bill = subscriberNo ? query.data : DONATION;

  function reloadBill() {
    setHasDueChanged(true);
    query.refetch();
  }

  if (!bill) {
    return (
      <Screen title={biller.name}>
        <QueryView query={query} skeleton={<Skeleton height={72} />} />
      </Screen>
    );
  }
  if (bill.due_minor === 0) {
    return (
      <Screen
        title={biller.name}
        footer={<Button label={t('common:actions.done')} onPress={onDone} />}
      >
        <BillSummary biller={biller} bill={bill} />
        <EmptyState
          icon={Check}
          tone="accent"
          title={t('nothingDue')}
          description={t('nothingDueDescription')}
        />
      </Screen>
    );
  }
  return (
    <BillAmountForm
      // A new amount due replaces what was entered for the old one.
      key={bill.due_minor}
      biller={biller}
      bill={bill}
      initialAmountMinor={bill.due_minor ?? suggestedAmountMinor}
      hasDueChanged={hasDueChanged && !query.isFetching}
      onDueChanged={reloadBill}
    />
  );
}
