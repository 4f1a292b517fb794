import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Panel, QueryView, RowGroup, SectionHeader, SkeletonRows, Text } from '../../components';
import { useTransactions } from '../../services/transactions';
import { TransactionRow } from '../transactions/TransactionRow';

const PREVIEW_ROW_COUNT = 3;

// A mobile number keeps its payments when it moves to another operator.
function buildFilters({ category, biller, subscriber_no: subscriberNo }) {
  return category === 'mobile'
    ? { type_group: 'mobile', destination: subscriberNo }
    : { biller_id: biller.id, destination: subscriberNo ?? undefined };
}

export function PastPayments({ payee }) {
  const { t } = useTranslation('payees');
  const navigation = useNavigation();
  const filters = buildFilters(payee);
  const query = useTransactions({ ...filters, limit: PREVIEW_ROW_COUNT });
  const openList = () => navigation.navigate('TransactionList', { title: payee.nickname, filters });

  return (
    <>
      <SectionHeader
        title={t('payee.pastPayments')}
        actionLabel={t('common:actions.seeAll')}
        onAction={query.hasNextPage ? openList : undefined}
      />
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {(transactions) =>
          transactions.length > 0 ? (
            <RowGroup>
              {transactions.map((transaction) => (
                <TransactionRow key={transaction.id} transaction={transaction} />
              ))}
            </RowGroup>
          ) : (
            <Panel className="py-5">
              <Text tone="muted" className="text-center">
                {t('payee.noPayments')}
              </Text>
            </Panel>
          )
        }
      </QueryView>
    </>
  );
}
