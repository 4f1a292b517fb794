import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView, Screen, Skeleton, SkeletonRows } from '../../components';
import { useStoredPreference } from '../../features/cache/useStoredPreference';
import { useAccount } from '../../services/account';
import { BalancePanel } from './BalancePanel';
import { BonusProgress } from './BonusProgress';
import { HomeHeader } from './HomeHeader';
import { QuickActions } from './QuickActions';
import { RecentTransactions } from './RecentTransactions';

function HomeSkeleton() {
  return (
    <>
      <Skeleton height={178} radius={24} />
      <Skeleton height={76} />
      <Skeleton height={92} />
      <SkeletonRows count={3} />
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const query = useAccount();
  // Hidden until the preference has loaded.
  const [isBalanceHidden = true, setIsBalanceHidden] = useStoredPreference(
    'isBalanceHidden',
    false,
  );

  // The app was closed between the passcode and the card.
  const needsCard =
    query.isFetchedAfterMount &&
    query.data?.card === null &&
    query.data.holder.kyc_status === 'approved';
  useEffect(() => {
    if (needsCard) navigation.navigate('CardReady');
  }, [needsCard, navigation]);

  return (
    <Screen header={<HomeHeader account={query.data} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(account) => (
          <>
            {account.holder.kyc_status !== 'approved' && (
              <Notice
                tone="danger"
                message={t('paymentsLocked')}
                actionLabel={t('details')}
                onAction={() => navigation.navigate('Verification')}
              />
            )}
            <BalancePanel
              account={account}
              updatedAt={query.dataUpdatedAt}
              isOutdated={query.isError}
              isHidden={isBalanceHidden}
              onToggleHidden={() => setIsBalanceHidden(!isBalanceHidden)}
            />
            <QuickActions />
            <BonusProgress bonuses={account.bonuses} />
            <RecentTransactions
              transactions={account.recent_transactions}
              isAmountHidden={isBalanceHidden}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
