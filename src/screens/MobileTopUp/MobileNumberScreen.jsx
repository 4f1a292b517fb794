import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, EmptyState, QueryView, Screen, Text } from '../../components';
import { AutopayPanel } from '../../features/payees/AutopayPanel';
import { PastPayments } from '../../features/payees/PastPayments';
import { PayeeActions } from '../../features/payees/PayeeActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayees } from '../../services/payees';
import { formatPhoneNumber } from '../../utils/phone';
import { UnsavedNumberForm } from './UnsavedNumberForm';

/** A saved number. Params: `payeeId`, or `repeat`, a top-up to make monthly. */
export function MobileNumberScreen({ route, navigation }) {
  const { t } = useTranslation('mobile');
  const isOnline = useIsOnline();
  const { payeeId, repeat } = route.params;
  const query = usePayees();
  const payee = query.data?.find(({ id, subscriber_no: phone }) =>
    repeat ? phone === repeat.destination : id === payeeId,
  );

  if (query.data && !payee && repeat) return <UnsavedNumberForm topUp={repeat} />;

  const openTopUp = () =>
    navigation.navigate('MobileTopUp', { phone: payee?.subscriber_no }, { pop: true });
  const footer = payee && (
    <Button label={t('topUpNow')} isDisabled={!isOnline} onPress={openTopUp} />
  );
  return (
    <Screen title={t('saved.title')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() =>
          payee ? (
            <SavedNumber payee={payee} repeat={repeat} />
          ) : (
            <EmptyState
              icon={BookmarkX}
              title={t('saved.deletedTitle')}
              description={t('saved.deletedDescription')}
              actionLabel={t('title')}
              onAction={openTopUp}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function SavedNumber({ payee, repeat }) {
  return (
    <>
      <View className="items-center gap-1 pb-2">
        <Avatar name={payee.nickname} size={72} />
        <Text role="heading" variant="subtitle" className="mt-1 text-center">
          {payee.nickname}
        </Text>
        <Text tone="muted" className="text-center">
          {`${formatPhoneNumber(payee.subscriber_no)} · ${payee.biller.name}`}
        </Text>
      </View>
      <AutopayPanel
        payee={payee}
        suggestedAmountMinor={repeat?.amount_minor ?? payee.last_amount_minor}
        isInitiallyEditing={Boolean(repeat) && !payee.autopay}
      />
      <PastPayments payee={payee} />
      <PayeeActions payee={payee} />
    </>
  );
}
