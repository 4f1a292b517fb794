import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  useAnnouncement(message);

  return (
    <View className="items-center gap-2">
      <Text role="alert" variant="small" weight="semibold" tone="danger" className="text-center">
        {message}
      </Text>
      {allowedMinor > 0 ? (
        <Pressable
          role="button"
          hitSlop={4}
          onPress={() => onSelectAmount(allowedMinor)}
          className="min-h-9 justify-center rounded-full bg-surface px-3.5 active:opacity-70"
        >
          <Text variant="small" weight="semibold" tone="accent">
            {t('limits.useAmount', { amount: formatMoney(allowedMinor, { isCompact: true }) })}
          </Text>
        </Pressable>
      ) : (
        <Text variant="small" tone="muted">
          {t('limits.resetsAtMidnight')}
        </Text>
      )}
    </View>
  );
}
