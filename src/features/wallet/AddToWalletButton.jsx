import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../services/account';
import { ApprovalSheet } from '../approval/ApprovalSheet';
import { useWalletProvisioning } from './useWalletProvisioning';

/** The button, or in its position the reason why it is hidden, or the confirmation. */
export function AddToWalletButton({ variant = 'secondary' }) {
  const { t } = useTranslation('card');
  const card = useAccount().data?.card;
  const isOnline = useIsOnline();
  const provisioning = useWalletProvisioning(card);

  if (!card) return null;
  if (card.wallet_added) {
    return <Notice tone="accent" icon={CircleCheck} message={t('wallet.addedNotice')} />;
  }
  if (provisioning.unavailableText) {
    return <Notice tone="muted" icon={Wallet} message={provisioning.unavailableText} />;
  }
  if (!provisioning.isAvailable) return null;
  return (
    <>
      <Button
        label={t('wallet.add')}
        icon={Wallet}
        variant={variant}
        isDisabled={!isOnline}
        isLoading={provisioning.isAdding}
        onPress={provisioning.startProvisioning}
      />
      <ApprovalSheet {...provisioning.approvalProps} />
    </>
  );
}
