import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useErrorText } from '../../hooks/useErrorText';
import { useSavedPartnerIds, useSetPartnerSaved } from '../../services/partners';
import { playKeyHaptic } from '../../utils/haptics';

export function SaveButton({ partnerId }) {
  const { t } = useTranslation('partners');
  const { colors } = useTheme();
  const getErrorText = useErrorText();
  const isSaved = Boolean(useSavedPartnerIds().data?.includes(partnerId));
  const { mutate: setIsSaved } = useSetPartnerSaved(partnerId);

  function showError(error) {
    showToast({ kind: 'warning', title: t('saveFailed'), description: getErrorText(error) });
  }

  function toggleSaved() {
    playKeyHaptic();
    setIsSaved(!isSaved, { onError: showError });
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
