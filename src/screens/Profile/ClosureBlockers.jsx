import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { GroupLabel, ListRow, RowGroup } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Each blocker opens the screen that resolves it. */
export function ClosureBlockers({ preview }) {
  const { t } = useTranslation('profile');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const values = {
    amount: formatMoney(Math.abs(preview.balance_minor)),
    count: preview.pending_transaction_count,
  };
  const remedies = {
    positive_balance: { icon: Wallet, onPress: () => navigation.navigate('Transfer') },
    negative_balance: { icon: Wallet, onPress: () => navigation.navigate('TopUp') },
    pending_transactions: {
      icon: Clock,
      onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
    },
  };

  return (
    <>
      <GroupLabel>{t('closure.blockersTitle')}</GroupLabel>
      <RowGroup>
        {preview.blockers.map((blocker) => (
          <ListRow
            key={blocker}
            iconTone="warning"
            title={t(`closure.blockers.${blocker}.title`, values)}
            subtitle={t(`closure.blockers.${blocker}.description`)}
            numberOfLines={0}
            isDisabled={!isOnline}
            {...remedies[blocker]}
          />
        ))}
      </RowGroup>
    </>
  );
}
