import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useFreezeCard, useUnfreezeCard } from '../../services/card';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';

/** Freezing is one tap. Unfreezing opens the `ApprovalSheet` that takes `approvalProps`. */
export function useCardFreeze(card) {
  const { t } = useTranslation('card');
  const showErrorToast = useErrorToast();
  const freezeCard = useFreezeCard();
  const unfreezeCard = useUnfreezeCard();
  const [isApprovalVisible, setIsApprovalVisible] = useState(false);
  const isFrozen = card?.status === 'frozen';

  async function toggleFreeze() {
    if (isFrozen) return setIsApprovalVisible(true);
    // Unlike a `mutate` callback, this reports a failure even after the user leaves the screen.
    try {
      await freezeCard.mutateAsync();
      playSuccessHaptic();
    } catch (error) {
      playErrorHaptic();
      showErrorToast(t('freeze.failed'), error);
    }
  }

  async function approveUnfreeze(approval) {
    await unfreezeCard(approval);
    playSuccessHaptic();
    setIsApprovalVisible(false);
  }

  return {
    isFrozen,
    isFreezing: freezeCard.isPending,
    toggleFreeze,
    approvalProps: {
      isVisible: isApprovalVisible,
      description: t('freeze.approval'),
      onApprove: approveUnfreeze,
      onClose: () => setIsApprovalVisible(false),
    },
  };
}
