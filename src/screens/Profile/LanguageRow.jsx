import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, showToast } from '../../components';
import { LanguageSheet } from '../../features/language/LanguageSheet';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useSetMessageLanguage } from '../../services/profile';

export function LanguageRow() {
  const { t, i18n } = useTranslation('profile');
  const setMessageLanguage = useSetMessageLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function saveMessageLanguage(language) {
    setMessageLanguage.mutate(language, {
      onError: () =>
        showToast({ kind: 'warning', title: t('languageNotSaved', { lng: language }) }),
    });
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('common:language')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onChange={saveMessageLanguage}
      />
    </>
  );
}
