import { useQueryClient } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, RowGroup, Screen, Skeleton, SkeletonRows } from '../../components';
import { useAccount } from '../../services/account';
import { CardOverview } from './CardOverview';
import { PaymentSwitchRow } from './PaymentSwitchRow';
import { TransferLimitPanel } from './TransferLimitPanel';
import { WalletRow } from './WalletRow';

function CardSkeleton() {
  return (
    <>
      <Skeleton height={224} />
      <Skeleton height={76} />
      <SkeletonRows count={3} />
    </>
  );
}

export function CardScreen({ navigation, route }) {
  const { t } = useTranslation('card');
  const queryClient = useQueryClient();
  const query = useAccount();
  return (
    <Screen title={t('title')} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {({ card }) =>
          card ? (
            <>
              <CardOverview card={card} isInitiallyRevealing={route.params?.isRevealing} />
              <RowGroup>
                <WalletRow card={card} />
                <PaymentSwitchRow card={card} name="online_enabled" icon={Globe} />
                <PaymentSwitchRow card={card} name="contactless_enabled" icon={Nfc} />
              </RowGroup>
              <TransferLimitPanel />
            </>
          ) : (
            <EmptyState
              icon={CreditCard}
              title={t('notIssued.title')}
              actionLabel={t('notIssued.action')}
              onAction={() => navigation.navigate('CardReady')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
