import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Button, Icon, ListRow } from '../../components';
import { ApprovalSheet } from '../../features/approval/ApprovalSheet';
import { useWalletProvisioning } from '../../features/wallet/useWalletProvisioning';
import { useIsOnline } from '../../hooks/useIsOnline';

export function WalletRow({ card }) {
  const { t } = useTranslation('card');
  const isOnline = useIsOnline();
  const provisioning = useWalletProvisioning(card);
  const isFrozen = card.status === 'frozen';
  const canAdd = provisioning.isAvailable && !isFrozen;

  function getRowProps() {
    if (provisioning.unavailableText) return { subtitle: provisioning.unavailableText };
    if (card.wallet_added) {
      // The server cannot tell that the card was removed, or that this is another phone.
      const canAddAgain = canAdd && isOnline;
      return {
        subtitle: t(canAddAgain ? 'wallet.addAgain' : 'wallet.added'),
        trailing: <Icon icon={CircleCheck} tone="accent" size={24} />,
        onPress: canAddAgain ? provisioning.startProvisioning : undefined,
      };
    }
    return {
      subtitle: t(isFrozen ? 'wallet.frozen' : 'wallet.notAdded'),
      action: canAdd && (
        <Button
          label={t('wallet.addShort')}
          aria-label={t('wallet.add')}
          variant="soft"
          isSmall
          isDisabled={!isOnline}
          isLoading={provisioning.isAdding}
          onPress={provisioning.startProvisioning}
        />
      ),
    };
  }

  return (
    <>
      <ListRow icon={Wallet} title={t('wallet.title')} numberOfLines={4} {...getRowProps()} />
      <ApprovalSheet {...provisioning.approvalProps} />
    </>
  );
}
