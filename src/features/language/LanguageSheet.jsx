import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { saveLanguage } from './useLanguage';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

/** Changes the app's language, then calls `onChange(language)`. */
export function LanguageSheet({ onChange, ...sheetProps }) {
  const { t, i18n } = useTranslation();
  function selectLanguage(language) {
    saveLanguage(language);
    onChange?.(language);
  }
  return (
    <OptionSheet
      title={t('language')}
      options={OPTIONS}
      value={i18n.language}
      onSelect={selectLanguage}
      {...sheetProps}
    />
  );
}
