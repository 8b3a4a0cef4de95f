import de from './de.json';
import en from './en.json';
import tr from './tr.json';

export type Translations = typeof en;

const resources = { en: { translation: en }, tr: { translation: tr }, de: { translation: de } };

/** The i18next options that the app and the server share. Callers that produce HTML escape values themselves. */
export const translationOptions = {
  resources,
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
};
