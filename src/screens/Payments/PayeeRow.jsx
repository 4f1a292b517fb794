import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow } from '../../components';
import { getBillerStyle } from '../../constants/categories';
import {
  describePayee,
  isMobilePayee,
  openPayee,
  openPayeeBill,
} from '../../features/payees/payees';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAmountDueText } from './useAmountDueText';

export function PayeeRow({ payee }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { dueMinor, dueText } = useAmountDueText(payee);

  const autopayText =
    payee.autopay &&
    t(isMobilePayee(payee) ? 'monthlyTopUp' : 'autopay', {
      day: payee.autopay_day,
      amount: formatMoney(payee.autopay_max_minor, { isCompact: true }),
    });
  const needsPayment =
    dueMinor > 0 && (!payee.autopay || payee.last_autopay?.status === 'not_paid');

  return (
    <ListRow
      leading={<IconTile {...getBillerStyle(payee.biller)} />}
      title={payee.nickname}
      subtitle={needsPayment ? dueText : autopayText || dueText || describePayee(payee)}
      action={
        needsPayment && (
          <Button
            label={t('pay')}
            aria-label={t('payPayee', { nickname: payee.nickname })}
            variant="soft"
            isSmall
            isDisabled={!isOnline}
            onPress={() => openPayeeBill(navigation, payee)}
          />
        )
      }
      onPress={() => openPayee(navigation, payee)}
    />
  );
}
