import isoCodes from 'i18n-iso-countries/codes.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import { isSupportedCountry } from 'libphonenumber-js';
import { parsePhone } from '../people/phone';
import { COUNTRY_ALIASES } from './vocabulary/places';
import { splitWords, toKey } from './vocabulary/terms';

const MAX_COUNTRY_WORD_COUNT = 5;
/** The largest country of each calling code that several countries share. */
const MAIN_COUNTRIES: Record<string, string> = { 1: 'US', 7: 'RU', 39: 'IT', 47: 'NO', 61: 'AU' };

let countriesByNameKey: Map<string, string> | undefined;

function buildCountryIndex(): Map<string, string> {
  const nameLists = [...[it, es, fr, tr, de, en].map(({ countries }) => countries), COUNTRY_ALIASES];
  const entries = nameLists
    .flatMap((namesByCode) => Object.entries<string | string[]>(namesByCode))
    .filter(([code]) => isSupportedCountry(code))
    .flatMap(([code, names]) => [names].flat().map((name) => [toKey(name), code] as const));
  return new Map(entries);
}

export function findCountryByName(name: string): string | undefined {
  countriesByNameKey ??= buildCountryIndex();
  return countriesByNameKey.get(toKey(name));
}

export function findCountryByCode(code: string): string | undefined {
  const upperCaseCode = code.trim().toUpperCase();
  const alpha2Code = isoCodes.find(([, alpha3Code]) => alpha3Code === upperCaseCode)?.[0] ?? upperCaseCode;
  return isSupportedCountry(alpha2Code) ? alpha2Code : undefined;
}

/** Returns the ISO code of the country whose name ends `address`. */
export function findTrailingCountry(address: string): string | undefined {
  const words = splitWords(address).slice(-MAX_COUNTRY_WORD_COUNT);
  return words.map((_word, index) => findCountryByName(words.slice(index).join(' '))).find(Boolean);
}

/** Returns the country of a number in international format. */
export function findPhoneCountry(phone: string | undefined): string | undefined {
  const parsed = parsePhone(phone ?? '');
  if (!parsed) return undefined;
  // British mobile ranges overlap with those of Guernsey, Jersey and the Isle of Man.
  if (parsed.countryCallingCode === '44') return 'GB';
  return parsed.country ?? MAIN_COUNTRIES[parsed.countryCallingCode];
}
