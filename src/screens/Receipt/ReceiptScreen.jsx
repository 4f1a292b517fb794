import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, DetailList, Panel, QueryView, Screen, Skeleton, Text } from '../../components';
import { useReceiptRows } from '../../features/transactions/useReceiptRows';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTransaction } from '../../services/transactions';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { ReceiptHeadline } from './ReceiptHeadline';
import { ReceiptLinks } from './ReceiptLinks';
import { ReceiptTiles } from './ReceiptTiles';
import { StatusNotice } from './StatusNotice';
import { useReceiptActions } from './useReceiptActions';

const HAPTIC_BY_STATUS = { completed: playSuccessHaptic, failed: playErrorHaptic };

function ReceiptSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="items-center gap-3 pt-2"
    >
      <Skeleton width={76} height={76} radius={24} />
      <Skeleton width={160} height={18} />
      <Skeleton width={200} height={44} />
      <Skeleton height={226} />
      <Skeleton height={76} />
    </View>
  );
}

function Note({ text }) {
  const { t } = useTranslation('receipt');
  return (
    <Panel accessible className="gap-0.5">
      <Text variant="small" tone="muted">
        {t('rows.note')}
      </Text>
      <Text selectable>{text}</Text>
    </Panel>
  );
}

function Receipt({ transaction, isNew }) {
  const rows = useReceiptRows(transaction);
  const { tiles, links } = useReceiptActions(transaction);
  useEffect(() => {
    if (isNew) HAPTIC_BY_STATUS[transaction.status]?.();
  }, [isNew, transaction.status]);

  return (
    <View testID="receipt" className="gap-3">
      <ReceiptHeadline transaction={transaction} isNew={isNew} />
      <StatusNotice transaction={transaction} />
      {Boolean(transaction.note) && <Note text={transaction.note} />}
      <DetailList rows={rows} />
      <ReceiptTiles transaction={transaction} tiles={tiles} />
      <ReceiptLinks transaction={transaction} links={links} isNew={isNew} />
    </View>
  );
}

/** With `isNew` it is the last step of a payment; without, a detail that was opened from a list. */
export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation('receipt');
  const { transactionId, isNew = false } = route.params;
  const query = useTransaction(transactionId, { isVisible: useIsScreenVisible() });

  return (
    <Screen
      title={isNew ? undefined : t('title')}
      footer={isNew && <Button label={t('common:actions.done')} onPress={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ReceiptSkeleton />}>
        {(transaction) => <Receipt transaction={transaction} isNew={isNew} />}
      </QueryView>
    </Screen>
  );
}
