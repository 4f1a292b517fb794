import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { i18n } from '../../locales/i18n';

const STORAGE_KEY = 'language';

/** Applies `language` at once, and keeps it for the next launch. */
export function saveLanguage(language) {
  return Promise.all([i18n.changeLanguage(language), AsyncStorage.setItem(STORAGE_KEY, language)]);
}

/** Applies the saved language, if there is one. Returns true once that is done. */
export function useRestoredLanguage() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .then((language) => language && i18n.changeLanguage(language))
      .finally(() => setIsRestored(true));
  }, []);
  return isRestored;
}
