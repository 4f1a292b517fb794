import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';

const STATUS_STYLES = {
  paid: { icon: CircleCheck, iconTone: 'accent' },
  pending: { icon: Clock, iconTone: 'warning' },
  not_paid: { icon: CircleAlert, iconTone: 'danger', subtitleTone: 'danger' },
  nothing_due: { icon: CircleCheck, iconTone: 'text' },
};

export function AutopayOutcomeRow({ run }) {
  const { t } = useTranslation('payees');
  const { formatMoney, formatDay } = useFormat();
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const amountText = run.amount_minor ? formatMoney(run.amount_minor) : undefined;
  const reasonText = run.reason && getErrorText({ code: run.reason });
  const openReceipt = () => navigation.navigate('Receipt', { transactionId: run.transaction_id });

  return (
    <ListRow
      {...STATUS_STYLES[run.status]}
      title={t(`autopay.outcomes.${run.status}`, { date: formatDay(run.created_at) })}
      subtitle={[amountText, reasonText].filter(Boolean).join(' · ')}
      numberOfLines={3}
      onPress={run.transaction_id ? openReceipt : undefined}
    />
  );
}
