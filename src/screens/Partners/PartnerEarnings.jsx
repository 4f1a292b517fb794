import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { DetailList, ErrorNotice, ListRow, Notice, RowGroup, Skeleton } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { usePartnerEarnings } from '../../services/partners';

export function PartnerEarnings({ partner }) {
  const { t } = useTranslation('partners');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { data: earnings, error, isPaused, refetch } = usePartnerEarnings(partner.id);

  if (!earnings) {
    if (isPaused) return <Notice message={t('earnings.offline')} />;
    if (!error) return <Skeleton height={100} />;
    return <ErrorNotice error={error} actionLabel={t('common:actions.retry')} onAction={refetch} />;
  }

  function openPurchases() {
    const filters = { partner_id: partner.id };
    navigation.navigate('TransactionList', { title: partner.name, filters });
  }

  return (
    <>
      <DetailList
        rows={[
          {
            label: t('earnings.earned'),
            value: formatMoney(earnings.earned_minor),
            tone: earnings.earned_minor > 0 ? 'accent' : 'text',
          },
          { label: t('earnings.left'), value: formatMoney(earnings.cashback_left_minor) },
        ]}
      />
      {earnings.cashback_left_minor === 0 && <Notice message={t('earnings.capReached')} />}
      {earnings.purchase_count > 0 && (
        <RowGroup>
          <ListRow
            icon={ReceiptText}
            title={t('earnings.purchases')}
            value={String(earnings.purchase_count)}
            onPress={openPurchases}
          />
        </RowGroup>
      )}
    </>
  );
}
