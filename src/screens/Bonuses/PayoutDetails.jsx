import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup } from '../../components';
import { useFormat } from '../../hooks/useFormat';

const TONE_BY_DATA_STATUS = { pending: 'warning', delivered: 'info', failed: 'danger' };

/** Where a past month's cashback and data went. */
export function PayoutDetails({ month }) {
  const { t } = useTranslation('bonuses');
  const navigation = useNavigation();
  const { formatMoney, formatMegabytes } = useFormat();
  const { payout_transaction_id: transactionId, data_status: dataStatus } = month;

  if (month.status !== 'paid') return <Notice message={t('payout.due')} />;
  if (!transactionId && !dataStatus) return null;

  const returnedMinor = month.paid_minor - month.cashback_minor;
  return (
    <>
      <RowGroup>
        {transactionId && (
          <ListRow
            icon={Coins}
            iconTone="accent"
            title={formatMoney(month.paid_minor)}
            subtitle={t('payout.cashbackPaid')}
            onPress={() => navigation.navigate('Receipt', { transactionId })}
          />
        )}
        {dataStatus && (
          <ListRow
            icon={Wifi}
            iconTone={TONE_BY_DATA_STATUS[dataStatus]}
            title={formatMegabytes(month.gb_mb)}
            subtitle={t(`payout.data.${dataStatus}`)}
            onPress={dataStatus === 'failed' ? () => navigation.navigate('Support') : undefined}
          />
        )}
      </RowGroup>
      {returnedMinor > 0 && (
        <Notice message={t('payout.returned', { amount: formatMoney(returnedMinor) })} />
      )}
    </>
  );
}
