import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** `earning` is a quote's earning or a transaction. Renders nothing if it earns nothing. */
export function EarningBadge({ earning }) {
  const { t } = useTranslation();
  const { formatMoney, formatMegabytes } = useFormat();
  const parts = [
    earning.cashback_minor > 0 &&
      t('payment.cashback', { amount: formatMoney(earning.cashback_minor, { isSigned: true }) }),
    earning.is_cashback_capped && t('payment.capReached'),
    earning.gb_earned_mb > 0 && `+${formatMegabytes(earning.gb_earned_mb)}`,
  ].filter(Boolean);
  return parts.length > 0 ? (
    <Badge icon={Sparkles} label={parts.join(' · ')} className="self-center" />
  ) : null;
}
