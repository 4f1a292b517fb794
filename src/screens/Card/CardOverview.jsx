import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile, Notice, showToast } from '../../components';
import { ApprovalSheet } from '../../features/approval/ApprovalSheet';
import { useCardFreeze } from '../../features/card/useCardFreeze';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CardFace } from './CardFace';
import { useCardReveal } from './useCardReveal';

/** The card with its three actions: show, copy and freeze. */
export function CardOverview({ card, isInitiallyRevealing = false }) {
  const { t } = useTranslation('card');
  const isOnline = useIsOnline();
  const { details, revealDetails, hideDetails } = useCardReveal();
  const { isFrozen, isFreezing, toggleFreeze, approvalProps } = useCardFreeze(card);
  // 'show' or 'copy' while the approval sheet is open.
  const [pendingAction, setPendingAction] = useState(isInitiallyRevealing ? 'show' : null);
  const areDetailsUnavailable = !details && !isOnline;

  async function copyNumber(cardNumber) {
    await setStringAsync(cardNumber);
    showToast({ title: t('reveal.copied') });
  }

  async function approveReveal(approval) {
    const cardDetails = await revealDetails(approval);
    setPendingAction(null);
    if (pendingAction === 'copy') await copyNumber(cardDetails.card_number);
  }

  const toggleDetails = () => (details ? hideDetails() : setPendingAction('show'));

  return (
    <>
      <CardFace
        card={card}
        details={details}
        isDisabled={areDetailsUnavailable}
        onPress={toggleDetails}
      />
      <View className="flex-row gap-2">
        <ActionTile
          icon={details ? EyeOff : Eye}
          label={t(details ? 'reveal.hide' : 'reveal.show')}
          isDisabled={areDetailsUnavailable}
          onPress={toggleDetails}
        />
        <ActionTile
          icon={Copy}
          label={t('reveal.copy')}
          isDisabled={areDetailsUnavailable}
          onPress={() => (details ? copyNumber(details.card_number) : setPendingAction('copy'))}
        />
        <ActionTile
          icon={isFrozen ? Sun : Snowflake}
          label={t(isFrozen ? 'freeze.unfreeze' : 'freeze.freeze')}
          isDisabled={!isOnline || isFreezing}
          onPress={toggleFreeze}
        />
      </View>
      {isFrozen && <Notice icon={Snowflake} message={t('freeze.description')} />}
      <ApprovalSheet
        isVisible={pendingAction !== null}
        description={t('reveal.approval')}
        onApprove={approveReveal}
        onClose={() => setPendingAction(null)}
      />
      <ApprovalSheet {...approvalProps} />
    </>
  );
}
