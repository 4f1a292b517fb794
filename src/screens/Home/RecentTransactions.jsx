import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, Panel, RowGroup, SectionHeader, Text } from '../../components';
import { TransactionRow } from '../../features/transactions/TransactionRow';
import { useIsOnline } from '../../hooks/useIsOnline';

export function RecentTransactions({ transactions, isAmountHidden }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (transactions.length === 0) {
    return (
      <Panel className="items-center gap-2 py-6">
        <IconTile icon={Wallet} tone="accent" size={56} />
        <Text role="heading" variant="heading" className="text-center">
          {t('emptyTitle')}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {t('emptyDescription')}
        </Text>
        <Button
          label={t('emptyAction')}
          isSmall
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TopUp')}
          className="mt-2"
        />
      </Panel>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('recent')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() => navigation.navigate('History')}
      />
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            isAmountHidden={isAmountHidden}
          />
        ))}
      </RowGroup>
    </>
  );
}
