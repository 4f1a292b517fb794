import { useTranslation } from 'react-i18next';

import { Text } from '../../components';

export function AttemptsLeft({ count }) {
  const { t } = useTranslation('kyc');
  return (
    <Text variant="small" tone="muted" className="text-center">
      {t('attemptsLeft', { count })}
    </Text>
  );
}
