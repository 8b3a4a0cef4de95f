import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import tr from 'i18n-iso-countries/langs/tr.json';

const NAMES_BY_LANGUAGE: Record<string, Record<string, string | string[]>> = {
  de: de.countries,
  en: en.countries,
  tr: tr.countries,
};

export function getCountryName(countryCode: string, language: string): string {
  return [NAMES_BY_LANGUAGE[language]?.[countryCode] ?? []].flat()[0] ?? countryCode;
}

/** Returns every name of a country in all supported languages. */
export function listCountryNames(countryCode: string): string[] {
  return Object.values(NAMES_BY_LANGUAGE).flatMap((names) => names[countryCode] ?? []);
}
