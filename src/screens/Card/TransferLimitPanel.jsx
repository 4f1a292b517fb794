import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel, ProgressBar, Skeleton, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTransferLimit } from '../../services/transfers';

export function TransferLimitPanel() {
  const { t } = useTranslation('card');
  const { formatMoney } = useFormat();
  const { data: limit, isLoading } = useTransferLimit();
  if (isLoading) return <Skeleton height={66} />;

  const usage = limit
    ? t('limit.used', {
        used: formatMoney(limit.used_minor, { isCompact: true }),
        limit: formatMoney(limit.limit_minor, { isCompact: true }),
      })
    : t('limit.unavailable');
  return (
    <Panel className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" weight="semibold">
          {t('limit.title')}
        </Text>
        <Text variant="small" tone="muted">
          {usage}
        </Text>
      </View>
      {limit && (
        <ProgressBar label={t('limit.title')} value={limit.used_minor} max={limit.limit_minor} />
      )}
    </Panel>
  );
}
