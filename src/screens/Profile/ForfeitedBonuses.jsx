import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function ForfeitedBonuses({ preview }) {
  const { t } = useTranslation('profile');
  const { formatMoney, formatMegabytes } = useFormat();
  const { forfeited_cashback_minor: cashbackMinor, forfeited_gb_mb: dataMb } = preview;
  const bonuses = [
    cashbackMinor > 0 && formatMoney(cashbackMinor),
    dataMb > 0 && formatMegabytes(dataMb),
  ].filter(Boolean);
  if (bonuses.length === 0) return null;

  const message = t('closure.forfeited', { bonuses: bonuses.join(' + ') });
  return <Notice tone="warning" icon={Gift} message={message} />;
}
