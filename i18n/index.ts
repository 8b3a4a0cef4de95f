// Hermes has no Intl.PluralRules, which i18next needs for counts.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { translationOptions, type Translations } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

type SupportedLanguage = keyof typeof translationOptions.resources;

export const deviceLanguage =
  getLocales()
    .map((locale) => locale.languageCode ?? '')
    .find((code): code is SupportedLanguage => code in translationOptions.resources) ?? 'en';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({ ...translationOptions, lng: deviceLanguage });
