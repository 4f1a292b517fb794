import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ErrorNotice, QueryView, Screen, Skeleton, TextButton } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { useShowReceipt } from '../../features/payment/useShowReceipt';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useCancelTopUp, useTopUp } from '../../services/topups';

/** A pending top-up's 3-D Secure check. The result comes from the server, never from the page. */
export function ChallengeScreen({ route }) {
  const { t } = useTranslation('topUp');
  const { transactionId } = route.params;
  const query = useTopUp(transactionId, useIsScreenVisible());
  const cancelTopUp = useCancelTopUp(transactionId);
  const isOnline = useIsOnline();
  const showReceipt = useShowReceipt();

  const transaction = query.data?.transaction;
  const isFinished = Boolean(transaction) && transaction.status !== 'pending';
  const handleFinish = useEffectEvent(() => showReceipt(transaction));
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  const footer = (
    <>
      <ErrorNotice error={cancelTopUp.error} />
      <TextButton
        label={t('challenge.cancel')}
        tone="danger"
        variant="body"
        isDisabled={cancelTopUp.isPending || !isOnline}
        onPress={cancelTopUp.mutate}
      />
    </>
  );
  return (
    <Screen title={t('challenge.title')} isScrollable={false} footer={footer}>
      <View className="flex-1 px-4">
        <QueryView query={query} skeleton={<Skeleton height="100%" />}>
          {({ challenge_url: url }) =>
            url ? (
              <BankPage url={url} onLoad={query.refetch} />
            ) : (
              <EmptyState
                icon={Landmark}
                title={t('challenge.waitingTitle')}
                description={t('challenge.waitingDescription')}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}

function BankPage({ url, onLoad }) {
  const { t } = useTranslation('topUp');
  const { webView } = useAdapters();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleLoad() {
    setIsLoaded(true);
    onLoad();
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('challenge.errorTitle')}
        description={t('challenge.errorDescription')}
        actionLabel={t('common:actions.retry')}
        onAction={() => setHasFailed(false)}
      />
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-panel bg-surface">
      <webView.Page
        url={url}
        title={t('challenge.page')}
        onLoad={handleLoad}
        onError={() => setHasFailed(true)}
      />
      {!isLoaded && (
        <View className="absolute inset-0">
          <Skeleton height="100%" />
        </View>
      )}
    </View>
  );
}
