import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { LanguageSheet } from '../../features/language/LanguageSheet';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useSetMessageLanguage } from '../../services/profile';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const setMessageLanguage = useSetMessageLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('language')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onChange={setMessageLanguage.mutate}
      />
    </>
  );
}
