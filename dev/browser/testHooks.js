import { i18n } from '../../src/locales/i18n';

// Lets `npm run screenshots` show one state in every language, without saving the choice.
globalThis.previewZumrudLanguage = (language) => i18n.changeLanguage(language);
globalThis.getZumrudLanguage = () => i18n.language;
