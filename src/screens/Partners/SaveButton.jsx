import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSavedPartnerIds, useSetPartnerSaved } from '../../services/partners';
import { playKeyHaptic } from '../../utils/haptics';

export function SaveButton({ partnerId }) {
  const { t } = useTranslation('partners');
  const { colors } = useTheme();
  const showErrorToast = useErrorToast();
  const isSaved = Boolean(useSavedPartnerIds().data?.includes(partnerId));
  const { mutate: setIsSaved } = useSetPartnerSaved(partnerId);

  function toggleSaved() {
    playKeyHaptic();
    setIsSaved(!isSaved, { onError: (error) => showErrorToast(t('saveFailed'), error) });
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isSaved ? 'unsave' : 'save')}
      tone={isSaved ? 'danger' : 'text'}
      iconProps={{ fill: isSaved ? colors.danger : 'none' }}
      onPress={toggleSaved}
    />
  );
}
