import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

export function SupportButton({ variant = 'secondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('actions.contactSupport')}
      variant={variant}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
