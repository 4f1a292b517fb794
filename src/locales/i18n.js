// Hermes has no Intl.PluralRules, which Russian needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

export const LANGUAGE_NAMES = { az: 'Azərbaycanca', ru: 'Русский', en: 'English' };

const phoneLanguage = getLocales()
  .map((locale) => locale.languageCode)
  .find((code) => code in resources);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: phoneLanguage ?? 'az',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});
