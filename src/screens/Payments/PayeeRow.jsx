import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow } from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatPhoneNumber } from '../../utils/phone';
import { useAmountDueText } from './useAmountDueText';

export function PayeeRow({ payee }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { dueMinor, dueText } = useAmountDueText(payee);
  const isMobile = payee.category === 'mobile';

  const autopayText =
    payee.autopay &&
    t(isMobile ? 'monthlyTopUp' : 'autopay', {
      day: payee.autopay_day,
      amount: formatMoney(payee.autopay_max_minor, { isCompact: true }),
    });
  const fallbackText = isMobile ? formatPhoneNumber(payee.subscriber_no) : payee.biller.name;
  const needsPayment =
    dueMinor > 0 && (!payee.autopay || payee.last_autopay?.status === 'not_paid');
  const openForm = () =>
    navigation.navigate('BillerForm', {
      billerId: payee.biller.id,
      subscriberNo: payee.subscriber_no,
    });

  return (
    <ListRow
      leading={<IconTile {...getBillerStyle(payee.biller)} />}
      title={payee.nickname}
      subtitle={needsPayment ? dueText : autopayText || dueText || fallbackText}
      action={
        needsPayment && (
          <Button
            label={t('pay')}
            aria-label={t('payPayee', { nickname: payee.nickname })}
            variant="soft"
            isSmall
            isDisabled={!isOnline}
            onPress={openForm}
          />
        )
      }
      onPress={() =>
        navigation.navigate(isMobile ? 'MobileNumber' : 'Payee', { payeeId: payee.id })
      }
    />
  );
}
