import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { ProblemMessage } from '../../features/payment/ProblemMessage';
import { useFormat } from '../../hooks/useFormat';

// The fields of each refusal's details: its limit, and the nearest amount that it allows.
const DETAIL_NAMES_BY_CODE = {
  mobile_amount_too_small: { limit: 'minimum_minor', allowed: 'minimum_minor' },
  mobile_amount_too_large: { limit: 'maximum_minor', allowed: 'maximum_minor' },
  mobile_daily_limit_exceeded: { limit: 'limit_minor', allowed: 'remaining_minor' },
};

export const isLimitProblem = (problem) => problem?.code in DETAIL_NAMES_BY_CODE;

/** Names the limit that refuses the amount, and offers the nearest allowed one. */
export function LimitProblem({ problem: { code, details }, onSelectAmount }) {
  const { t } = useTranslation('mobile');
  const { formatMoney } = useFormat();
  const { limit, allowed } = DETAIL_NAMES_BY_CODE[code];
  const allowedMinor = details[allowed];
  const message = t(`limits.${code}`, { limit: formatMoney(details[limit], { isCompact: true }) });
  const action = allowedMinor > 0 && {
    label: t('limits.useAmount', { amount: formatMoney(allowedMinor, { isCompact: true }) }),
    onPress: () => onSelectAmount(allowedMinor),
  };

  return (
    <ProblemMessage message={message} action={action}>
      {!action && (
        <Text variant="small" tone="muted">
          {t('limits.resetsAtMidnight')}
        </Text>
      )}
    </ProblemMessage>
  );
}
