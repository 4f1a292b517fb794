import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  QueryView,
  Screen,
  ScreenHeader,
  Text,
} from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { AutopayPanel } from '../../features/payees/AutopayPanel';
import { PastPayments } from '../../features/payees/PastPayments';
import { PayeeActions } from '../../features/payees/PayeeActions';
import { openPayeeBill } from '../../features/payees/payees';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayee } from '../../services/payees';
import { useAmountDueText } from './useAmountDueText';

function PayeeHeading({ payee }) {
  const { dueMinor, dueText } = useAmountDueText(payee);
  return (
    <View className="items-center gap-1 pb-2">
      <IconTile {...getBillerStyle(payee.biller)} size={72} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {payee.nickname}
      </Text>
      <Text tone="muted" className="text-center">
        {[payee.biller.name, payee.subscriber_no].filter(Boolean).join(' · ')}
      </Text>
      {Boolean(dueText) && (
        <Badge label={dueText} tone={dueMinor === 0 ? 'accent' : 'warning'} className="mt-1" />
      )}
    </View>
  );
}

export function PayeeScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const { payeeId } = route.params;
  const query = usePayee(payeeId);
  const isOnline = useIsOnline();
  const payee = query.data;

  // A notification names a payee without its category.
  const isMobile = payee?.category === 'mobile';
  useEffect(() => {
    if (isMobile) navigation.replace('MobileNumber', { payeeId });
  }, [isMobile, navigation, payeeId]);

  if (!payee || isMobile) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryView query={query}>
          {() =>
            !isMobile && (
              <EmptyState
                icon={BookmarkX}
                title={t('deletedTitle')}
                description={t('payees:payee.deleteDescription')}
              />
            )
          }
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('payNow')}
          isDisabled={!isOnline}
          onPress={() => openPayeeBill(navigation, payee)}
        />
      }
    >
      <PayeeHeading payee={payee} />
      {payee.biller.supports_autopay && <AutopayPanel payee={payee} />}
      <PastPayments payee={payee} />
      <PayeeActions payee={payee} />
    </Screen>
  );
}
