import de from './de.json';
import leads_de from './leads.de.json';
import quotations_de from './quotations.de.json';
import catalog_de from './catalog.de.json';
import admin_de from './admin.de.json';
import accounts_de from './accounts.de.json';
import capture_de from './capture.de.json';
import imports_de from './imports.de.json';
import overview_de from './overview.de.json';
import privacy_de from './privacy.de.json';
import exports_de from './exports.de.json';
import resilience_de from './resilience.de.json';
import en from './en.json';
import leads_en from './leads.en.json';
import quotations_en from './quotations.en.json';
import catalog_en from './catalog.en.json';
import admin_en from './admin.en.json';
import accounts_en from './accounts.en.json';
import capture_en from './capture.en.json';
import imports_en from './imports.en.json';
import overview_en from './overview.en.json';
import privacy_en from './privacy.en.json';
import exports_en from './exports.en.json';
import resilience_en from './resilience.en.json';
import tr from './tr.json';
import leads_tr from './leads.tr.json';
import quotations_tr from './quotations.tr.json';
import catalog_tr from './catalog.tr.json';
import admin_tr from './admin.tr.json';
import accounts_tr from './accounts.tr.json';
import capture_tr from './capture.tr.json';
import imports_tr from './imports.tr.json';
import overview_tr from './overview.tr.json';
import privacy_tr from './privacy.tr.json';
import exports_tr from './exports.tr.json';
import resilience_tr from './resilience.tr.json';

export type Translations = typeof en &
  typeof leads_en &
  typeof quotations_en &
  typeof catalog_en &
  typeof admin_en &
  typeof accounts_en &
  typeof capture_en &
  typeof imports_en &
  typeof overview_en &
  typeof privacy_en &
  typeof exports_en &
  typeof resilience_en;

function mergeTranslations(parts: object[]): Record<string, object> {
  const merged: Record<string, object> = {};
  for (const [key, texts] of parts.flatMap((part) => Object.entries(part) as [string, object][]))
    merged[key] = { ...merged[key], ...texts };
  return merged;
}

const resources = {
  en: {
    translation: mergeTranslations([
      en,
      leads_en,
      quotations_en,
      catalog_en,
      admin_en,
      accounts_en,
      capture_en,
      imports_en,
      overview_en,
      privacy_en,
      exports_en,
      resilience_en,
    ]),
  },
  tr: {
    translation: mergeTranslations([
      tr,
      leads_tr,
      quotations_tr,
      catalog_tr,
      admin_tr,
      accounts_tr,
      capture_tr,
      imports_tr,
      overview_tr,
      privacy_tr,
      exports_tr,
      resilience_tr,
    ]),
  },
  de: {
    translation: mergeTranslations([
      de,
      leads_de,
      quotations_de,
      catalog_de,
      admin_de,
      accounts_de,
      capture_de,
      imports_de,
      overview_de,
      privacy_de,
      exports_de,
      resilience_de,
    ]),
  },
};

/** The i18next options that the app and the server share. Callers that produce HTML escape values themselves. */
export const translationOptions = {
  resources,
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
};
