import { getAllTimezones, getTimezone, type Timezone } from 'countries-and-timezones';
import type { Option } from '@/components/ui';
import { buildSearchText, foldText } from '@/domain/text/search';
import { getCountryName, listCountryNames } from '@/i18n/countries';

interface SearchEntry {
  timeZone: string;
  searchText: string;
}

let searchEntries: SearchEntry[] | undefined;

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function findCountryCode(timeZone: string): string | undefined {
  return getTimezone(timeZone)?.countries[0];
}

/** Keeps an alias that names another country than its target, such as Europe/Amsterdam, and drops old spellings. */
function isListed({ name, aliasOf }: Timezone): boolean {
  return name.includes('/') && (aliasOf === null || findCountryCode(aliasOf) !== findCountryCode(name));
}

/** Built from bundled data, because Hermes has no Intl.supportedValuesOf. */
function buildSearchEntries(): SearchEntry[] {
  return Object.values(getAllTimezones({ deprecated: true }))
    .filter(isListed)
    .flatMap(({ name, countries: [countryCode] }) =>
      countryCode
        ? { timeZone: name, searchText: buildSearchText(getCityName(name), ...listCountryNames(countryCode), name) }
        : [],
    )
    .sort((left, right) => (left.searchText < right.searchText ? -1 : 1));
}

/** Returns "Berlin, Germany" for Europe/Berlin. */
export function getTimeZoneLabel(timeZone: string, language: string): string {
  const countryCode = findCountryCode(timeZone);
  return countryCode ? `${getCityName(timeZone)}, ${getCountryName(countryCode, language)}` : timeZone;
}

/** Matches word prefixes of the city, the IANA name, and the country's name in any of the app's languages. */
export function searchTimeZones(query: string, language: string): Option[] {
  searchEntries ??= buildSearchEntries();
  const words = foldText(query).split(/[ ,]+/);
  return searchEntries
    .filter(({ searchText }) => words.every((word) => ` ${searchText}`.includes(` ${word}`)))
    .map(({ timeZone }) => ({ value: timeZone, label: getTimeZoneLabel(timeZone, language) }));
}
