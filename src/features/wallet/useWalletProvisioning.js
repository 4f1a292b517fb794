import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { fetchWalletPayload, useMarkWalletAdded } from '../../services/card';
import { playSuccessHaptic } from '../../utils/haptics';

/** Returns the wallet's availability, and the props of the `ApprovalSheet` that adds `card`. */
export function useWalletProvisioning(card) {
  const { t } = useTranslation('card');
  const { wallet } = useAdapters();
  const markWalletAdded = useMarkWalletAdded();
  const [isApprovalVisible, setIsApprovalVisible] = useState(false);
  const payloadRef = useRef(null);

  // It is read again on focus, because the user may have left to set a screen lock.
  const { data: availability } = useQuery({
    queryKey: ['walletAvailability'],
    queryFn: () => wallet.isAvailable(),
    networkMode: 'always',
    staleTime: 0,
  });

  const provisioning = useMutation({
    async mutationFn(payload) {
      const cardData = { payload, holderName: card.holder_name, maskedPan: card.masked_pan };
      if ((await wallet.provision(cardData)) !== 'added') return;
      await markWalletAdded.mutateAsync();
      playSuccessHaptic();
    },
    onError: () =>
      showToast({
        kind: 'warning',
        title: t('wallet.failedTitle'),
        description: t('wallet.failedDescription'),
      }),
  });

  async function requestPayload(approval) {
    payloadRef.current = (await fetchWalletPayload(approval)).payload;
    setIsApprovalVisible(false);
  }

  // iOS shows the wallet's own sheet only after ours has closed.
  function openWallet() {
    if (payloadRef.current) provisioning.mutate(payloadRef.current);
    payloadRef.current = null;
  }

  return {
    isAvailable: availability?.isAvailable ?? false,
    unavailableText: availability?.reason ? t(`wallet.unavailable.${availability.reason}`) : null,
    isAdding: provisioning.isPending,
    startProvisioning: () => setIsApprovalVisible(true),
    approvalProps: {
      isVisible: isApprovalVisible,
      description: t('wallet.approval'),
      onApprove: requestPayload,
      onClose: () => setIsApprovalVisible(false),
      onHidden: openWallet,
    },
  };
}
