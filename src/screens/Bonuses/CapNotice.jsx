import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function CapNotice({ month, rules }) {
  const { t } = useTranslation('bonuses');
  const { formatDate } = useFormat();
  const isCashbackCapped = month.cashback_minor === rules.cashback_cap_minor;
  const isDataCapped = month.gb_mb === rules.gb_cap_mb;
  if (!isCashbackCapped && !isDataCapped) return null;

  const singleCap = isCashbackCapped ? 'cashback' : 'data';
  const message = t(`capReached.${isCashbackCapped && isDataCapped ? 'both' : singleCap}`, {
    date: formatDate(month.payout_date, 'd MMMM'),
  });
  return <Notice tone="accent" icon={PartyPopper} message={message} />;
}
