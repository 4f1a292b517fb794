import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Repeat from 'lucide-react-native/icons/repeat';
import Reply from 'lucide-react-native/icons/reply';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../components';
import { useReceiptDocument } from '../../features/documents/useReceiptDocument';
import { useShareDocument } from '../../features/documents/useShareDocument';
import { useIsOnline } from '../../hooks/useIsOnline';

const REPEAT_ROUTES = {
  bill: 'BillerForm',
  card_transfer: 'Transfer',
  mobile: 'MobileTopUp',
  p2p_out: 'Transfer',
  topup_card: 'TopUp',
};

/** Returns the `{ name, icon, route, params }` of each payment that the receipt can start. */
function listPaymentActions(transaction) {
  const { id, type, status } = transaction;
  // Repeating a pending payment could pay twice.
  if (status === 'pending') {
    const params = { transactionId: id };
    return type === 'topup_card'
      ? [{ name: 'confirm', icon: ShieldCheck, route: 'TopUpChallenge', params }]
      : [];
  }
  const params = { repeat: transaction };
  const repeatName = status === 'completed' ? 'repeat' : 'tryAgain';
  return [
    type in REPEAT_ROUTES && { name: repeatName, icon: Repeat, route: REPEAT_ROUTES[type], params },
    type === 'p2p_in' && { name: 'sendBack', icon: Reply, route: 'Transfer', params },
    type === 'mobile' &&
      status === 'completed' && {
        name: 'monthly',
        icon: CalendarSync,
        route: 'MobileNumber',
        params,
      },
  ].filter(Boolean);
}

export function ReceiptActions({ transaction }) {
  const { t } = useTranslation('receipt');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { shareDocument, isSharing } = useShareDocument(useReceiptDocument(transaction));

  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon={Share}
        label={t('actions.share')}
        isDisabled={isSharing}
        onPress={shareDocument}
      />
      {listPaymentActions(transaction).map(({ name, icon, route, params }) => (
        <ActionTile
          key={name}
          icon={icon}
          label={t(`actions.${name}`)}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
    </View>
  );
}
